import type { PlaywrightTestConfig } from "@playwright/test";

type WebServer = Exclude<PlaywrightTestConfig["webServer"], unknown[] | undefined>;

const STARTUP_TIMEOUT_MS = 10 * 60_000;

// Playwright stores each named group of `wait` in the environment, where `getStackUrl` reads it.
const DEV_SERVER: WebServer = {
  name: "server",
  command: "npm run --silent python -- -m dev_server --temporary",
  wait: { stdout: /Ready: API (?<e2e_api_url>\S+), fakes (?<e2e_fakes_url>\S+)/ },
  timeout: STARTUP_TIMEOUT_MS,
  // The server drops its database on SIGTERM.
  gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
};

const PREVIEW_SERVER: WebServer = {
  name: "preview",
  command: "npm run --silent build && npx sirv dist --single --port 0 --host 127.0.0.1 --no-logs",
  cwd: "dev/preview",
  wait: { stdout: /(?<e2e_preview_url>http:\/\/127\.0\.0\.1:\d+)/ },
  timeout: STARTUP_TIMEOUT_MS,
};

/** Returns the servers whose address the environment does not already give. */
export function listMissingServers(): WebServer[] {
  const { E2E_API_URL, E2E_PREVIEW_URL } = process.env;
  return [...(E2E_API_URL ? [] : [DEV_SERVER]), ...(E2E_PREVIEW_URL ? [] : [PREVIEW_SERVER])];
}

export function getStackUrl(server: "API" | "FAKES" | "PREVIEW"): string {
  const url = process.env[`E2E_${server}_URL`];
  if (!url) throw new Error(`E2E_${server}_URL is not set`);
  return new URL(url).origin;
}
