import { expect, type Locator, type Page } from "@playwright/test";

import { api } from "./api";
import { formatDate, getDate } from "./dates";
import type { Parent } from "./parents";
import { saveScreenshot } from "./screenshots";
import { getStackUrl } from "./stack";

const LONG_DATE_PATTERN = "EEEE, MMMM d";

function buildDatePattern(date: string): RegExp {
  return new RegExp(`^${formatDate(date, LONG_DATE_PATTERN)}\\b`);
}

export function getDayGroup(page: Page, date: string): Locator {
  return page.getByRole("group", { name: buildDatePattern(date) });
}

/** Returns a day of the day strip or of the month picker. */
export function getDayCell(scope: Page | Locator, date: string): Locator {
  return scope.getByRole("radio", { name: buildDatePattern(date) });
}

export function getEventRow(scope: Page | Locator, title: string): Locator {
  return scope.getByRole("button", { name: new RegExp(`^${title}`) });
}

export function isEventListUrl(url: URL): boolean {
  return url.origin === getStackUrl("API") && url.pathname === "/events";
}

/** Sets the phone's clock, which keeps running, to `wallTime` in its own time zone. */
export async function setDeviceTime(page: Page, wallTime: string): Promise<void> {
  await page.clock.setSystemTime(await page.evaluate((time) => new Date(time), wallTime));
}

/** Makes the server read the calendars, as pull to refresh does on a phone. */
export async function refreshCalendars(parent: Parent): Promise<void> {
  await api.refreshEvents({ client: parent.client, query: { from: getDate(), to: getDate(28) } });
}

/** Under `setDeviceTime`, a sheet can take longer to settle than `saveScreenshot` waits. */
export async function saveSheetScreenshot(page: Page, name: string): Promise<void> {
  const sheet = page.getByRole("dialog");
  // A sheet that replaces another mounts a few frames later, so the count is checked last.
  await expect(async () => {
    await expect(sheet).toBeInViewport();
    await (await sheet.elementHandle()).waitForElementState("stable");
    expect(await sheet.count()).toBe(1);
  }).toPass();
  // A retried click scrolls the sheet's clipping container, which a user cannot do.
  await sheet.evaluate((element) => {
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      parent.scrollTop = 0;
    }
  });
  await saveScreenshot(page, name);
}
