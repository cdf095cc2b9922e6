import type { CaptureStatus, CaptureSummaryResponse } from "~/api/generated";
import type { QueuedCapture } from "~/sync/capture-queue-store";
import { getCaptureTitle, getQueuedCaptureTitle } from "./capture-descriptions";
import { isUploadDeferred } from "./capture-progress";
import type { DateFormatter } from "./date-formatter";
import { formatCount } from "./text";

const SECTIONS = [
  { key: "waiting", title: "Waiting for a connection" },
  { key: "attention", title: "Needs a look" },
  { key: "inProgress", title: "In progress" },
  { key: "done", title: "Done" },
] as const;

type SectionKey = (typeof SECTIONS)[number]["key"];

const STATUS_SECTION_KEYS: Record<CaptureStatus, SectionKey> = {
  review: "attention",
  partial: "attention",
  failed: "attention",
  queued: "inProgress",
  processing: "inProgress",
  adding: "inProgress",
  added: "done",
};

export type InboxItem = CaptureSummaryResponse | QueuedCapture;

export interface InboxSection {
  key: SectionKey;
  title: string;
  data: InboxItem[];
}

export function isQueuedCapture(item: InboxItem): item is QueuedCapture {
  return "uploadState" in item;
}

export function getInboxItemTitle(item: InboxItem, formatter: DateFormatter): string {
  return isQueuedCapture(item)
    ? getQueuedCaptureTitle(item, formatter)
    : getCaptureTitle(item, formatter);
}

function getSectionKey(item: InboxItem): SectionKey {
  if (!isQueuedCapture(item)) return STATUS_SECTION_KEYS[item.status];
  if (item.uploadState === "rejected") return "attention";
  return isUploadDeferred(item) ? "waiting" : "inProgress";
}

/** After a lost upload response a capture is in both lists, and the server's version is used. */
export function buildInboxSections(
  queuedCaptures: QueuedCapture[],
  captures: CaptureSummaryResponse[],
): InboxSection[] {
  const uploadedIds = new Set(captures.map(({ id }) => id));
  const items = [...queuedCaptures.filter(({ id }) => !uploadedIds.has(id)), ...captures];
  return SECTIONS.map((section) => ({
    ...section,
    data: items.filter((item) => getSectionKey(item) === section.key),
  })).filter(({ data }) => data.length > 0);
}

/** `serverAttentionCount` includes captures on pages that have not loaded. */
export function summarizeInbox(sections: InboxSection[], serverAttentionCount: number): string {
  const countItems = (sectionKey: SectionKey) =>
    sections.find(({ key }) => key === sectionKey)?.data.length ?? 0;
  const attentionCount = Math.max(serverAttentionCount, countItems("attention"));

  if (attentionCount > 0)
    return `${formatCount(attentionCount, "capture needs", "captures need")} a look`;
  if (countItems("waiting") > 0) return `${formatCount(countItems("waiting"), "capture")} to send`;
  if (countItems("inProgress") > 0)
    return `${formatCount(countItems("inProgress"), "capture")} in progress`;
  return "Nothing waiting";
}
