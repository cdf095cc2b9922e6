import type { Page } from "@playwright/test";

import { openApp } from "./app";
import { openCapture } from "./capture-steps";
import { captureText } from "./captures";
import { getButton } from "./controls";
import { type Parent } from "./parents";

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
