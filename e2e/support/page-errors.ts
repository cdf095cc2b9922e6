import type { BrowserContext } from "@playwright/test";

// Chromium itself logs each failed request, including those that the app handles.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to .* failed)/;

/** Appends the uncaught exceptions and console errors of every page of `context` to `errors`. */
export function collectPageErrors(context: BrowserContext, errors: string[]): void {
  context.on("weberror", (webError) => {
    errors.push(webError.error().stack ?? webError.error().message);
  });
  context.on("console", (message) => {
    if (message.type() === "error" && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
}
