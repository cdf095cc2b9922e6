import * as Clipboard from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { BackHandler, Platform, Share } from "react-native";

import { HighlightedTextInput } from "~/components/capture/HighlightedTextInput";
import type { DeviceServices } from "../device-services";
import { getApiBaseUrl } from "./api-base-url";
import { registerBackgroundTask } from "./background-task";
import { calendars } from "./calendars";
import { DateTimePicker } from "./DateTimePicker";
import { getInstallationId } from "./installation-id";
import { getLocaleSettings } from "./locale";
import { media } from "./media";
import { notifications } from "./notifications";
import { oauth } from "./oauth";
import { payloads } from "./payloads";
import { permissions } from "./permissions";
import { secureStorage } from "./secure-storage";
import { transcribeRecording } from "./speech";
import { useAudioPlayer } from "./useAudioPlayer";
import { useRecorder } from "./useRecorder";
import { useShareIntent } from "./useShareIntent";

export const expoServices: DeviceServices = {
  apiBaseUrl: getApiBaseUrl(),
  platform: Platform.OS === "android" ? "android" : "ios",
  createUuid: randomUUID,
  getInstallationId,
  getLocaleSettings,
  openSettings,
  openShareSheet: async (message) => {
    await Share.share({ message });
  },
  secureStorage,
  oauth,
  clipboard: {
    getText: () => Clipboard.getStringAsync(),
    setText: async (text) => {
      await Clipboard.setStringAsync(text);
    },
  },
  permissions,
  media,
  useRecorder,
  useAudioPlayer,
  transcribeRecording,
  payloads,
  useShareIntent,
  returnToSendingApp: () => BackHandler.exitApp(),
  notifications,
  registerBackgroundTask,
  calendars,
  DateTimePicker,
  HighlightedTextInput,
};
