import * as Audio from "expo-audio";
import * as Calendar from "expo-calendar";
import * as ImagePicker from "expo-image-picker";
import * as Notifications from "expo-notifications";

import type { DeviceServices, PermissionName } from "../device-services";
import { createNotificationChannel } from "./notifications";

type PermissionCall = () => Promise<{ status: string; granted: boolean; canAskAgain: boolean }>;

const PERMISSION_CALLS: Record<PermissionName, { get: PermissionCall; request: PermissionCall }> = {
  calendar: {
    get: () => Calendar.getCalendarPermissions(),
    request: () => Calendar.requestCalendarPermissions(),
  },
  camera: {
    get: () => ImagePicker.getCameraPermissionsAsync(),
    request: () => ImagePicker.requestCameraPermissionsAsync(),
  },
  microphone: {
    get: () => Audio.getRecordingPermissionsAsync(),
    request: () => Audio.requestRecordingPermissionsAsync(),
  },
  notifications: {
    get: () => Notifications.getPermissionsAsync(),
    request: async () => {
      // Android 13 shows no prompt until the app has a channel.
      await createNotificationChannel();
      return Notifications.requestPermissionsAsync();
    },
  },
};

// Android allows a second prompt after a refusal. It is not offered until the next launch.
const refusedPermissions = new Set<PermissionName>();

export const permissions: DeviceServices["permissions"] = {
  getStatus: async (name) => {
    const { status, granted, canAskAgain } = await PERMISSION_CALLS[name].get();
    if (granted) return "granted";
    // Android sets canAskAgain for a permission that was withdrawn in Settings. The camera and the
    // microphone then prompt at their next use, but calendar sync would stop without a notice.
    if (name === "calendar" && status === "denied") return "denied";
    return canAskAgain && !refusedPermissions.has(name) ? "undetermined" : "denied";
  },
  request: async (name) => {
    const { granted } = await PERMISSION_CALLS[name].request();
    if (granted) return "granted";
    refusedPermissions.add(name);
    return "denied";
  },
};
