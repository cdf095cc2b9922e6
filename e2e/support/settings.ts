import type { Page } from "@playwright/test";

import { getCapturesUrl } from "./capture-steps";
import { getButton } from "./controls";
import { typeCapture } from "./review";

/** Goes from a tab to Settings, leaving one capture in the queue because its upload fails. */
export async function openSettingsWithUnsentCapture(page: Page, text: string): Promise<void> {
  await page.route(getCapturesUrl(), (route) => route.abort());
  await typeCapture(page, text);
  await getButton(page, "Done").click();
  await getButton(page, "Settings").click();
}
