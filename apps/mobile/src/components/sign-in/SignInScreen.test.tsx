import { screen, waitFor } from "@testing-library/react-native";

import { createSession, startOauth } from "~/api/generated";
import type { OAuthRedirect } from "~/auth/oauth-flow";
import { endSession, useSessionStore } from "~/stores/session-store";
import { createUser } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { createFakeOAuth } from "~/testing/fake-oauth";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { SignInScreen } from "./SignInScreen";

async function continueWithMicrosoft(redirect: OAuthRedirect) {
  renderWithProviders(<SignInScreen />, { user: null, services: createFakeOAuth(redirect) });
  await pressButton("Continue with Microsoft");
}

test("a completed consent starts a session", async () => {
  fakeApi.setResponse(createSession, { token: "new-token", user: createUser() });

  await continueWithMicrosoft({ code: "code-1" });

  await waitFor(() => expect(useSessionStore.getState().session?.token).toBe("new-token"));
});

test("a declined consent returns without an error", async () => {
  await continueWithMicrosoft({ error: "access_denied" });

  await waitFor(() => expect(fakeApi.getRequests(startOauth)).toHaveLength(1));
  await screen.findByRole("button", { name: "Continue with Microsoft", busy: false });
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a provider failure shows an error", async () => {
  await continueWithMicrosoft({ error: "provider_error" });

  expect(await screen.findByRole("alert")).toHaveTextContent("That didn’t go through. Try again.");
});

test("a tenant that requires approval leads to the message for IT", async () => {
  await continueWithMicrosoft({ error: "admin_consent_required" });

  expect(await screen.findByText("Ask your IT team")).toBeVisible();
});

test("signing in is disabled while offline", () => {
  renderWithProviders(<SignInScreen />, { user: null, isOnline: false });

  expect(screen.queryAllByRole("button", { disabled: false })).toEqual([]);
});

test("explains a session that the server ended", () => {
  endSession({ hasExpired: true });

  renderWithProviders(<SignInScreen />, { user: null });

  expect(screen.getByText("You’ve been signed out")).toBeVisible();
});
