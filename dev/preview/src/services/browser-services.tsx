import type { DeviceServices } from "~/device/device-services";
import { createPkcePair } from "~/device/expo/pkce";
import { AuthBrowser } from "../system/AuthBrowser";
import { DateTimePicker } from "../system/DateTimePicker";
import { HighlightedTextInput } from "../system/HighlightedTextInput";
import { SettingsDialog } from "../system/SettingsDialog";
import { ShareDialog } from "../system/ShareDialog";
import { openSystemDialog } from "../system/SystemDialogHost";
import { API_URL } from "../urls";
import { calendars } from "./calendars";
import { emitForeground } from "./foreground";
import { getInstallationId } from "./installation";
import { media } from "./media";
import { notifications } from "./notifications";
import { payloads } from "./payloads";
import { permissions } from "./permissions";
import { useShareIntent } from "./share-intent";
import { useAudioPlayer } from "./useAudioPlayer";
import { useRecorder } from "./useRecorder";

export const browserServices: DeviceServices = {
  apiBaseUrl: API_URL,
  platform: "ios",
  createUuid: () => crypto.randomUUID(),
  getInstallationId: () => Promise.resolve(getInstallationId()),
  getLocaleSettings: () => {
    const timeFormat = new Intl.DateTimeFormat(undefined, { hour: "numeric" });
    const { locale, timeZone, hour12 } = timeFormat.resolvedOptions();
    return { locale, timeZone, uses24HourClock: !hour12 };
  },
  openSettings: async () => {
    await openSystemDialog((close) => <SettingsDialog onClose={() => close(null)} />);
    emitForeground();
  },
  openShareSheet: async (message) => {
    await openSystemDialog((close) => (
      <ShareDialog message={message} onClose={() => close(null)} />
    ));
  },
  secureStorage: {
    getItem: (key) => Promise.resolve(localStorage.getItem(key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
  },
  oauth: {
    createPkcePair,
    openSession: (url) =>
      openSystemDialog<string>((close) => <AuthBrowser url={url} onClose={close} />),
  },
  clipboard: {
    getText: () => navigator.clipboard.readText().catch(() => ""),
    setText: (text) => navigator.clipboard.writeText(text),
  },
  permissions,
  media,
  useRecorder,
  useAudioPlayer,
  transcribeRecording: () => Promise.resolve(null),
  payloads,
  useShareIntent,
  returnToSendingApp: () => undefined,
  notifications,
  registerBackgroundTask: () => undefined,
  calendars,
  DateTimePicker,
  HighlightedTextInput,
};
