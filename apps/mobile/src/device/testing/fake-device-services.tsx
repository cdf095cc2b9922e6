import { Pressable, Text } from "react-native";

import { HighlightedTextInput } from "~/components/capture/HighlightedTextInput";
import type { DateTimePickerProps, DeviceServices, LocalFile } from "../device-services";
import { createFakeCalendarService } from "./fake-calendar-service";

/** Tests choose a value with `fireEvent(screen.getByLabelText(label), "change", date)`. */
function FakeDateTimePicker({ accessibilityLabel, valueText }: DateTimePickerProps) {
  return (
    <Pressable accessibilityRole="button" accessibilityLabel={accessibilityLabel}>
      <Text>{valueText}</Text>
    </Pressable>
  );
}

export const DENIED_PERMISSIONS: DeviceServices["permissions"] = {
  getStatus: () => Promise.resolve("denied"),
  request: () => Promise.resolve("denied"),
};

/** In-memory services for component tests: every permission is granted, every picker is cancelled. */
export function createFakeDeviceServices(overrides: Partial<DeviceServices> = {}): DeviceServices {
  const secureItems = new Map<string, string>();
  const payloadFiles = new Map<string, LocalFile>();
  let uuidCount = 0;

  return {
    apiBaseUrl: "http://api.test",
    platform: "ios",
    createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, "0")}`,
    getInstallationId: () => Promise.resolve("installation-1"),
    getLocaleSettings: () => ({
      locale: "en-US",
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: false,
    }),
    openSettings: jest.fn(() => Promise.resolve()),
    openShareSheet: jest.fn(() => Promise.resolve()),
    secureStorage: {
      getItem: (key) => Promise.resolve(secureItems.get(key) ?? null),
      setItem: (key, value) => Promise.resolve(void secureItems.set(key, value)),
      removeItem: (key) => Promise.resolve(void secureItems.delete(key)),
    },
    oauth: {
      createPkcePair: () =>
        Promise.resolve({ codeVerifier: "code-verifier", codeChallenge: "code-challenge" }),
      openSession: jest.fn(() => Promise.resolve(null)),
    },
    clipboard: {
      getText: jest.fn(() => Promise.resolve("")),
      setText: jest.fn(() => Promise.resolve()),
    },
    permissions: {
      getStatus: jest.fn(() => Promise.resolve("granted")),
      request: jest.fn(() => Promise.resolve("granted")),
    },
    media: {
      takePhoto: jest.fn(() => Promise.resolve(null)),
      pickPhoto: jest.fn(() => Promise.resolve(null)),
      pickDocument: jest.fn(() => Promise.resolve(null)),
      resizeImage: jest.fn((image) => Promise.resolve({ ...image, mimeType: "image/jpeg" })),
    },
    useRecorder: jest.fn().mockReturnValue({
      isRecording: false,
      durationMs: 0,
      level: 0,
      start: jest.fn(() => Promise.resolve()),
      stop: jest.fn(() => Promise.resolve()),
    }),
    useAudioPlayer: jest.fn().mockReturnValue({
      isPlaying: false,
      positionMs: 0,
      durationMs: 0,
      play: jest.fn(),
      pause: jest.fn(),
    }),
    transcribeRecording: jest.fn(() => Promise.resolve(null)),
    payloads: {
      saveFile: (key, file) => Promise.resolve(void payloadFiles.set(key, file)),
      getUri: (key) => Promise.resolve(`file:///payloads/${key}`),
      getFormPart: (key) => {
        const file = payloadFiles.get(key);
        return Promise.resolve(file ? new Blob([file.uri], { type: file.mimeType }) : null);
      },
      deleteFile: (key) => Promise.resolve(void payloadFiles.delete(key)),
    },
    useShareIntent: jest.fn().mockReturnValue({ content: null, clear: jest.fn() }),
    returnToSendingApp: jest.fn(),
    notifications: {
      registerDevice: jest.fn(() =>
        Promise.resolve({ service: "apns_sandbox", token: "push-token" }),
      ),
      addTokenListener: jest.fn(() => jest.fn()),
      addTapListener: jest.fn(() => jest.fn()),
    },
    registerBackgroundTask: jest.fn(),
    calendars: createFakeCalendarService(),
    DateTimePicker: FakeDateTimePicker,
    HighlightedTextInput,
    ...overrides,
  };
}
