import { FORMAT_VERSION, useCaptureQueueStore, type QueuedCapture } from "../capture-queue-store";

/** Belongs to whoever is signed in, unless `overrides` sets `userId`. */
export function createQueuedCapture(overrides: Partial<QueuedCapture> = {}): QueuedCapture {
  return {
    formatVersion: FORMAT_VERSION,
    id: "queued-capture-1",
    userId: null,
    source: "text",
    capturedAt: new Date().toISOString(),
    locale: "en-US",
    text: "Book fair Friday 8:30am",
    title: null,
    files: [],
    durationMs: null,
    error: null,
    uploadState: "queued",
    failureCount: 0,
    retryAt: null,
    ...overrides,
  };
}

export function setQueuedCaptures(captures: QueuedCapture[]): void {
  useCaptureQueueStore.setState({ captures });
}

beforeEach(() => setQueuedCaptures([]));
