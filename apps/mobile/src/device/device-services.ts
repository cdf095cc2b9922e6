import type { ComponentType } from "react";

import type { HighlightedTextInputProps } from "~/components/capture/HighlightedTextInput";
import type { DeviceCalendarService } from "./calendar-types";

export type PermissionName = "calendar" | "camera" | "microphone" | "notifications";

/** `undetermined`: the system prompt can still be shown. `denied`: only Settings can grant it. */
export type PermissionStatus = "granted" | "denied" | "undetermined";

export type Unsubscribe = () => void;

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** A source for expo-image or `useAudioPlayer`. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface LocaleSettings {
  /** BCP 47 language tag, such as `en-GB`. */
  locale: string;
  /** IANA time zone name. */
  timeZone: string;
  uses24HourClock: boolean;
}

export const DOCUMENT_MIME_TYPES = ["application/pdf", "text/calendar"];
export const MAX_RECORDING_MS = 120_000;

export interface Recording {
  file: LocalFile;
  durationMs: number;
  stopReason: "user" | "durationLimit" | "interruption";
}

export interface Recorder {
  isRecording: boolean;
  durationMs: number;
  /** Input level from 0 to 1, updated about 10 times a second. */
  level: number;
  /** Requires the microphone permission. Rejects if the microphone is unavailable. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

export interface AudioPlayer {
  isPlaying: boolean;
  positionMs: number;
  /** 0 until the source has loaded. */
  durationMs: number;
  play: () => void;
  pause: () => void;
}

export interface SharedContent {
  /** Shared text, or the URL of a shared link. */
  text: string | null;
  /** Page title or email subject, when the sending app supplies one. */
  title: string | null;
  files: LocalFile[];
}

export interface ShareIntent {
  content: SharedContent | null;
  clear: () => void;
}

export interface PushRegistration {
  service: "apns" | "apns_sandbox" | "fcm";
  token: string;
}

export interface DateTimePickerProps {
  mode: "date" | "time";
  /** Read and returned in the device's time zone. `onChange` keeps the part that `mode` omits. */
  value: Date;
  /** The formatted `value`. iOS ignores it, because the system control formats its own label. */
  valueText: string;
  accessibilityLabel: string;
  minimumDate?: Date;
  onChange: (value: Date) => void;
}

/** Durable storage for the files of captures that are not uploaded yet. */
export interface PayloadStore {
  saveFile: (key: string, file: LocalFile) => Promise<void>;
  /** Store `key`, never the URI: the iOS container path changes when the app is updated. */
  getUri: (key: string) => Promise<string | null>;
  /** Resolves to a value for `FormData.append`, or to null if no file is stored under `key`. */
  getFormPart: (key: string) => Promise<Blob | null>;
  deleteFile: (key: string) => Promise<void>;
}

/** Everything that the app needs from the operating system. The entry point supplies it. */
export interface DeviceServices {
  /** Has no trailing slash. */
  apiBaseUrl: string;
  platform: "ios" | "android";
  createUuid: () => string;
  /** Identifies this phone. Stable across launches and accounts. */
  getInstallationId: () => Promise<string>;
  getLocaleSettings: () => LocaleSettings;
  openSettings: () => Promise<void>;
  openShareSheet: (message: string) => Promise<void>;

  secureStorage: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
  };

  oauth: {
    createPkcePair: () => Promise<{ codeVerifier: string; codeChallenge: string }>;
    /** Resolves to the `daycatch://oauth?...` redirect URL, or to null if the browser was closed. */
    openSession: (authorizationUrl: string) => Promise<string | null>;
  };

  clipboard: {
    /** Resolves to an empty string if the clipboard has no text or the user refuses the paste. */
    getText: () => Promise<string>;
    setText: (text: string) => Promise<void>;
  };

  permissions: {
    getStatus: (name: PermissionName) => Promise<PermissionStatus>;
    request: (name: PermissionName) => Promise<PermissionStatus>;
  };

  /** Pickers resolve to null when cancelled, and return images already resized. */
  media: {
    /** Requires the camera permission. */
    takePhoto: () => Promise<LocalFile | null>;
    /** Opens the system photo picker, which requires no permission. */
    pickPhoto: () => Promise<LocalFile | null>;
    /** Offers PDF and iCalendar files. */
    pickDocument: () => Promise<LocalFile | null>;
    /** Converts `image` to a JPEG whose long edge is at most 2048 px. */
    resizeImage: (image: LocalFile) => Promise<LocalFile>;
  };

  /** Calls `onFinish` once per recording, whatever stopped it. Unmounting discards the audio. */
  useRecorder: (onFinish: (recording: Recording) => void) => Recorder;
  useAudioPlayer: (source: MediaSource) => AudioPlayer;
  /** On-device recognition only. Resolves to null if it is refused, missing, slow or empty. */
  transcribeRecording: (uri: string, durationMs: number) => Promise<string | null>;

  payloads: PayloadStore;

  useShareIntent: () => ShareIntent;
  /** Returns to the app that shared content. Does nothing on iOS, where an app cannot close itself. */
  returnToSendingApp: () => void;

  notifications: {
    /** Rejects when offline, or when the build has no push credentials. */
    registerDevice: () => Promise<PushRegistration>;
    addTokenListener: (listener: (registration: PushRegistration) => void) => Unsubscribe;
    /** Also reports the tap that launched the app, once. */
    addTapListener: (listener: (data: unknown) => void) => Unsubscribe;
  };

  /** Must be called while the bundle loads, because a background launch renders no component. */
  registerBackgroundTask: (task: () => Promise<void>) => void;

  calendars: DeviceCalendarService;

  /** A pill that shows a date or a time and opens the system picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A multiline input that colors parts of its value. */
  HighlightedTextInput: ComponentType<HighlightedTextInputProps>;
}
