import { createParent, expect, openApp, test } from "./support";
import {
  chooseFile,
  createBlankPhoto,
  getCapturesUrl,
  listCaptures,
  openCapture,
  waitForOnlyCapture,
} from "./support/capture-steps";
import {
  expectScheduleDrafts,
  SCHEDULE_PHOTO_PATH,
  SCHEDULE_PHOTO_TIME,
} from "./support/schedule-photo";

test("a photo of a team schedule opens Review with two weekly drafts and one single draft", async ({
  page,
}) => {
  const dana = await createParent();
  await page.clock.setSystemTime(SCHEDULE_PHOTO_TIME);
  await openApp(page, dana);
  await openCapture(page, "Photo");

  await chooseFile(page, "Take a photo", SCHEDULE_PHOTO_PATH);

  expectScheduleDrafts(await waitForOnlyCapture(dana));
  await expect(page.getByRole("button", { name: "Add 3 events" })).toBeVisible();
});

test("Review later lets the upload finish and leaves the capture in the Inbox", async ({
  page,
}) => {
  const dana = await createParent();
  await page.clock.setSystemTime(SCHEDULE_PHOTO_TIME);
  await openApp(page, dana, { path: "/inbox" });
  await openCapture(page, "Photo");
  await page.route(getCapturesUrl(), async (route) => {
    await page.getByRole("heading", { name: "In progress" }).waitFor();
    await route.continue();
  });
  await chooseFile(page, "Choose from library", SCHEDULE_PHOTO_PATH);

  await page.getByRole("button", { name: "Review later" }).click();

  await waitForOnlyCapture(dana);
  await expect(page.getByRole("button", { name: /3 events.*Review/ })).toBeVisible();
});

test("a photo without text explains how to take a better one", async ({ page }) => {
  const dana = await createParent();
  await openApp(page, dana, { path: "/capture/photo" });

  await chooseFile(page, "Take a photo", await createBlankPhoto(page));

  await waitForOnlyCapture(dana);
  await expect(page.getByRole("alert")).toContainText("Lay the page flat in good light");
});

test("taking a new photo deletes the unreadable one", async ({ page }) => {
  const dana = await createParent();
  await openApp(page, dana, { path: "/capture/photo" });
  await chooseFile(page, "Take a photo", await createBlankPhoto(page));
  await waitForOnlyCapture(dana);

  await page.getByRole("button", { name: "Take a new photo" }).click();

  await expect(page.getByRole("button", { name: "Choose from library" })).toBeVisible();
  await expect.poll(() => listCaptures(dana)).toEqual([]);
});

test("a denied camera permission links to Settings", async ({ page }) => {
  await openApp(page, await createParent(), { permissions: { camera: "denied" } });
  await openCapture(page, "Photo");

  await page.getByRole("button", { name: "Open Settings" }).click();

  await expect(page.getByRole("dialog", { name: "Phone settings" })).toBeVisible();
});
