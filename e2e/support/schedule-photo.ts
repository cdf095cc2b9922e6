import { readFile } from "node:fs/promises";
import path from "node:path";
import { expect, type Page } from "@playwright/test";

import type { api } from "./api";
import { shareToApp } from "./app";
import { captureFile } from "./captures";
import { formatWallTime } from "./dates";
import type { Parent } from "./parents";

/** Practices every Tuesday and Thursday at 17:00 until 1 June, and a game on Saturday 15 May. */
export const SCHEDULE_PHOTO_PATH = path.join(
  __dirname,
  "../../server/benchmarks/photos/cases/photos/photo-008.jpg",
);

/** The photo states no year, so its drafts depend on the capture time. */
export const SCHEDULE_PHOTO_TIME = "2021-03-01T14:41:00Z";

export function captureSchedulePhoto(parent: Parent): Promise<api.CaptureResponse> {
  return captureFile(parent, SCHEDULE_PHOTO_PATH, { capturedAt: SCHEDULE_PHOTO_TIME });
}

export async function shareSchedulePhoto(page: Page): Promise<void> {
  const base64 = await readFile(SCHEDULE_PHOTO_PATH, "base64");
  await shareToApp(page, { files: [{ name: "schedule.jpg", mimeType: "image/jpeg", base64 }] });
}

/** Asserts the drafts of `SCHEDULE_PHOTO_PATH` when it is captured at `SCHEDULE_PHOTO_TIME`. */
export function expectScheduleDrafts({ drafts }: api.CaptureResponse): void {
  const series = drafts.filter((draft) => draft.recurrence);
  const rules = series.map(
    ({ recurrence }) =>
      `${recurrence?.frequency} ${recurrence?.weekdays.join()} ${recurrence?.until}`,
  );
  expect(rules.sort()).toEqual(["weekly TH 2021-06-01", "weekly TU 2021-06-01"]);
  for (const { rrule, recurrence, start } of series) {
    expect(rrule?.split(";").sort()).toEqual([
      `BYDAY=${recurrence?.weekdays.join()}`,
      "FREQ=WEEKLY",
      expect.stringMatching(/^UNTIL=/),
    ]);
    expect(formatWallTime(start)).toContain("17:00");
  }
  const singleStarts = drafts
    .filter((draft) => !draft.recurrence)
    .map(({ start }) => formatWallTime(start));
  expect(singleStarts).toEqual([expect.stringMatching(/May 15, 2021.* 10:00$/)]);
}
