import { act, screen } from "@testing-library/react-native";

import { DENIED_PERMISSIONS } from "~/device/testing/fake-device-services";
import type { QueuedCapture } from "~/sync/capture-queue-store";
import { createQueuedCapture, setQueuedCaptures } from "~/sync/testing/queue-factories";
import { createUser } from "~/testing/factories";
import { fakeRouter } from "~/testing/fake-router";
import { renderWithProviders } from "~/testing/render-with-providers";
import { AUTO_CLOSE_DELAY_MS, ShareConfirmation } from "./ShareConfirmation";

const CAPTURE = createQueuedCapture({ source: "share_text" });
const SHARE = { captures: [CAPTURE], unsupportedCount: 0, failedCount: 0 };

const setUploadState = (fields: Partial<QueuedCapture>) =>
  setQueuedCaptures([{ ...CAPTURE, ...fields }]);
const advancePastDelay = () => act(() => jest.advanceTimersByTimeAsync(AUTO_CLOSE_DELAY_MS));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("returns to the sending app without a tap after the upload", async () => {
  const { services } = renderWithProviders(<ShareConfirmation share={SHARE} />);

  await advancePastDelay();

  expect(fakeRouter.back).toHaveBeenCalled();
  expect(services.returnToSendingApp).toHaveBeenCalled();
});

test("stays open during the upload", async () => {
  setUploadState({ uploadState: "uploading" });
  renderWithProviders(<ShareConfirmation share={SHARE} />);

  await advancePastDelay();

  expect(fakeRouter.back).not.toHaveBeenCalled();
});

test("closes offline after saying that the share is saved", async () => {
  setUploadState({ uploadState: "queued" });
  renderWithProviders(<ShareConfirmation share={SHARE} />, { isOnline: false });

  await advancePastDelay();

  expect(screen.getByText(/sends by itself when you’re back online/)).toBeVisible();
  expect(fakeRouter.back).toHaveBeenCalled();
});

test("stays open to offer sign-in", async () => {
  setUploadState({ uploadState: "queued" });
  renderWithProviders(<ShareConfirmation share={SHARE} />, { user: null });

  await advancePastDelay();

  expect(screen.getByRole("button", { name: "Sign in" })).toBeVisible();
  expect(fakeRouter.back).not.toHaveBeenCalled();
});

test("stays open to explain a rejected upload", async () => {
  setUploadState({
    uploadState: "rejected",
    error: { code: "payload_too_large", message: "Send up to 20 MB." },
  });
  renderWithProviders(<ShareConfirmation share={SHARE} />);

  await advancePastDelay();

  expect(screen.getByText("Send up to 20 MB.")).toBeVisible();
  expect(fakeRouter.back).not.toHaveBeenCalled();
});

test("stays open when part of the share is unsupported", async () => {
  renderWithProviders(<ShareConfirmation share={{ ...SHARE, unsupportedCount: 1 }} />);

  await advancePastDelay();

  expect(screen.getByText("1 item was left out")).toBeVisible();
  expect(fakeRouter.back).not.toHaveBeenCalled();
});

test("points to the Inbox when notifications are off", async () => {
  renderWithProviders(<ShareConfirmation share={SHARE} />, {
    services: { permissions: DENIED_PERMISSIONS },
  });

  expect(await screen.findByText(/Notifications are off, so check your Inbox/)).toBeVisible();
});

test("promises a review when auto-add is off", async () => {
  renderWithProviders(<ShareConfirmation share={SHARE} />, {
    user: createUser({ autoAddShared: false }),
  });

  expect(await screen.findByText(/ready to review/)).toBeVisible();
});
