import { setTimeout } from "node:timers/promises";
import { test as baseTest, expect, type BrowserContext, type Page } from "@playwright/test";

import { getDate, getDateAt } from "./dates";
import { collectPageErrors } from "./page-errors";
import { getStackUrl } from "./stack";

const CLOCK_POLL_INTERVAL_MS = 1000;

interface Fixtures {
  /** Uncaught exceptions and console errors. The test fails unless it ends with none. */
  pageErrors: string[];
  /** Another phone, with its own storage. */
  secondPage: Page;
  /** Delays a test that could otherwise start and end on different dates. */
  midnightDelay: undefined;
}

async function prepareContext(context: BrowserContext, pageErrors: string[]): Promise<void> {
  collectPageErrors(context, pageErrors);
  // If the preview is a Metro server, its sockets would reload the page when a file is saved.
  const previewHost = new URL(getStackUrl("PREVIEW")).host;
  await context.routeWebSocket(
    (url) => url.host === previewHost,
    () => undefined,
  );
}

export const test = baseTest.extend<Fixtures>({
  midnightDelay: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use, { timeout }) => {
      while (getDateAt(Date.now() + timeout) !== getDate())
        await setTimeout(CLOCK_POLL_INTERVAL_MS);
      await use(undefined);
    },
    { auto: true, timeout: 0 },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  pageErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, "page and console errors").toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  baseURL: ({}, use) => use(getStackUrl("PREVIEW")),

  storageState: ({ baseURL }, use) => {
    const localStorage = [
      { name: "preview.apiUrl", value: getStackUrl("API") },
      { name: "preview.fakesUrl", value: getStackUrl("FAKES") },
    ];
    return use({ cookies: [], origins: [{ origin: String(baseURL), localStorage }] });
  },

  context: async ({ context, pageErrors }, use) => {
    await prepareContext(context, pageErrors);
    await use(context);
  },

  secondPage: async ({ browser, pageErrors }, use) => {
    const context = await browser.newContext();
    await prepareContext(context, pageErrors);
    await use(await context.newPage());
    await context.close();
  },
});
