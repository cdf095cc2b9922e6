import type { Page } from "@playwright/test";

import { createParent, expect, getDate, test } from "./support";
import {
  chooseFile,
  getCapturesUrl,
  listCaptures,
  openCapture,
  openInbox,
  waitForOnlyCapture,
} from "./support/capture-steps";
import { SCHEDULE_PHOTO_PATH, SCHEDULE_PHOTO_TIME } from "./support/schedule-photo";

async function saveTextOffline(page: Page, text: string): Promise<void> {
  await openCapture(page, "Text");
  await page.context().setOffline(true);
  await page.getByRole("textbox", { name: "Event text" }).fill(text);
  await page.getByRole("button", { name: "Save for later" }).click();
  await expect(page.getByText("Queued on this phone")).toBeVisible();
}

test("acceptance check 8: a text captured offline is queued, then opens Review on reconnection without a tap", async ({
  page,
  context,
}) => {
  await openInbox(page, await createParent());
  await saveTextOffline(page, "Book fair Friday 8:30am");

  await context.setOffline(false);

  await expect(page.getByRole("button", { name: "Add 1 event" })).toBeVisible();
});

test("a queued Inbox row changes to Review on reconnection", async ({ page, context }) => {
  await openInbox(page, await createParent());
  await saveTextOffline(page, "Book fair Friday 8:30am");
  await page.getByRole("button", { name: "Done" }).click();
  const row = page.getByRole("button", { name: /Book fair/ });
  await expect(row).toContainText("Queued");

  await context.setOffline(false);

  await expect(row).toContainText("Review");
});

test("“tomorrow” counts from the day of capture, not the day of upload", async ({
  page,
  context,
}) => {
  const dana = await createParent();
  await openInbox(page, dana);
  await page.clock.setSystemTime(`${getDate(-1)}T17:00:00Z`);
  await saveTextOffline(page, "Pajama day tomorrow");

  await page.clock.setSystemTime(new Date());
  await context.setOffline(false);

  expect((await waitForOnlyCapture(dana)).drafts).toMatchObject([{ start: getDate(0) }]);
});

test("a queued photo survives a restart", async ({ page }) => {
  const dana = await createParent();
  await page.clock.setSystemTime(SCHEDULE_PHOTO_TIME);
  await openInbox(page, dana);
  await page.route(getCapturesUrl(), (route) => route.abort());
  await openCapture(page, "Photo");
  await chooseFile(page, "Take a photo", SCHEDULE_PHOTO_PATH);
  await page.getByRole("button", { name: "Done" }).click();

  await page.goto("/inbox");
  await expect(page.getByRole("button", { name: /Photo.*Queued/ })).toBeVisible();
  await page.unrouteAll();

  expect(await waitForOnlyCapture(dana)).toMatchObject({ status: "review", draftCount: 3 });
});

test("an upload repeated after a lost response makes one capture", async ({ page }) => {
  const dana = await createParent();
  await openInbox(page, dana);
  await page.route(
    getCapturesUrl(),
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await openCapture(page, "Text");
  await page.getByRole("textbox", { name: "Event text" }).fill("Book fair Friday 8:30am");

  await page.getByRole("button", { name: "Review 1 event" }).click();

  await expect(page.getByRole("button", { name: "Add 1 event" })).toBeVisible();
  expect(await listCaptures(dana)).toHaveLength(1);
});
