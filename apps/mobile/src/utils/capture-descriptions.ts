import { isToday } from "date-fns/isToday";

import type { CaptureSource, CaptureSummaryResponse } from "~/api/generated";
import type { QueuedCapture } from "~/sync/capture-queue-store";
import { getStageLabels } from "./capture-progress";
import { getContentKind, getSourceLabel } from "./capture-sources";
import type { DateFormatter } from "./date-formatter";
import { formatTimer } from "./durations";
import { parseApiDate } from "./event-times";
import { formatCount } from "./text";

const MAX_EXCERPT_LENGTH = 80;

/** `oakfield.example/dates`. Other text is returned unchanged. */
export function shortenLink(text: string): string {
  return text.replace(/^https?:\/\/(www\.)?/i, "");
}

/** `Today, 8:05 AM` */
export function formatCaptureTime(capturedAt: string, formatter: DateFormatter): string {
  const date = parseApiDate(capturedAt);
  return `${formatter.formatRelativeDate(date)}, ${formatter.formatTime(date)}`;
}

/** `8:05 AM` for today, and otherwise `7 Jan`. */
export function formatShortCaptureTime(capturedAt: string, formatter: DateFormatter): string {
  const date = parseApiDate(capturedAt);
  return isToday(date) ? formatter.formatTime(date) : formatter.formatDayMonth(date);
}

function getDefaultTitle(
  { source, capturedAt }: { source: CaptureSource; capturedAt: string },
  durationMs: number | null,
  formatter: DateFormatter,
): string {
  if (durationMs) return `${getSourceLabel(source)}, ${formatTimer(durationMs)}`;
  return `${getSourceLabel(source)}, ${formatShortCaptureTime(capturedAt, formatter)}`;
}

export function getCaptureTitle(capture: CaptureSummaryResponse, formatter: DateFormatter): string {
  if (capture.title) return shortenLink(capture.title);
  return getDefaultTitle(capture, (capture.durationSeconds ?? 0) * 1000, formatter);
}

export function getQueuedCaptureTitle(capture: QueuedCapture, formatter: DateFormatter): string {
  const { title, text, files, source } = capture;
  const firstLine = text?.trim().split(/[\r\n]/, 1)[0];
  if (title) return title;
  if (firstLine) return Array.from(shortenLink(firstLine)).slice(0, MAX_EXCERPT_LENGTH).join("");
  if (files.length > 1) return formatCount(files.length, "photo");
  if (files[0] && getContentKind(source) === "file") return files[0].name;
  return getDefaultTitle(capture, capture.durationMs, formatter);
}

function listReviewDetails({
  draftCount,
  proposalCount,
  conflictCount,
}: CaptureSummaryResponse): string[] {
  const counts = { event: draftCount, change: proposalCount, conflict: conflictCount };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
}

function summarizeOutcome({
  addedCount,
  proposalCount,
  duplicateCount,
}: CaptureSummaryResponse): string {
  if (addedCount > 0) return formatCount(addedCount, "event");
  if (proposalCount > 0) return formatCount(proposalCount, "change");
  return duplicateCount > 0 ? "Already added" : "Nothing added";
}

function listStatusDetails(capture: CaptureSummaryResponse, formatter: DateFormatter): string[] {
  switch (capture.status) {
    case "queued":
      return [formatCaptureTime(capture.capturedAt, formatter)];
    case "processing":
      return [getStageLabels(capture.source)[capture.stage ?? "reading"].active];
    case "review":
      return listReviewDetails(capture);
    case "adding":
      return [
        capture.isWaitingForPhone ? "Waiting for your phone’s calendar" : "Adding to your calendar",
      ];
    case "partial":
      return [`${capture.addedCount} of ${formatCount(capture.draftCount, "event")} added`];
    case "added":
      return [
        summarizeOutcome(capture),
        formatter.formatRelativeDate(parseApiDate(capture.capturedAt)),
      ];
    case "failed":
      return capture.failure ? [capture.failure.title] : [];
  }
}

/** The second line of an Inbox row, such as `3 events · 1 conflict`. */
export function describeCaptureStatus(
  capture: CaptureSummaryResponse,
  formatter: DateFormatter,
): string {
  return listStatusDetails(capture, formatter).join(" · ");
}

export function describeUploadState(
  { uploadState, error }: QueuedCapture,
  isOnline: boolean,
): string {
  if (error) return error.message;
  if (!isOnline) return "Sends when you’re online";
  return uploadState === "retrying" ? "We’ll keep trying" : "Sending";
}
