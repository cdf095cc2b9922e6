import { buildLaunchOptions, createParent, expect, formatWallTime, openApp, test } from "./support";
import {
  listCaptures,
  openCapture,
  VOICE_NOTE_PATH,
  waitForOnlyCapture,
  waitForRecordedSeconds,
} from "./support/capture-steps";

test.use({ launchOptions: buildLaunchOptions(VOICE_NOTE_PATH) });

test("a spoken note opens Review with its draft", async ({ page }) => {
  const dana = await createParent();
  await openApp(page, dana);
  await openCapture(page, "Voice");

  await page.getByRole("button", { name: "Start recording" }).click();
  await waitForRecordedSeconds(page, 4);
  await page.getByRole("button", { name: "Stop and review" }).click();

  const { drafts } = await waitForOnlyCapture(dana);
  expect(drafts).toMatchObject([{ title: "Dentist" }]);
  expect(drafts.map(({ start }) => formatWallTime(start))).toEqual([
    expect.stringMatching(/^Friday.* 15:00$/),
  ]);
  await expect(page.getByRole("button", { name: "Add 1 event" })).toBeVisible();
});

test("acceptance check 11: a denied microphone permission shows an explanation with a Settings link", async ({
  page,
}) => {
  await openApp(page, await createParent(), { permissions: { microphone: "denied" } });

  await openCapture(page, "Voice");

  await expect(page.getByRole("heading", { name: "The microphone is off" })).toBeVisible();
  await page.getByRole("button", { name: "Open Settings" }).click();
  await expect(page.getByRole("dialog", { name: "Phone settings" })).toBeVisible();
});

test("allowing the microphone in Settings shows the recorder on return", async ({ page }) => {
  await openApp(page, await createParent(), { permissions: { microphone: "denied" } });
  await openCapture(page, "Voice");

  await page.evaluate(() => window.daycatchPreview.setPermission("microphone", "granted"));

  await expect(page.getByRole("button", { name: "Start recording" })).toBeVisible();
});

test("a discarded recording is not uploaded", async ({ page }) => {
  const dana = await createParent();
  await openApp(page, dana, { path: "/inbox" });
  await openCapture(page, "Voice");
  await page.getByRole("button", { name: "Start recording" }).click();
  await waitForRecordedSeconds(page, 1);

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Discard recording" }).click();

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("heading", { name: "No captures yet" })).toBeVisible();
  expect(await listCaptures(dana)).toEqual([]);
});
