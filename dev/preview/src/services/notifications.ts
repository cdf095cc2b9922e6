import type { DeviceServices } from "~/device/device-services";
import { getInstallationId } from "./installation";

const LAUNCH_NOTIFICATION_KEY = "preview.launchNotification";

const tapListeners = new Set<(data: unknown) => void>();

export function getPushToken(): string {
  return getInstallationId().replaceAll("-", "");
}

export function emitTap(data: unknown): void {
  tapListeners.forEach((listener) => listener(data));
}

export function setLaunchNotification(data: unknown): void {
  localStorage.setItem(LAUNCH_NOTIFICATION_KEY, JSON.stringify(data));
}

export const notifications: DeviceServices["notifications"] = {
  registerDevice: () => Promise.resolve({ service: "apns_sandbox", token: getPushToken() }),
  addTokenListener: () => () => undefined,
  addTapListener: (listener) => {
    const launchData = localStorage.getItem(LAUNCH_NOTIFICATION_KEY);
    localStorage.removeItem(LAUNCH_NOTIFICATION_KEY);
    if (launchData !== null) listener(JSON.parse(launchData));
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
