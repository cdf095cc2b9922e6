import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import type { AndroidManifest, InfoPlist } from "expo/config-plugins";

import { runExpoCli } from "./expo-cli";

const APP_GROUPS_KEY = "com.apple.security.application-groups";

type Entitlements = Record<string, unknown>;

interface IntrospectedConfig {
  ios: { bundleIdentifier: string };
  plugins: (string | [string, { iosActivationRules?: Record<string, unknown> }])[];
  extra: {
    eas: { build: { experimental: { ios: { appExtensions: { entitlements: Entitlements }[] } } } };
  };
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist; entitlements: Entitlements };
      android: { manifest: AndroidManifest };
    };
  };
}

const output = runExpoCli(["config", "--type", "introspect", "--json"]);
const config = JSON.parse(output) as IntrospectedConfig;
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

// expo-dev-client adds NSLocalNetworkUsageDescription and removes it from release builds.
const usageDescriptionKeys = Object.keys(infoPlist).filter(
  (key) => key.endsWith("UsageDescription") && key !== "NSLocalNetworkUsageDescription",
);

function listIntentData(action: string, attribute: "android:mimeType" | "android:scheme") {
  const intentFilters = manifest.application?.[0]?.activity?.[0]?.["intent-filter"] ?? [];
  return intentFilters
    .filter((filter) => filter.action?.[0]?.$["android:name"] === `android.intent.action.${action}`)
    .flatMap((filter) => filter.data ?? [])
    .map((data) => data.$[attribute]);
}

void test("iOS declares only the permissions that the app uses", () => {
  assert.deepEqual(usageDescriptionKeys.sort(), [
    "NSCalendarsFullAccessUsageDescription",
    "NSCalendarsUsageDescription",
    "NSCameraUsageDescription",
    "NSMicrophoneUsageDescription",
    "NSPhotoLibraryUsageDescription",
    "NSSpeechRecognitionUsageDescription",
  ]);
});

void test("no iOS permission text is a library default", () => {
  for (const key of usageDescriptionKeys) assert.match(infoPlist[key] as string, /^Daycatch /);
});

void test("iOS runs in the background only for the sync task", () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ["fetch", "processing"]);
});

void test("iOS has the push entitlement", () => {
  assert.ok("aps-environment" in entitlements);
});

void test("iOS opens daycatch:// links", () => {
  const schemes = infoPlist.CFBundleURLTypes?.flatMap((urlType) => urlType.CFBundleURLSchemes);
  assert.ok(schemes?.includes("daycatch"));
});

void test("the iOS app and its share extension are in one app group", () => {
  const [shareExtension] = config.extra.eas.build.experimental.ios.appExtensions;
  const expectedGroups = [`group.${config.ios.bundleIdentifier}`];

  assert.deepEqual(entitlements[APP_GROUPS_KEY], expectedGroups);
  assert.deepEqual(shareExtension?.entitlements[APP_GROUPS_KEY], expectedGroups);
});

void test("the iOS share extension accepts text, links, images and files", () => {
  const plugin = config.plugins.find((entry) => entry[0] === "expo-share-intent");

  assert.ok(Array.isArray(plugin));
  assert.deepEqual(Object.keys(plugin[1].iosActivationRules ?? {}).sort(), [
    "NSExtensionActivationSupportsFileWithMaxCount",
    "NSExtensionActivationSupportsImageWithMaxCount",
    "NSExtensionActivationSupportsText",
    "NSExtensionActivationSupportsWebPageWithMaxCount",
    "NSExtensionActivationSupportsWebURLWithMaxCount",
  ]);
});

// CAMERA and POST_NOTIFICATIONS come from library manifests, which only Gradle merges.
void test("Android declares only the permissions that the app uses", () => {
  const permissions = (manifest["uses-permission"] ?? [])
    .filter((permission) => permission.$["tools:node"] !== "remove")
    .map((permission) => permission.$["android:name"].replace("android.permission.", ""));

  assert.deepEqual(permissions.sort(), [
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "READ_CALENDAR",
    "RECORD_AUDIO",
    "VIBRATE",
    "WRITE_CALENDAR",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

void test("Android opens daycatch:// links", () => {
  assert.ok(listIntentData("VIEW", "android:scheme").includes("daycatch"));
});

void test("Android accepts shared text, images, PDFs and calendar files", () => {
  assert.deepEqual(listIntentData("SEND", "android:mimeType").sort(), [
    "application/pdf",
    "image/*",
    "text/calendar",
    "text/plain",
  ]);
});

void test("Android accepts several images in one share", () => {
  assert.ok(listIntentData("SEND_MULTIPLE", "android:mimeType").includes("image/*"));
});

// calendar-ios.ts follows this numbering. An upgrade that changed it would shift every series.
void test("the iOS module of expo-calendar counts weekdays from Monday", () => {
  const packageDirectory = path.dirname(require.resolve("expo-calendar/package.json"));
  const sourcePath = path.join(packageDirectory, "ios/Records/RecurrenceRuleRecords.swift");

  assert.match(readFileSync(sourcePath, "utf8"), /case monday = 1\b/);
});
