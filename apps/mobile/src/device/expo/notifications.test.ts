import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { notifications } from "./notifications";

let mockLaunchResponse: object | null = null;

jest.mock("expo-application", () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: () => Promise.resolve({ data: "device-token" }),
  getLastNotificationResponse: () => mockLaunchResponse,
  clearLastNotificationResponse: () => (mockLaunchResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

test.each([
  ["development", "apns_sandbox"],
  ["production", "apns"],
  [null, "apns"],
] as const)("chooses the push service for aps-environment=%s", async (environment, iosService) => {
  jest.mocked(getIosPushNotificationServiceEnvironmentAsync).mockResolvedValue(environment);

  expect(await notifications.registerDevice()).toEqual({
    service: Platform.OS === "ios" ? iosService : "fcm",
    token: "device-token",
  });
});

test("creates the channel that the server names, on Android only", async () => {
  await notifications.registerDevice();

  const channelIds = jest
    .mocked(Notifications.setNotificationChannelAsync)
    .mock.calls.map(([channelId]) => channelId);
  expect(channelIds).toEqual(Platform.OS === "android" ? ["captures"] : []);
});

test("reports the tap that launched the app once", () => {
  mockLaunchResponse = { notification: { request: { content: { data: { captureId: "c1" } } } } };
  const listener = jest.fn();

  notifications.addTapListener(listener);
  notifications.addTapListener(listener);

  expect(listener.mock.calls).toEqual([[{ captureId: "c1" }]]);
});
