import assert from "node:assert/strict";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";

import { runExpoCli } from "./expo-cli";

const PLATFORMS = ["ios", "android"];

// Source map paths start at the repository root.
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e)\/|^\/apps\/.*(\/testing\/|\.test\.)|\/node_modules\/react-native-web\//;

const outputDirectory = mkdtempSync(path.join(tmpdir(), "daycatch-export-"));
after(() => rmSync(outputDirectory, { recursive: true }));

const platformArgs = PLATFORMS.flatMap((platform) => ["--platform", platform]);
runExpoCli(["export", ...platformArgs, "--source-maps", "--output-dir", outputDirectory]);

function listSources(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), "utf8"))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

for (const platform of PLATFORMS) {
  const sources = listSources(platform);

  void test(`the ${platform} bundle holds the Expo device services`, () => {
    assert.ok(sources.includes("/apps/mobile/src/device/expo/expo-services.ts"));
  });

  void test(`the ${platform} bundle holds no development or test code`, () => {
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    assert.deepEqual(developmentSources, []);
  });
}
