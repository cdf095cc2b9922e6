import type { ExpoConfig } from "expo/config";

// Expo evaluates this file alone, so it cannot import the theme tokens.
const CANVAS_COLOR = "#061312";
const ICON_BACKGROUND_COLOR = "#0F2625";
const BRAND_COLOR = "#4ADE80";

const APP_ID = process.env.DAYCATCH_APP_ID ?? "app.daycatch.mobile";
const MICROPHONE_PERMISSION = "Daycatch records a voice note when you add events by speaking.";

const config: ExpoConfig = {
  name: "Daycatch",
  slug: "daycatch",
  scheme: "daycatch",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: CANVAS_COLOR,
  primaryColor: BRAND_COLOR,
  icon: "./assets/icon.png",
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A restored backup would hold the calendar event ids of another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it for the camera before Android 10.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    "expo-router",
    "expo-background-task",
    "./plugins/with-share-replay-guard",
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: CANVAS_COLOR },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: BRAND_COLOR, defaultChannel: "captures" },
    ],
    [
      "expo-calendar",
      {
        calendarPermission:
          "Daycatch adds events to your calendars and checks them for conflicts. Event titles, times and places are saved to your Daycatch account.",
        remindersPermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Daycatch uses the camera to read events from flyers and notes.",
        photosPermission: "Daycatch reads events from the photos that you choose.",
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    [
      "expo-audio",
      { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false },
    ],
    [
      "expo-speech-recognition",
      {
        microphonePermission: MICROPHONE_PERMISSION,
        speechRecognitionPermission: "Daycatch turns your voice notes into text on this phone.",
      },
    ],
    [
      "expo-share-intent",
      {
        iosShareExtensionName: "Add to Daycatch",
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
          NSExtensionActivationSupportsImageWithMaxCount: 10,
          NSExtensionActivationSupportsFileWithMaxCount: 10,
        },
        androidIntentFilters: ["text/plain", "text/calendar", "image/*", "application/pdf"],
        androidMultiIntentFilters: ["image/*", "application/pdf"],
      },
    ],
  ],
};

export default config;
