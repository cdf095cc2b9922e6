import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";

import { transcribeRecording } from "./speech";

const mockListeners = new Map<string, (event?: object) => void>();

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB", languageCode: "en" }],
}));
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: jest.fn(),
    start: jest.fn(),
    abort: jest.fn(),
    addListener: (eventName: string, listener: () => void) => {
      mockListeners.set(eventName, listener);
      return { remove: () => mockListeners.delete(eventName) };
    },
  },
}));

const recognizer = jest.mocked(ExpoSpeechRecognitionModule);
const URI = "file:///note.m4a";
const DURATION_MS = 10_000;

function emitResult(transcript: string) {
  mockListeners.get("result")?.({ isFinal: true, results: [{ transcript }] });
}

beforeEach(() => {
  jest.useFakeTimers();
  recognizer.supportsOnDeviceRecognition.mockReturnValue(true);
  recognizer.getSupportedLocales.mockResolvedValue({ locales: [], installedLocales: ["en-GB"] });
  recognizer.start.mockImplementation(() => mockListeners.get("end")?.());
});

test("joins the final results", async () => {
  recognizer.start.mockImplementation(() => {
    emitResult("Dentist Friday at 3.");
    emitResult(" Piano on Monday.");
    mockListeners.get("end")?.();
  });

  expect(await transcribeRecording(URI, DURATION_MS)).toBe("Dentist Friday at 3. Piano on Monday.");
});

test("requires on-device recognition in the phone's language", async () => {
  await transcribeRecording(URI, DURATION_MS);

  expect(recognizer.start.mock.calls).toMatchObject([
    [{ lang: "en-GB", requiresOnDeviceRecognition: true }],
  ]);
});

test("does not start on a phone without on-device recognition", async () => {
  recognizer.supportsOnDeviceRecognition.mockReturnValue(false);

  await transcribeRecording(URI, DURATION_MS);

  expect(recognizer.start.mock.calls).toEqual([]);
});

test("does not start when the language is available online only", async () => {
  recognizer.getSupportedLocales.mockResolvedValue({ locales: ["en-GB"], installedLocales: [] });

  await transcribeRecording(URI, DURATION_MS);

  expect(recognizer.start.mock.calls).toEqual([]);
});

test("returns null when nothing was recognized", async () => {
  expect(await transcribeRecording(URI, DURATION_MS)).toBeNull();
});

test("discards a partial transcript after an error", async () => {
  recognizer.start.mockImplementation(() => {
    emitResult("Dentist");
    mockListeners.get("error")?.({ error: "interrupted" });
  });

  expect(await transcribeRecording(URI, DURATION_MS)).toBeNull();
});

test("discards a partial transcript after the timeout", async () => {
  recognizer.start.mockImplementation(() => emitResult("Dentist"));

  const transcript = transcribeRecording(URI, DURATION_MS);
  await jest.advanceTimersByTimeAsync(5000);

  expect(await transcript).toBeNull();
});
