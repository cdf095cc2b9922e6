import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { DeviceServices, PushRegistration } from "../device-services";

// The server names this channel in each FCM message.
const CHANNEL_ID = "captures";

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: Platform.OS === "android",
      shouldSetBadge: false,
    }),
});

export async function createNotificationChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Captures and shared events",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function buildRegistration(
  pushToken: Notifications.DevicePushToken,
): Promise<PushRegistration> {
  const token = String(pushToken.data);
  if (Platform.OS === "android") return { service: "fcm", token };

  // An App Store build has no provisioning profile to read, and reports null.
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return { service: environment === "development" ? "apns_sandbox" : "apns", token };
}

export const notifications: DeviceServices["notifications"] = {
  registerDevice: async () => {
    await createNotificationChannel();
    return buildRegistration(await Notifications.getDevicePushTokenAsync());
  },

  addTokenListener: (listener) => {
    const subscription = Notifications.addPushTokenListener(
      (pushToken) => void buildRegistration(pushToken).then(listener),
    );
    return () => subscription.remove();
  },

  addTapListener: (listener) => {
    const reportTap = (response: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
