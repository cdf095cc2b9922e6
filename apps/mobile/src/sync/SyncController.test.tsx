import { onlineManager } from "@tanstack/react-query";
import { act, waitFor } from "@testing-library/react-native";
import { create } from "zustand";

import { createCapture, getMe, listAccounts, registerDevice } from "~/api/generated";
import type { DeviceServices, ShareIntent } from "~/device/device-services";
import { usePendingLinkStore } from "~/stores/pending-link-store";
import { startSession } from "~/stores/session-store";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { createCaptureSummary } from "~/testing/inbox-factories";
import { renderWithProviders } from "~/testing/render-with-providers";
import { useCaptureQueueStore } from "./capture-queue-store";
import { SyncController } from "./SyncController";
import { sendTopic } from "./testing/fake-web-socket";
import { createQueuedCapture, setQueuedCaptures } from "./testing/queue-factories";

const CAPTURE_ID = "0b9f6c1e-52a4-4c59-9d0e-3f1f4b6a7c88";
const SHARED_CONTENT = { text: "Book fair Friday 8:30am", title: null, files: [] };

function createShareIntent() {
  return create<ShareIntent>((set) => ({
    content: SHARED_CONTENT,
    clear: () => set({ content: null }),
  }));
}

function tapNotification({ notifications }: DeviceServices, data: unknown) {
  act(() => jest.mocked(notifications.addTapListener).mock.lastCall?.[0](data));
}

function listQueuedCaptures() {
  return useCaptureQueueStore.getState().captures;
}

beforeEach(() => {
  fakeApi.setResponse(listAccounts, []);
  fakeApi.setResponse(registerDevice);
  fakeApi.setResponse(createCapture, createCaptureSummary());
});

test("sends a share that arrived while signed out after sign-in", async () => {
  renderWithProviders(<SyncController />, {
    user: null,
    services: { useShareIntent: createShareIntent() },
  });
  await waitFor(() => expect(fakeRouter.navigate).toHaveBeenCalledWith("/shared"));

  act(() => startSession({ token: "session-token", userId: "user-1" }));

  await waitFor(() => expect(listQueuedCaptures()).toEqual([]));
  expect(fakeApi.getRequests(createCapture)).toMatchObject([
    { body: { source: "share_text", text: SHARED_CONTENT.text } },
  ]);
});

test("queues a share once when the system reports it twice", async () => {
  const useShareIntent = createShareIntent();
  renderWithProviders(<SyncController />, { user: null, services: { useShareIntent } });

  act(() => useShareIntent.setState({ content: { ...SHARED_CONTENT } }));

  await waitFor(() => expect(fakeRouter.navigate).toHaveBeenCalled());
  expect(listQueuedCaptures()).toHaveLength(1);
});

test("uploads the queue when the connection returns", async () => {
  setQueuedCaptures([createQueuedCapture()]);
  renderWithProviders(<SyncController />, { isOnline: false });
  expect(listQueuedCaptures()).toMatchObject([{ uploadState: "queued" }]);

  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(listQueuedCaptures()).toEqual([]));
});

test("repeats a failed upload by itself", async () => {
  setQueuedCaptures([createQueuedCapture()]);
  fakeApi.setNetworkError(createCapture);
  renderWithProviders(<SyncController />);
  await waitFor(() => expect(listQueuedCaptures()).toMatchObject([{ uploadState: "retrying" }]));

  fakeApi.setResponse(createCapture, createCaptureSummary());

  await waitFor(() => expect(listQueuedCaptures()).toEqual([]));
});

test("refetches cached data once the live connection is ready", async () => {
  renderWithProviders(<SyncController />);

  act(() => sendTopic("ready"));

  await waitFor(() => expect(fakeApi.getRequests(getMe)).toHaveLength(1));
});

test("registers the push token when notifications are allowed", async () => {
  renderWithProviders(<SyncController />);

  await waitFor(() =>
    expect(fakeApi.getRequests(registerDevice)).toMatchObject([
      { body: { service: "apns_sandbox", token: "push-token" } },
    ]),
  );
});

test.each([
  [{ captureId: CAPTURE_ID }, `/review/${CAPTURE_ID}`],
  [{ screen: "partner" }, "/partner"],
  [{ screen: "upcoming" }, "/"],
])("a tap on a notification with %j opens %s", (data, expectedPath) => {
  const { services } = renderWithProviders(<SyncController />, { isOnline: false });

  tapNotification(services, data);

  expect(fakeRouter.navigate).toHaveBeenCalledWith(expectedPath);
});

test("a tap on a notification with unknown data opens nothing", () => {
  const { services } = renderWithProviders(<SyncController />, { isOnline: false });

  tapNotification(services, { screen: "billing" });

  expect(fakeRouter.navigate).not.toHaveBeenCalled();
});

test("a tap while signed out is kept until after sign-in", () => {
  const { services } = renderWithProviders(<SyncController />, { user: null });

  tapNotification(services, { captureId: CAPTURE_ID });

  expect(usePendingLinkStore.getState().path).toBe(`/review/${CAPTURE_ID}`);
});
