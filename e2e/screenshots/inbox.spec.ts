import type { Page } from "@playwright/test";
import { subDays } from "date-fns/subDays";

import {
  captureText,
  createParent,
  expect,
  openApp,
  PHONE_VIEWPORT,
  saveScreenshot,
  shareToApp,
  SMALL_PHONE_VIEWPORT,
  test,
  type api,
} from "../support";
import { getCapturesUrl, openCapture, openInbox, swipeLeft } from "../support/capture-steps";
import { captureSchedulePhoto } from "../support/schedule-photo";

type CaptureFields = Partial<api.CaptureSummaryResponse>;

const UNREADABLE_PHOTO: CaptureFields = {
  source: "photo",
  status: "failed",
  title: null,
  error: "no_readable_text",
  failure: {
    title: "No readable text",
    nextStep: "Lay the page flat in good light and fill the frame, or type the details instead.",
  },
  remainingRetryCount: 2,
};

function buildAddedCapture(
  title: string,
  source: api.CaptureSource,
  addedCount: number,
  ageDays: number,
): CaptureFields {
  return {
    title,
    source,
    status: "added",
    addedCount,
    capturedAt: subDays(new Date(), ageDays).toISOString(),
  };
}

/** Lists variants of `template`, because a real capture does not stay queued or processing. */
async function stubCaptureList(
  page: Page,
  template: api.CaptureSummaryResponse,
  variants: CaptureFields[],
): Promise<void> {
  const items = variants.map((fields, index) => ({
    ...template,
    id: `capture-${index}`,
    hasThumbnail: false,
    ...fields,
  }));
  const attentionCount = items.filter(({ status }) => /review|partial|failed/.test(status)).length;
  await page.route(`${getCapturesUrl()}?*`, (route) =>
    route.fulfill({ json: { items, nextOffset: null } }),
  );
  await page.route(`${getCapturesUrl()}/counts`, (route) =>
    route.fulfill({ json: { attentionCount, processingCount: 0 } }),
  );
}

test("every status", async ({ page, context }) => {
  const dana = await createParent();
  const photo = { ...(await captureSchedulePhoto(dana)), capturedAt: new Date().toISOString() };
  await stubCaptureList(page, photo, [
    { ...photo, title: "Football schedule", conflictCount: 1 },
    { source: "share_text", status: "partial", title: "Swim meets", draftCount: 5, addedCount: 4 },
    UNREADABLE_PHOTO,
    {
      source: "voice",
      status: "processing",
      stage: "extracting",
      title: null,
      durationSeconds: 14,
    },
    { source: "share_url", status: "queued", title: "Spring term dates" },
    buildAddedCapture("Oakfield newsletter", "share_file", 3, 1),
    buildAddedCapture("Theo’s dentist", "voice", 1, 4),
    buildAddedCapture("Ava’s party", "share_text", 1, 5),
    buildAddedCapture("After-school pickup", "routine", 1, 6),
  ]);
  await openInbox(page, dana);
  await expect(page.getByText("Swim meets")).toBeVisible();
  await saveScreenshot(page, "inbox/list");
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(page, "inbox/list-small");
  await page.setViewportSize(PHONE_VIEWPORT);

  await swipeLeft(page.getByRole("button", { name: /Theo’s dentist/ }));
  await saveScreenshot(page, "inbox/swipe");
  await page.getByRole("button", { name: "Delete Theo’s dentist" }).click();
  await saveScreenshot(page, "inbox/delete");
  await page.getByRole("button", { name: "Keep capture" }).click();

  await page.getByRole("button", { name: /No readable text/ }).click();
  await saveScreenshot(page, "inbox/failed");
  await page.getByRole("button", { name: "Close" }).click();

  await context.setOffline(true);
  await openCapture(page, "Text");
  await page.getByRole("textbox", { name: "Event text" }).fill("Book fair Friday 8:30am");
  await page.getByRole("button", { name: "Save for later" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await saveScreenshot(page, "inbox/offline");
  await page.getByRole("button", { name: /Book fair/ }).click();
  await saveScreenshot(page, "inbox/queued");
});

test("long titles and limits", async ({ page }) => {
  const dana = await createParent();
  await stubCaptureList(page, await captureText(dana, "Dentist Friday 3pm"), [
    {
      source: "share_file",
      title: "Oakfield Elementary School spring and summer term calendar",
      draftCount: 25,
      conflictCount: 4,
      droppedCount: 7,
    },
    { ...UNREADABLE_PHOTO, remainingRetryCount: 0 },
    { status: "adding", title: "Ballet recital dress rehearsal", isWaitingForPhone: true },
    { ...buildAddedCapture("Picture day", "share_text", 0, 1), duplicateCount: 1 },
  ]);
  const rejection = { code: "payload_too_large", message: "Send a file of up to 20 MB." };
  await page.route(getCapturesUrl(), (route) => route.fulfill({ status: 413, json: rejection }));
  await openApp(page, dana, { permissions: { notifications: "denied" } });
  await shareToApp(page, {
    files: [{ name: "Yearbook.pdf", mimeType: "application/pdf", base64: "AAAA" }],
  });
  await expect(page.getByRole("heading", { name: "Couldn’t send this" })).toBeVisible();
  await saveScreenshot(page, "share/rejected");

  await page.getByRole("button", { name: "View in Inbox" }).click();
  await expect(page.getByText("Picture day")).toBeVisible();
  await saveScreenshot(page, "inbox/long-titles");
  await page.getByRole("button", { name: /Yearbook/ }).click();
  await saveScreenshot(page, "inbox/rejected");
  await page.getByRole("button", { name: "Close" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(page, "inbox/long-titles-small");
  await page.getByRole("button", { name: /No readable text/ }).click();
  await saveScreenshot(page, "inbox/no-retries-small");
});

test("no captures to show", async ({ page }) => {
  const listUrl = `${getCapturesUrl()}?*`;
  await page.route(listUrl, () => undefined);
  await openInbox(page, await createParent());
  await saveScreenshot(page, "inbox/loading");

  await page.route(listUrl, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText("Couldn’t load your captures")).toBeVisible();
  await saveScreenshot(page, "inbox/error");

  await page.unrouteAll();
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("No captures yet")).toBeVisible();
  await saveScreenshot(page, "inbox/empty");
});
