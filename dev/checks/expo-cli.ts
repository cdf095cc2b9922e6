import { execFileSync } from "node:child_process";
import path from "node:path";

const APP_DIRECTORY = path.join(__dirname, "../../apps/mobile");

/** Runs the Expo CLI for the phone app, offline, and returns its standard output. */
export function runExpoCli(args: string[]): string {
  return execFileSync("npx", ["--no", "--", "expo", ...args], {
    cwd: APP_DIRECTORY,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
  });
}
