import { screen, userEvent, within } from "@testing-library/react-native";

import {
  createInvite,
  getPartner,
  joinPartner,
  listAccounts,
  unlinkPartner,
  updatePartner,
  type PartnerLinkResponse,
} from "~/api/generated";
import { createAccount, createUser } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { createPartnerLink, INVITE, INVITE_EXPIRED_ERROR } from "~/testing/partner-factories";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { PartnerScreen } from "./PartnerScreen";

function renderPartner(link: PartnerLinkResponse | null, account = createAccount()) {
  fakeApi.setResponse(getPartner, { link });
  fakeApi.setResponse(listAccounts, [account]);
  return renderWithProviders(<PartnerScreen />);
}

async function enterInviteCode(text: string) {
  await userEvent.paste(await screen.findByLabelText("Have a code from your partner?"), text);
  await pressButton("Link up");
}

beforeEach(() => fakeApi.setResponse(createInvite, INVITE));

describe("without a partner", () => {
  test("Copy writes the code to the clipboard", async () => {
    const { services } = renderPartner(null);
    await screen.findByText("K7MQ 4XRD");

    await pressButton("Copy");

    expect(await screen.findByRole("button", { name: "Copied" })).toBeVisible();
    expect(services.clipboard.setText).toHaveBeenCalledWith("K7MQ4XRD");
  });

  test("Share link shares the code and the invite URL", async () => {
    const { services } = renderPartner(null);
    await screen.findByText("K7MQ 4XRD");

    await pressButton("Share link");

    expect(services.openShareSheet).toHaveBeenCalledWith(
      expect.stringContaining(`K7MQ 4XRD, or open ${INVITE.inviteUrl}`),
    );
  });

  test("Retry loads the code after a server error", async () => {
    fakeApi.setError(createInvite, { status: 503, code: "unavailable", message: "Try again." });
    renderPartner(null);
    await screen.findByText("Couldn’t load your code");
    fakeApi.setResponse(createInvite, INVITE);

    await pressButton("Retry");

    expect(await screen.findByText("K7MQ 4XRD")).toBeVisible();
  });

  test("a valid code shows the linked partner", async () => {
    fakeApi.setResponse(joinPartner, { link: createPartnerLink() });
    renderPartner(null);

    await enterInviteCode("b3tw 9hnc");

    expect(await screen.findByText("Linked with Sam Whitlock")).toBeVisible();
  });

  test("a refused code stays in the field with the reason", async () => {
    fakeApi.setError(joinPartner, INVITE_EXPIRED_ERROR);
    renderPartner(null);

    await enterInviteCode("B3TW 9HNC");

    expect(await screen.findByRole("alert")).toHaveTextContent(INVITE_EXPIRED_ERROR.message);
    expect(screen.getByDisplayValue("B3TW 9HNC")).toBeVisible();
  });

  test("a malformed code shows its field error", async () => {
    const fieldErrors = { inviteCode: "A code has 8 letters and numbers." };
    fakeApi.setError(joinPartner, {
      status: 422,
      code: "invalid",
      message: "Invalid.",
      fieldErrors,
    });
    renderPartner(null);

    await enterInviteCode("B3TW");

    expect(await screen.findByRole("alert")).toHaveTextContent(/8 letters and numbers/);
  });
});

describe("with a partner", () => {
  test.each([
    ["sent", "To Sam"],
    ["received", "From Sam"],
  ] as const)("a %s event is labeled %s", async (direction, expectedLabel) => {
    const span = { start: "2027-01-15", end: "2027-01-16", allDay: true };
    const recentEvents = [{ id: "copy-1", title: "Book fair", direction, ...span }];

    renderPartner(createPartnerLink({ recentEvents }));

    expect(await screen.findByText(expectedLabel)).toBeVisible();
  });

  test("a failed auto-share change is reverted and explained", async () => {
    fakeApi.setNetworkError(updatePartner);
    renderPartner(createPartnerLink());
    const autoShareSwitch = await screen.findByRole("switch", { name: /Auto-share/ });
    fakeApi.setNetworkError(getPartner);

    await userEvent.press(autoShareSwitch);

    expect(await screen.findByText("That wasn’t saved")).toBeVisible();
    expect(screen.getByRole("switch", { name: /Auto-share/ })).toBeChecked();
  });

  test("a signed-out target calendar offers to reconnect", async () => {
    renderPartner(createPartnerLink(), createAccount({ status: "needs_reauth" }));

    expect(await screen.findByRole("button", { name: /Reconnect/ })).toBeVisible();
  });

  test("without a writable calendar, the screen says that events wait", async () => {
    renderPartner(createPartnerLink({ targetCalendarId: null }));

    expect(await screen.findByText("Sam’s events will wait for one.")).toBeVisible();
  });

  test("Stay linked sends no unlink request", async () => {
    renderPartner(createPartnerLink());

    await pressButton("Unlink");
    await pressButton("Stay linked");

    expect(fakeApi.getRequests(unlinkPartner)).toEqual([]);
  });

  test("a confirmed Unlink shows a new invite code", async () => {
    fakeApi.setResponse(unlinkPartner);
    renderPartner(createPartnerLink());
    await pressButton("Unlink");
    const sheet = within(screen.getByLabelText("Unlink from Sam?"));

    await userEvent.press(sheet.getByRole("button", { name: "Unlink" }));

    expect(await screen.findByText("K7MQ 4XRD")).toBeVisible();
  });

  test("offline with no cached link, the partner is still named", () => {
    const user = createUser({ partnerLinkId: "link-1", partnerFirstName: "Sam" });

    renderWithProviders(<PartnerScreen />, { user, isOnline: false });

    expect(screen.getByText("Linked with Sam")).toBeVisible();
  });
});
