import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";

import { METER_INTERVAL_MS } from "../audio";
import { useRecorder } from "./useRecorder";

const mockRecorder = {
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  getStatus: jest.fn(),
};

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-audio", () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: () => mockRecorder,
}));

const STATUS = { isRecording: true, durationMillis: 14_000, metering: -11, url: "file:///a.m4a" };

async function startRecording() {
  jest.useFakeTimers();
  mockRecorder.getStatus.mockReturnValue(STATUS);
  const onFinish = jest.fn();
  const { result } = renderHook(() => useRecorder(onFinish));
  await act(() => result.current.start());
  return { result, onFinish };
}

async function reportStatus(changes: Partial<typeof STATUS>) {
  mockRecorder.getStatus.mockReturnValue({ ...STATUS, ...changes });
  await act(() => jest.advanceTimersByTimeAsync(METER_INTERVAL_MS));
}

test("reports the duration and the level while recording", async () => {
  const { result } = await startRecording();

  await reportStatus({});

  expect(result.current).toMatchObject({ isRecording: true, durationMs: 14_000, level: 0.8 });
});

test("finishes once when Stop is pressed twice", async () => {
  const { result, onFinish } = await startRecording();

  await act(() => Promise.all([result.current.stop(), result.current.stop()]));

  expect(onFinish.mock.calls).toMatchObject([[{ durationMs: 14_000, stopReason: "user" }]]);
});

test("stops at 120 seconds", async () => {
  const { onFinish } = await startRecording();

  await reportStatus({ durationMillis: 120_000 });

  expect(onFinish.mock.calls).toMatchObject([[{ stopReason: "durationLimit" }]]);
});

test("keeps the audio when a phone call pauses the recorder", async () => {
  const { onFinish } = await startRecording();

  await reportStatus({ isRecording: false });

  expect(onFinish.mock.calls).toMatchObject([
    [{ file: { uri: STATUS.url }, stopReason: "interruption" }],
  ]);
});

test("keeps the audio when the app moves to the background", async () => {
  const addEventListener = jest.spyOn(AppState, "addEventListener");
  const { onFinish } = await startRecording();

  await act(() => Promise.resolve(addEventListener.mock.lastCall?.[1]("background")));

  expect(onFinish.mock.calls).toMatchObject([
    [{ file: { uri: STATUS.url }, stopReason: "interruption" }],
  ]);
});
