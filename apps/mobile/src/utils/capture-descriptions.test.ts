import type { CaptureSummaryResponse } from "~/api/generated";
import type { QueuedCapture } from "~/sync/capture-queue-store";
import { createQueuedCapture } from "~/sync/testing/queue-factories";
import { createCaptureSummary } from "~/testing/inbox-factories";
import {
  describeCaptureStatus,
  getCaptureTitle,
  getQueuedCaptureTitle,
} from "./capture-descriptions";
import { createDateFormatter } from "./date-formatter";

const formatter = createDateFormatter({ locale: "en-US", uses24HourClock: false });
const photoFile = { name: "photo.jpg", mimeType: "image/jpeg" };

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-11T12:00:00-05:00") }));
afterEach(() => jest.useRealTimers());

test.each<[string, Partial<CaptureSummaryResponse>]>([
  ["3 events · 1 conflict", { draftCount: 3, conflictCount: 1 }],
  ["1 change", { draftCount: 0, proposalCount: 1 }],
  ["Finding dates and times", { status: "processing", stage: "extracting" }],
  ["Adding to your calendar", { status: "adding" }],
  ["4 of 5 events added", { status: "partial", draftCount: 5, addedCount: 4 }],
  ["2 events · Today", { status: "added", draftCount: 3, addedCount: 2 }],
  ["Already added · Today", { status: "added", duplicateCount: 1 }],
  ["Nothing added · Today", { status: "added" }],
])("describeCaptureStatus returns %s", (expected, fields) => {
  expect(describeCaptureStatus(createCaptureSummary(fields), formatter)).toBe(expected);
});

test.each<[string, Partial<CaptureSummaryResponse>]>([
  ["Photo, 8:05 AM", { source: "photo", title: null, capturedAt: "2027-01-11T13:05:00Z" }],
  ["Photo, Jan 7", { source: "photo", title: null, capturedAt: "2027-01-07T13:05:00Z" }],
  ["Voice note, 0:14", { source: "voice", title: null, durationSeconds: 14.2 }],
  ["oakfield.example/dates", { title: "https://www.oakfield.example/dates" }],
])("getCaptureTitle returns %s", (expected, fields) => {
  expect(getCaptureTitle(createCaptureSummary(fields), formatter)).toBe(expected);
});

test.each<[string, Partial<QueuedCapture>]>([
  ["Book fair", { text: "\n Book fair\r\nFriday 8:30am" }],
  ["Term dates", { source: "share_url", title: "Term dates", text: "https://oakfield.example" }],
  ["2 photos", { source: "share_image", text: null, files: [photoFile, photoFile] }],
  [
    "trip.pdf",
    { source: "file", text: null, files: [{ name: "trip.pdf", mimeType: "application/pdf" }] },
  ],
])("getQueuedCaptureTitle returns %s", (expected, fields) => {
  expect(getQueuedCaptureTitle(createQueuedCapture(fields), formatter)).toBe(expected);
});
