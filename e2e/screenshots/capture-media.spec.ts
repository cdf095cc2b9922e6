import type { Page } from "@playwright/test";

import {
  buildLaunchOptions,
  createParent,
  expect,
  openApp,
  PHONE_VIEWPORT,
  saveScreenshot,
  SMALL_PHONE_VIEWPORT,
  test,
  type api,
} from "../support";
import {
  chooseFile,
  createBlankPhoto,
  DAMAGED_PDF,
  getCapturesUrl,
  VOICE_NOTE_PATH,
  waitForOnlyCapture,
  waitForRecordedSeconds,
} from "../support/capture-steps";
import { SCHEDULE_PHOTO_PATH } from "../support/schedule-photo";

test.use({ launchOptions: buildLaunchOptions(VOICE_NOTE_PATH) });
test.afterEach(({ page }) => page.unrouteAll({ behavior: "ignoreErrors" }));

/** The real stages pass too quickly for a screenshot. */
async function stubProcessingStage(page: Page, stage: api.ProcessingStage): Promise<void> {
  await page.route(`${getCapturesUrl()}/*-*`, async (route) => {
    const response = await route.fetch();
    const capture = (await response.json()) as api.CaptureResponse;
    await route.fulfill({ response, json: { ...capture, status: "processing", stage } });
  });
}

async function saveBothSizes(page: Page, name: string): Promise<void> {
  await saveScreenshot(page, name);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(page, `${name}-small`);
  await page.setViewportSize(PHONE_VIEWPORT);
}

test("photo in progress", async ({ page }) => {
  await stubProcessingStage(page, "extracting");
  await openApp(page, await createParent(), { path: "/capture/photo" });
  await expect(page.getByRole("button", { name: "Take a photo" })).toBeVisible();
  await saveBothSizes(page, "capture/photo-empty");

  await chooseFile(page, "Take a photo", SCHEDULE_PHOTO_PATH);
  await expect(page.getByText("Text read")).toBeVisible();
  await saveBothSizes(page, "capture/photo-progress");
});

test("photo while offline", async ({ page, context }) => {
  await openApp(page, await createParent(), { path: "/capture/photo" });
  await expect(page.getByRole("button", { name: "Take a photo" })).toBeVisible();
  await context.setOffline(true);
  await chooseFile(page, "Take a photo", SCHEDULE_PHOTO_PATH);
  await expect(page.getByText("Queued on this phone")).toBeVisible();
  await saveScreenshot(page, "capture/photo-queued");
});

test("unreadable photo", async ({ page }) => {
  const dana = await createParent();
  await openApp(page, dana, { path: "/capture/photo" });
  await chooseFile(page, "Take a photo", await createBlankPhoto(page));
  await waitForOnlyCapture(dana);
  await expect(page.getByText("No readable text")).toBeVisible();
  await saveBothSizes(page, "capture/photo-unreadable");
});

test("file in progress", async ({ page }) => {
  await stubProcessingStage(page, "reading");
  await openApp(page, await createParent(), { path: "/capture/photo" });
  await chooseFile(page, "Choose a file", DAMAGED_PDF);
  await expect(page.getByText("File uploaded")).toBeVisible();
  await saveScreenshot(page, "capture/file-progress");
});

test("denied permissions", async ({ page }) => {
  await openApp(page, await createParent(), {
    path: "/capture/photo",
    permissions: { camera: "denied", microphone: "denied" },
  });
  await expect(page.getByRole("heading", { name: "The camera is off" })).toBeVisible();
  await saveBothSizes(page, "capture/photo-denied");

  await page.goto("/capture/voice");
  await expect(page.getByRole("heading", { name: "The microphone is off" })).toBeVisible();
  await saveScreenshot(page, "capture/voice-denied");
});

test("voice note", async ({ page }) => {
  await stubProcessingStage(page, "reading");
  await openApp(page, await createParent(), { path: "/capture/voice" });
  await expect(page.getByRole("timer")).toBeVisible();
  await saveScreenshot(page, "capture/voice-ready");

  await page.getByRole("button", { name: "Start recording" }).click();
  await waitForRecordedSeconds(page, 2);
  await saveBothSizes(page, "capture/voice-recording");

  await page.getByRole("button", { name: "Stop and review" }).click();
  await expect(page.getByText("Voice note uploaded")).toBeVisible();
  await saveBothSizes(page, "capture/voice-progress");
});

test("voice note at the duration limit", async ({ page }) => {
  const dana = await createParent();
  await page.clock.install();
  await openApp(page, dana, { path: "/capture/voice" });
  await page.getByRole("button", { name: "Start recording" }).click();
  await waitForRecordedSeconds(page, 4);
  await page.clock.fastForward("02:00");
  await waitForOnlyCapture(dana);
  await expect(page.getByText("Conflicts checked")).toBeVisible();
  await saveScreenshot(page, "capture/voice-limit");
});

test("silent voice note", async ({ page }) => {
  const dana = await createParent();
  await openApp(page, dana, { path: "/capture/voice" });
  await page.evaluate(async () => {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    for (const track of stream.getTracks()) track.enabled = false;
    navigator.mediaDevices.getUserMedia = () => Promise.resolve(stream);
  });
  await page.getByRole("button", { name: "Start recording" }).click();
  await waitForRecordedSeconds(page, 2);
  await page.getByRole("button", { name: "Stop and review" }).click();
  await waitForOnlyCapture(dana);
  await expect(page.getByText("We didn’t hear anything")).toBeVisible();
  await saveScreenshot(page, "capture/voice-silent");
});
