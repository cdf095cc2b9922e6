import { type Locator, type Page } from "@playwright/test";

import { api } from "./api";
import { formatDate, getDate } from "./dates";
import type { Parent } from "./parents";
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

/** Makes the server read the calendars, as pull to refresh does on a phone. */
export async function refreshCalendars(parent: Parent): Promise<void> {
  await api.refreshEvents({ client: parent.client, query: { from: getDate(), to: getDate(28) } });
}
