import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { deleteMe, deleteSession, listAccounts, updateMe } from "~/api/generated";
import type { PermissionStatus } from "~/device/device-services";
import { useSessionStore } from "~/stores/session-store";
import { useCaptureQueueStore } from "~/sync/capture-queue-store";
import { createQueuedCapture, setQueuedCaptures } from "~/sync/testing/queue-factories";
import { createAccount, createUser } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { SettingsScreen } from "./SettingsScreen";

const ownCapture = createQueuedCapture({ id: "own-capture", userId: "user-1" });
const otherUserCapture = createQueuedCapture({ id: "other-capture", userId: "user-2" });

function renderSettings(permissionStatus: PermissionStatus = "granted") {
  const permissions = {
    getStatus: () => Promise.resolve(permissionStatus),
    request: () => Promise.resolve("granted" as const),
  };
  return renderWithProviders(<SettingsScreen />, { services: { permissions } });
}

function waitForSignOut() {
  return waitFor(() => expect(useSessionStore.getState().session).toBeNull());
}

async function saveName(name: string) {
  await pressButton(/Dana Whitlock/);
  await userEvent.paste(screen.getByLabelText("Name"), name);
  await pressButton("Save name");
}

beforeEach(() => {
  fakeApi.setResponse(listAccounts, [createAccount()]);
  fakeApi.setResponse(updateMe, createUser());
});

test("a name is saved without surrounding spaces", async () => {
  renderSettings();

  await saveName(" Dana Okafor ");

  await waitFor(() =>
    expect(fakeApi.getRequests(updateMe)).toEqual([{ body: { displayName: "Dana Okafor" } }]),
  );
});

test("a blank name is refused", async () => {
  renderSettings();

  await saveName(" ");

  expect(await screen.findByRole("alert")).toHaveTextContent("Enter your name.");
});

test("a failed auto-add change is reverted and explained", async () => {
  fakeApi.setNetworkError(updateMe);
  renderSettings();

  await userEvent.press(screen.getByRole("switch", { name: /Add automatically/ }));

  expect(await screen.findByText("That wasn’t saved")).toBeVisible();
  expect(screen.getByRole("switch", { name: /Add automatically/ })).toBeChecked();
});

test("turning notifications off is saved", async () => {
  renderSettings();

  await userEvent.press(screen.getByRole("switch", { name: /Notifications/ }));

  await waitFor(() =>
    expect(fakeApi.getRequests(updateMe)).toEqual([{ body: { notificationsEnabled: false } }]),
  );
});

test("the Notifications switch requests an undetermined permission", async () => {
  renderSettings("undetermined");

  await userEvent.press(
    await screen.findByRole("switch", { name: /Notifications/, checked: false }),
  );

  expect(await screen.findByRole("switch", { name: /Notifications/, checked: true })).toBeVisible();
});

test("a denied notification permission links to the phone’s Settings", async () => {
  const { services } = renderSettings("denied");

  await pressButton("Open Settings");

  expect(services.openSettings).toHaveBeenCalled();
});

test("sign-out warns about this user’s unsent captures", async () => {
  setQueuedCaptures([ownCapture, otherUserCapture]);
  renderSettings();

  await pressButton("Sign out");

  expect(screen.getByText("1 capture hasn’t been sent")).toBeVisible();
});

test("sign-out keeps unsent captures in the queue", async () => {
  fakeApi.setResponse(deleteSession);
  setQueuedCaptures([ownCapture]);
  renderSettings();

  await pressButton("Sign out");
  await pressButton("Sign out anyway");

  await waitForSignOut();
  expect(useCaptureQueueStore.getState().captures).toEqual([ownCapture]);
});

test("account deletion discards only this user’s queued captures", async () => {
  fakeApi.setResponse(deleteMe);
  setQueuedCaptures([ownCapture, otherUserCapture]);
  renderSettings();

  await pressButton("Delete account");
  await pressButton("Delete my account");

  await waitForSignOut();
  expect(useCaptureQueueStore.getState().captures).toEqual([otherUserCapture]);
});

test("a failed account deletion keeps the session and the queue", async () => {
  fakeApi.setNetworkError(deleteMe);
  setQueuedCaptures([ownCapture]);
  renderSettings();

  await pressButton("Delete account");
  await pressButton("Delete my account");

  expect(await screen.findByRole("alert")).toBeVisible();
  expect(useSessionStore.getState().session).not.toBeNull();
  expect(useCaptureQueueStore.getState().captures).toEqual([ownCapture]);
});
