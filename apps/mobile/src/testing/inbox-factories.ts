import type { CaptureSummaryResponse } from "~/api/generated";

export function createCaptureSummary(
  overrides: Partial<CaptureSummaryResponse> = {},
): CaptureSummaryResponse {
  const now = new Date().toISOString();
  return {
    id: "capture-1",
    source: "text",
    status: "review",
    stage: null,
    title: "Dentist",
    linkUrl: null,
    error: null,
    failure: null,
    remainingRetryCount: 3,
    draftCount: 1,
    addedCount: 0,
    duplicateCount: 0,
    conflictCount: 0,
    proposalCount: 0,
    droppedCount: 0,
    isWaitingForPhone: false,
    hasThumbnail: false,
    durationSeconds: null,
    capturedAt: now,
    createdAt: now,
    processedAt: now,
    ...overrides,
  };
}

export function createUnreadablePhoto(
  overrides: Partial<CaptureSummaryResponse> = {},
): CaptureSummaryResponse {
  return createCaptureSummary({
    source: "photo",
    status: "failed",
    title: null,
    error: "no_readable_text",
    failure: {
      title: "No readable text",
      nextStep: "Lay the page flat in good light and fill the frame, or type the details instead.",
    },
    draftCount: 0,
    ...overrides,
  });
}
