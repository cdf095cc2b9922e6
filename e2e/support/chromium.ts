import { existsSync } from "node:fs";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromiumOnPath(): string | undefined {
  return (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((executablePath) => existsSync(executablePath));
}

/** The fake microphone plays `microphoneWavPath` once, or beeps if it is omitted. */
export function buildLaunchOptions(microphoneWavPath?: string): LaunchOptions {
  const args = ["--use-fake-ui-for-media-stream", "--use-fake-device-for-media-stream"];
  if (microphoneWavPath) args.push(`--use-file-for-fake-audio-capture=${microphoneWavPath}%noloop`);
  return { executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(), args };
}
