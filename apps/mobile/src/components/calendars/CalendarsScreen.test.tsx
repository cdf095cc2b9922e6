import { screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  connectAccount,
  listAccounts,
  refreshAccounts,
  removeAccount,
  startOauth,
  updateCalendar,
  updateMe,
} from "~/api/generated";
import { DENIED_PERMISSIONS } from "~/device/testing/fake-device-services";
import { createAccount, createCalendar, createUser, createWorkAccount } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { ADMIN_CONSENT_URL, createFakeOAuth } from "~/testing/fake-oauth";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { CalendarsScreen } from "./CalendarsScreen";

const SIGNED_OUT_ACCOUNT = createWorkAccount({ status: "needs_reauth" });

function findFamilySwitch() {
  return screen.findByRole("switch", { name: "Check Family for conflicts" });
}

beforeEach(() => fakeApi.setResponse(listAccounts, [createAccount(), createWorkAccount()]));

test("marks the default and the work calendar", async () => {
  renderWithProviders(<CalendarsScreen />, {
    user: createUser({ workCalendarId: "calendar-work" }),
  });

  expect(await screen.findByRole("button", { name: "Family" })).toHaveTextContent(/Default/);
  expect(screen.getByRole("button", { name: "Work" })).toHaveTextContent(/Work calendar/);
});

test("offers the providers when there is no account", async () => {
  fakeApi.setResponse(listAccounts, []);

  renderWithProviders(<CalendarsScreen />);

  expect(await screen.findAllByRole("button", { name: /^Connect / })).toHaveLength(4);
});

test("a conflict switch saves its new value", async () => {
  fakeApi.setResponse(updateCalendar, createCalendar({ includeInConflicts: false }));
  renderWithProviders(<CalendarsScreen />);

  await userEvent.press(await findFamilySwitch());

  await waitFor(() =>
    expect(fakeApi.getRequests(updateCalendar)).toEqual([
      { path: { calendar_id: "calendar-family" }, body: { includeInConflicts: false } },
    ]),
  );
});

test("a conflict switch reverts when saving fails", async () => {
  fakeApi.setNetworkError(updateCalendar);
  renderWithProviders(<CalendarsScreen />);
  const familySwitch = await findFamilySwitch();
  fakeApi.setNetworkError(listAccounts);

  await userEvent.press(familySwitch);

  await screen.findByText(/That wasn’t saved/);
  expect(familySwitch).toBeChecked();
});

test("Make default saves the calendar", async () => {
  renderWithProviders(<CalendarsScreen />);

  await pressButton("Work");
  await pressButton("Make default");

  await waitFor(() =>
    expect(fakeApi.getRequests(updateMe)).toEqual([
      { body: { defaultCalendarId: "calendar-work" } },
    ]),
  );
});

test("a read-only calendar has no options", async () => {
  fakeApi.setResponse(listAccounts, [
    createAccount({ calendars: [createCalendar({ writable: false })] }),
  ]);

  renderWithProviders(<CalendarsScreen />);

  await screen.findByText("Read-only");
  expect(screen.queryByRole("button", { name: "Family" })).toBeNull();
});

test("removes an account after a confirmation", async () => {
  fakeApi.setResponse(removeAccount);
  renderWithProviders(<CalendarsScreen />);

  await pressButton(/^Options for Outlook/);
  await pressButton("Remove account");
  await pressButton("Remove");

  await waitFor(() =>
    expect(fakeApi.getRequests(removeAccount)).toEqual([{ path: { account_id: "account-work" } }]),
  );
});

test("opening the screen finds access that was revoked", async () => {
  fakeApi.setHandler(refreshAccounts, () => {
    fakeApi.setResponse(listAccounts, [SIGNED_OUT_ACCOUNT]);
    return [SIGNED_OUT_ACCOUNT];
  });

  renderWithProviders(<CalendarsScreen />);

  expect(await screen.findByText("Outlook signed out")).toBeVisible();
});

test("Reconnect asks the provider for the same account", async () => {
  fakeApi.setResponse(listAccounts, [SIGNED_OUT_ACCOUNT]);
  fakeApi.setResponse(connectAccount, createWorkAccount());
  renderWithProviders(<CalendarsScreen />, { services: createFakeOAuth({ code: "code-1" }) });

  await pressButton("Reconnect");

  await waitFor(() =>
    expect(fakeApi.getRequests(startOauth)).toMatchObject([
      { body: { accountKind: "work", loginHint: "dana@harbor.example" } },
    ]),
  );
});

test("the message for IT holds the approval link", async () => {
  const { services } = renderWithProviders(<CalendarsScreen />, {
    services: createFakeOAuth({ error: "admin_consent_required" }),
  });

  await pressButton("Add an account");
  await pressButton("Connect Outlook, Work or school");
  await pressButton("Get a message for IT");
  await pressButton("Share");

  expect(services.openShareSheet).toHaveBeenCalledWith(expect.stringContaining(ADMIN_CONSENT_URL));
});

test("a denied calendar permission is explained above the accounts", async () => {
  renderWithProviders(<CalendarsScreen />, { services: { permissions: DENIED_PERMISSIONS } });

  expect(await screen.findByText("Calendar access is off")).toBeVisible();
});

test("a denied calendar permission replaces the device row with a notice", async () => {
  fakeApi.setResponse(listAccounts, []);
  renderWithProviders(<CalendarsScreen />, { services: { permissions: DENIED_PERMISSIONS } });

  expect(await screen.findByText("Calendar access is off")).toBeVisible();
  expect(screen.queryByText("On this device")).toBeNull();
});
