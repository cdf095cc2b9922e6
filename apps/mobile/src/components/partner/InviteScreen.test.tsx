import { screen, waitFor } from "@testing-library/react-native";

import { joinPartner, previewInvite } from "~/api/generated";
import { setPendingLink, usePendingLinkStore } from "~/stores/pending-link-store";
import { createUser } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { createPartnerLink, INVITE_EXPIRED_ERROR } from "~/testing/partner-factories";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { InviteScreen } from "./InviteScreen";

const inviteScreen = <InviteScreen inviteCode="K7MQ4XRD" />;

beforeEach(() => {
  setPendingLink(null);
  fakeApi.setResponse(previewInvite, { inviterName: "Sam Whitlock" });
});

test("the inviter is named before any join request", async () => {
  renderWithProviders(inviteScreen);

  expect(await screen.findByText("Sam Whitlock invited you")).toBeVisible();
  expect(fakeApi.getRequests(joinPartner)).toEqual([]);
});

test("accepting joins with the link’s code and opens Partner", async () => {
  fakeApi.setResponse(joinPartner, { link: createPartnerLink() });
  renderWithProviders(inviteScreen);

  await pressButton("Link with Sam");

  await waitFor(() => expect(fakeRouter.dismissTo).toHaveBeenCalledWith("/partner"));
  expect(fakeApi.getRequests(joinPartner)).toEqual([{ body: { inviteCode: "K7MQ4XRD" } }]);
});

test("an expired invite shows the problem and the next step", async () => {
  fakeApi.setError(previewInvite, INVITE_EXPIRED_ERROR);

  renderWithProviders(inviteScreen);

  expect(await screen.findByRole("heading", { name: "Invite expired" })).toBeVisible();
  expect(screen.getByText("Ask your partner for a new code.")).toBeVisible();
});

test("a network error offers Retry", async () => {
  fakeApi.setNetworkError(previewInvite);

  renderWithProviders(inviteScreen);

  expect(await screen.findByRole("button", { name: "Retry" })).toBeVisible();
});

test.each([
  ["Sign in to continue", null],
  ["Finish setup to continue", createUser({ onboardingDone: false })],
])("%s stores the invite as the pending link", async (buttonName, user) => {
  renderWithProviders(inviteScreen, { user });

  await pressButton(buttonName);

  expect(usePendingLinkStore.getState().path).toBe("/invite/K7MQ4XRD");
});
