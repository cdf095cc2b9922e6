import type { Page } from "@playwright/test";

import {
  captureText,
  createParent,
  expect,
  getButton,
  getCard,
  getHeading,
  openApp,
  test,
} from "./support";
import { reviewText } from "./support/review";

function tapNotification(page: Page, data: Record<string, string>): Promise<void> {
  return page.evaluate((tapData) => window.daycatchPreview.tapNotification(tapData), data);
}

test("a tap that launches the app opens its capture", async ({ page }) => {
  const dana = await createParent();
  const capture = await captureText(dana, "Dentist Friday 3pm");
  await openApp(page, dana);

  await page.evaluate(
    (captureId) => window.daycatchPreview.setLaunchNotification({ captureId }),
    capture.id,
  );
  await page.reload();

  await expect(getCard(page, "Dentist")).toBeVisible();
});

test("a tap for Upcoming returns to the existing tabs", async ({ page }) => {
  await openApp(page, await createParent(), { path: "/inbox" });
  await getButton(page, "Settings").click();
  await getHeading(page, "Settings").waitFor();

  await tapNotification(page, { screen: "upcoming" });

  await expect(getHeading(page, "Upcoming")).toBeVisible();
  await expect(page.getByRole("tablist", { includeHidden: true })).toHaveCount(1);
});

test("an edit that a tap interrupts can be resumed", async ({ page }) => {
  await reviewText(page, await createParent(), "Dentist Friday 3pm");
  await getButton(page, "Edit Dentist").click();
  await page.getByRole("textbox", { name: "Notes" }).fill("Bring the form");

  await tapNotification(page, { screen: "partner" });
  await getButton(page, "Keep editing").click();

  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue("Bring the form");
});
