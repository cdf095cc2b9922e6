import type { CaptureSource } from "~/api/generated";
import type { DeviceServices, LocalFile } from "~/device/device-services";
import { useSessionStore } from "~/stores/session-store";
import {
  findQueuedCapture,
  FORMAT_VERSION,
  getPayloadKey,
  insertQueuedCapture,
  removeQueuedCapture,
  type QueuedCapture,
} from "./capture-queue-store";

export interface CaptureContent {
  source: CaptureSource;
  text?: string;
  title?: string | null;
  files?: LocalFile[];
  durationMs?: number;
}

async function deletePayloads(services: DeviceServices, capture: QueuedCapture): Promise<void> {
  for (const index of capture.files.keys()) {
    await services.payloads.deleteFile(getPayloadKey(capture.id, index));
  }
}

/** Resolves once the capture and its files would survive a restart. */
export async function saveCapture(
  services: DeviceServices,
  { source, text, title, files = [], durationMs }: CaptureContent,
): Promise<QueuedCapture> {
  const capture: QueuedCapture = {
    formatVersion: FORMAT_VERSION,
    id: services.createUuid(),
    userId: useSessionStore.getState().session?.userId ?? null,
    source,
    capturedAt: new Date().toISOString(),
    locale: services.getLocaleSettings().locale,
    text: text ?? null,
    title: title ?? null,
    files: files.map(({ name, mimeType }) => ({ name, mimeType })),
    durationMs: durationMs ?? null,
    error: null,
    uploadState: "queued",
    failureCount: 0,
    retryAt: null,
  };

  try {
    for (const [index, file] of files.entries()) {
      await services.payloads.saveFile(getPayloadKey(capture.id, index), file);
    }
    await insertQueuedCapture(capture);
  } catch (error) {
    await deletePayloads(services, capture);
    throw error;
  }
  return capture;
}

export async function discardCapture(services: DeviceServices, captureId: string): Promise<void> {
  const capture = findQueuedCapture(captureId);
  if (!capture) return;
  await removeQueuedCapture(captureId);
  await deletePayloads(services, capture);
}
