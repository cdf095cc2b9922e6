import { addEventsFromText, captureText, createParent, expect, test, type Parent } from "./support";
import {
  buildScheduleText,
  DAMAGED_PDF,
  listCaptures,
  openInbox,
  swipeLeft,
} from "./support/capture-steps";
import { captureSchedulePhoto } from "./support/schedule-photo";

const PAGE_SIZE = 30;

function captureDamagedPdf(parent: Parent) {
  const files = [new File([DAMAGED_PDF.buffer], DAMAGED_PDF.name)];
  return captureText(parent, "", { source: "file", text: undefined, files });
}

test("a capture appears without a refresh", async ({ page }) => {
  const dana = await createParent();
  await openInbox(page, dana);
  await expect(page.getByRole("heading", { name: "No captures yet" })).toBeVisible();

  await captureText(dana, "Dentist Friday 3pm");

  await expect(page.getByRole("button", { name: /Dentist.*1 event.*Review/ })).toBeVisible();
});

test("a photo's row shows its thumbnail", async ({ page }) => {
  const dana = await createParent();
  await captureSchedulePhoto(dana);

  await openInbox(page, dana);

  const thumbnail = page.getByRole("button", { name: /3 events/ }).locator("img");
  await expect(thumbnail).not.toHaveJSProperty("naturalWidth", 0);
});

test("an added capture shows which calendar received its event", async ({ page }) => {
  const dana = await createParent();
  await addEventsFromText(dana, "Dentist Friday 3pm");
  await openInbox(page, dana);

  await page.getByRole("button", { name: /Dentist.*Added/ }).click();

  await expect(page.getByText(/Family/).first()).toBeVisible();
});

test("swiping deletes a capture and keeps its event", async ({ page }) => {
  const dana = await createParent();
  await addEventsFromText(dana, "Dentist Friday 3pm");
  await openInbox(page, dana);

  await swipeLeft(page.getByRole("button", { name: /Dentist/ }));
  await page.getByRole("button", { name: "Delete Dentist" }).click();
  await page.getByRole("button", { name: "Delete capture" }).click();

  await expect(page.getByRole("heading", { name: "No captures yet" })).toBeVisible();
  expect(await listCaptures(dana)).toEqual([]);
  expect(await dana.listProviderEvents("Family")).toMatchObject([{ title: "Dentist" }]);
});

test("a failed capture can be retried three times", async ({ page }) => {
  const dana = await createParent();
  await captureDamagedPdf(dana);
  await openInbox(page, dana);

  for (const remainingRetryCount of [2, 1, 0]) {
    await page.getByRole("button", { name: /^Retry/ }).click();
    await expect
      .poll(() => listCaptures(dana))
      .toMatchObject([{ status: "failed", remainingRetryCount }]);
  }

  await page.getByRole("button", { name: /Failed/ }).click();
  await expect(page.getByRole("button", { name: "No retries left" })).toBeDisabled();
});

test("a failed capture can be deleted without a swipe", async ({ page }) => {
  const dana = await createParent();
  await captureDamagedPdf(dana);
  await openInbox(page, dana);
  await page.getByRole("button", { name: /Couldn’t open this file/ }).click();

  await page.getByRole("button", { name: "Delete capture" }).click();
  await page
    .getByRole("dialog", { name: /^Delete/ })
    .getByRole("button", { name: "Delete capture" })
    .click();

  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await listCaptures(dana)).toEqual([]);
});

test("a capture with more than 25 events is flagged", async ({ page }) => {
  const dana = await createParent();
  await captureText(dana, buildScheduleText(28));

  await openInbox(page, dana);

  await expect(page.getByRole("button", { name: /25 events 3 more didn’t fit/ })).toBeVisible();
});

test("scrolling loads the next page", async ({ page }) => {
  const dana = await createParent();
  await captureText(dana, "Dentist Friday 3pm");
  for (let index = 0; index < PAGE_SIZE; index++) await captureText(dana, "Piano Monday 4pm");
  await openInbox(page, dana);
  await page.getByRole("button", { name: /Piano/ }).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByRole("button", { name: /Dentist/ })).toBeInViewport({ timeout: 1000 });
  }).toPass();
});
