import type { Locator, Page } from "@playwright/test";

import { openApp } from "./app";
import { openCapture } from "./capture-steps";
import { captureText } from "./captures";
import type { NewFakeEvent } from "./fake-types";
import {
  buildGoogleAccount,
  buildWorkAccount,
  createParent,
  linkPartners,
  type Parent,
} from "./parents";

/** Dana blocks time on "Work" and shares with Sam. Each has a Google calendar named "Family". */
export async function createCouple(
  workEvents: NewFakeEvent[] = [],
): Promise<{ dana: Parent; sam: Parent }> {
  const [dana, sam] = await Promise.all([
    createParent({
      accounts: [buildGoogleAccount(), buildWorkAccount(workEvents)],
      workCalendar: "Work",
    }),
    createParent({ name: "Sam Whitlock" }),
  ]);
  await linkPartners(dana, sam);
  return { dana, sam };
}

export function openReview(page: Page, parent: Parent, capture: { id: string }): Promise<void> {
  return openApp(page, parent, { path: `/review/${capture.id}` });
}

/** Captures `text` through the API and opens its Review screen. */
export async function reviewText(page: Page, parent: Parent, text: string): Promise<void> {
  await openReview(page, parent, await captureText(parent, text));
}

/** Goes from a tab to Review through the Text screen. */
export async function typeCapture(page: Page, text: string): Promise<void> {
  await openCapture(page, "Text");
  await page.getByRole("textbox", { name: "Event text" }).fill(text);
  await getButton(page, /^(Review|Find events)/).click();
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole("heading", { name, exact: true });
}

/** Returns the card of a draft or a proposal. */
export function getCard(page: Page, title: string | RegExp): Locator {
  return page.getByRole("group", { name: title, exact: true });
}

/** Sets the system picker behind the pill named `label` to `HH:mm` or `YYYY-MM-DD`. */
export async function setPickerValue(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole("button", { name: `${label},` }).click();
  await page.getByLabel("Picker value").fill(value);
  await getButton(page, "Set").click();
}

export async function listEventTitles(
  parent: Parent,
  calendarName: string,
): Promise<(string | null)[]> {
  return (await parent.listProviderEvents(calendarName)).map(({ title }) => title);
}
