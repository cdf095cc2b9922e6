import { act, screen, waitFor } from "@testing-library/react-native";

import { createCapture, getCapture } from "~/api/generated";
import type { Recorder, Recording } from "~/device/device-services";
import { setQueuedCaptures } from "~/sync/testing/queue-factories";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { createCaptureSummary } from "~/testing/inbox-factories";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { createCaptureResponse } from "~/testing/review-factories";
import { VoiceCaptureScreen } from "./VoiceCaptureScreen";

const AUDIO_FILE = { uri: "file:///note.m4a", name: "note.m4a", mimeType: "audio/mp4" };

function renderWithRecorder(recorderState: Partial<Recorder> = {}) {
  const recorder = {
    isRecording: false,
    durationMs: 0,
    level: 0,
    start: jest.fn(),
    stop: jest.fn(),
    ...recorderState,
  };
  const { services } = renderWithProviders(<VoiceCaptureScreen />, {
    services: { useRecorder: jest.fn(() => recorder), createUuid: () => "capture-1" },
  });
  function finishRecording(stopReason: Recording["stopReason"]) {
    const onFinish = jest.mocked(services.useRecorder).mock.lastCall?.[0];
    act(() => onFinish?.({ file: AUDIO_FILE, durationMs: 14_000, stopReason }));
  }
  return { services, recorder, finishRecording };
}

beforeEach(() => {
  setQueuedCaptures([]);
  fakeApi.setResponse(createCapture, createCaptureSummary());
  fakeApi.setResponse(getCapture, createCaptureResponse());
});

test("shows the elapsed time and the limit", async () => {
  renderWithRecorder({ isRecording: true, durationMs: 14_300 });

  expect(await screen.findByRole("timer")).toHaveTextContent("0:14");
  expect(screen.getByText("of 2:00")).toBeVisible();
});

test("explains a refused permission instead of recording", async () => {
  const { services, recorder } = renderWithRecorder();
  jest.mocked(services.permissions.request).mockResolvedValue("denied");

  await pressButton("Start recording");

  expect(await screen.findByRole("heading", { name: "The microphone is off" })).toBeVisible();
  expect(recorder.start).not.toHaveBeenCalled();
});

test("reports an unavailable microphone", async () => {
  renderWithRecorder({ start: () => Promise.reject(new Error("The audio session is in use")) });

  await pressButton("Start recording");

  expect(await screen.findByText("Couldn’t use the microphone")).toBeVisible();
});

test("opens Review after the user stops", async () => {
  const { finishRecording } = renderWithRecorder();

  finishRecording("user");

  await waitFor(() => expect(fakeRouter.replace).toHaveBeenCalledWith("/review/capture-1"));
});

test("uploads the audio of an interrupted recording without a tap", async () => {
  const { finishRecording } = renderWithRecorder();

  finishRecording("interruption");

  await screen.findByText("Voice note uploaded");
  expect(fakeApi.getRequests(createCapture)).toMatchObject([{ body: { source: "voice" } }]);
});

test.each([
  ["interruption", "Your recording was interrupted"],
  ["durationLimit", "That’s the 2-minute limit"],
] as const)("explains stopReason=%s before Review opens", async (stopReason, expectedText) => {
  const { finishRecording } = renderWithRecorder();

  finishRecording(stopReason);

  await screen.findByRole("button", { name: "Review" });
  expect(screen.getByText(expectedText)).toBeVisible();
  expect(fakeRouter.replace).not.toHaveBeenCalled();
});

test("asks before Close discards a recording", async () => {
  renderWithRecorder({ isRecording: true });

  await pressButton("Close");

  expect(screen.getByRole("heading", { name: "Discard this recording?" })).toBeVisible();
  expect(fakeRouter.back).not.toHaveBeenCalled();
});
