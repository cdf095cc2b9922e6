import path from "node:path";
import { expect, type FileChooser, type Locator, type Page } from "@playwright/test";

import { api } from "./api";
import { openApp } from "./app";
import { waitForCapture } from "./captures";
import { formatDate, getDate } from "./dates";
import type { Parent } from "./parents";
import { getStackUrl } from "./stack";

const SWIPE_DISTANCE = 120;

export const VOICE_NOTE_PATH = path.join(__dirname, "../fixtures/voice-note.wav");

export const DAMAGED_PDF = {
  name: "Spring term letter.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from("%PDF-1.7 truncated"),
};

/** One event per line, on consecutive days. */
export function buildScheduleText(eventCount: number): string {
  return Array.from(
    { length: eventCount },
    (_, index) => `Rehearsal ${formatDate(getDate(index + 2))} at 4pm`,
  ).join("\n");
}

export function getCapturesUrl(): string {
  return `${getStackUrl("API")}/captures`;
}

export async function openCapture(page: Page, name: "Photo" | "Voice" | "Text"): Promise<void> {
  await page.getByRole("button", { name: "Capture events" }).click();
  await page.getByRole("button", { name, exact: true }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function openInbox(page: Page, parent: Parent): Promise<void> {
  await openApp(page, parent, { path: "/inbox", permissions: { notifications: "granted" } });
  await expect(page.getByRole("heading", { name: "Inbox", exact: true })).toBeVisible();
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser["setFiles"]>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}

export async function createBlankPhoto(page: Page) {
  const blankPage = await page.context().newPage();
  const buffer = await blankPage.screenshot();
  await blankPage.close();
  return { name: "blank.png", mimeType: "image/png", buffer };
}

export async function waitForRecordedSeconds(page: Page, seconds: number): Promise<void> {
  await expect
    .poll(async () => Number((await page.getByRole("timer").innerText()).slice(-2)))
    .toBeGreaterThanOrEqual(seconds);
}

export async function swipeLeft(row: Locator): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error("row has no bounding box");
  await mouse.down();
  await mouse.move(box.x + box.width / 2 - SWIPE_DISTANCE, box.y + box.height / 2, { steps: 10 });
  await mouse.up();
}

export async function listCaptures(parent: Parent): Promise<api.CaptureSummaryResponse[]> {
  return (await api.listCaptures({ client: parent.client })).data.items;
}

/** Waits until the app has uploaded exactly one capture, and the worker has finished it. */
export async function waitForOnlyCapture(parent: Parent): Promise<api.CaptureResponse> {
  await expect.poll(() => listCaptures(parent)).toHaveLength(1);
  const [capture] = await listCaptures(parent);
  return waitForCapture(parent, String(capture?.id));
}
