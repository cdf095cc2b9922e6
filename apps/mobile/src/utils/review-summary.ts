import type { CaptureResponse } from "~/api/generated";
import { formatShortCaptureTime } from "./capture-descriptions";
import { getSourceLabel } from "./capture-sources";
import type { DateFormatter } from "./date-formatter";
import { isOpenDraft } from "./drafts";
import { formatTimer } from "./durations";
import { formatCount } from "./text";
import { splitTextByRanges, type TextSegment } from "./text-ranges";

/** The server marks headings in the text that it has read, so that a correction keeps them. */
const HEADING_MARKER = /^#+ /gm;

export function getReviewHeading({ drafts, proposals, source }: CaptureResponse): string {
  const openCount = drafts.filter(isOpenDraft).length;
  const changeCount = proposals.filter(({ state }) => state === "pending").length;
  const events = formatCount(openCount, "event");
  const changes = formatCount(changeCount, "change");

  if (changeCount > 0) return openCount > 0 ? `${events}, ${changes}` : `${changes} found`;
  if (openCount < drafts.length) return `${events} left`;
  return source === "routine" ? `${events} to add` : `${events} found`;
}

/** `Swim club flyer · Photo, 9:38 AM` or `Voice note · 0:14` */
export function describeSource(capture: CaptureResponse, formatter: DateFormatter): string {
  const { source, title, drafts, durationSeconds } = capture;
  const label = getSourceLabel(source);
  if (durationSeconds !== null) return `${label} · ${formatTimer(durationSeconds * 1000)}`;

  const time = formatShortCaptureTime(capture.capturedAt, formatter);
  // Content without a heading of its own is named after its first event.
  const hasOwnTitle = title !== null && drafts.length > 1 && title !== drafts[0]?.title;
  return hasOwnTitle ? `${title} · ${label}, ${time}` : `${label}, ${time}`;
}

export function getSourceTextTitle({ source, linkUrl }: CaptureResponse): string {
  if (source === "voice") return "What we heard";
  return source === "text" && linkUrl === null ? "What you wrote" : "What we read";
}

export function listSourceSegments({ text, dateRanges }: CaptureResponse): TextSegment[] {
  return splitTextByRanges(text ?? "", dateRanges).map((segment) => ({
    ...segment,
    text: segment.text.replace(HEADING_MARKER, ""),
  }));
}

export function hasRecording({ source, fileMediaTypes }: CaptureResponse): boolean {
  return source === "voice" && fileMediaTypes.length > 0;
}

export function listImageFileIndexes({ fileMediaTypes }: CaptureResponse): number[] {
  return fileMediaTypes.flatMap((mediaType, index) =>
    mediaType.startsWith("image/") ? [index] : [],
  );
}
