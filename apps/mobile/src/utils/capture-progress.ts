import type { CaptureSource, CaptureSummaryResponse, ProcessingStage } from "~/api/generated";
import type { QueuedCapture } from "~/sync/capture-queue-store";
import { getContentKind, getSourceLabel, type ContentKind } from "./capture-sources";

const STAGE_ORDER = ["uploading", "reading", "extracting", "checking"] as const;

type Stage = "uploading" | ProcessingStage;
export type CaptureProgress = Pick<CaptureSummaryResponse, "status" | "stage">;

interface StageLabels {
  active: string;
  done: string;
}

interface ProgressStep {
  label: string;
  state: "done" | "active" | "pending";
}

const READING_LABELS: Partial<Record<ContentKind, StageLabels>> = {
  "voice note": { active: "Listening to your note", done: "Words written down" },
  link: { active: "Opening the page", done: "Page read" },
  file: { active: "Reading the file", done: "File read" },
};

export function getStageLabels(source: CaptureSource): Record<Stage, StageLabels> {
  const kind = getContentKind(source);
  return {
    uploading: { active: `Uploading your ${kind}`, done: `${getSourceLabel(source)} uploaded` },
    reading: READING_LABELS[kind] ?? { active: "Reading the text", done: "Text read" },
    extracting: { active: "Finding dates and times", done: "Dates and times found" },
    checking: { active: "Checking for conflicts", done: "Conflicts checked" },
  };
}

/** False only during the first attempt, which is the one worth waiting for. */
export function isUploadDeferred({ uploadState, failureCount }: QueuedCapture): boolean {
  return uploadState !== "uploading" || failureCount > 0;
}

export function isProcessed({ status }: CaptureProgress): boolean {
  return status !== "queued" && status !== "processing";
}

/** False for a failure that left no text to correct in Review. */
export function isReviewable({ status, error }: CaptureSummaryResponse): boolean {
  return status !== "failed" || error === "no_events_found";
}

function getActiveStageIndex(capture: CaptureProgress | undefined): number {
  if (!capture) return STAGE_ORDER.indexOf("uploading");
  return isProcessed(capture)
    ? STAGE_ORDER.length
    : STAGE_ORDER.indexOf(capture.stage ?? "reading");
}

/** `capture` is undefined until the server has it. */
export function listProgressSteps(
  source: CaptureSource,
  capture: CaptureProgress | undefined,
): ProgressStep[] {
  const labels = getStageLabels(source);
  const activeIndex = getActiveStageIndex(capture);
  return STAGE_ORDER.map((stage, index) =>
    index < activeIndex
      ? { label: labels[stage].done, state: "done" }
      : { label: labels[stage].active, state: index === activeIndex ? "active" : "pending" },
  );
}
