import { onlineManager } from "@tanstack/react-query";

import { ApiError, hasErrorCode } from "~/api/api-error";
import { createCapture, deleteCapture } from "~/api/generated";
import { invalidateTags } from "~/api/query-client";
import { fetchWithRequestTimeout, fetchWithUploadTimeout } from "~/api/timeout-fetch";
import type { DeviceServices } from "~/device/device-services";
import { getUserId } from "~/stores/session-store";
import { getBackoffDelayMs } from "./backoff";
import { discardCapture } from "./capture-queue";
import {
  belongsToUser,
  findQueuedCapture,
  updateQueuedCapture,
  useCaptureQueueStore,
  type QueuedCapture,
} from "./capture-queue-store";
import { buildCaptureBody, MissingPayloadError, serializeCaptureBody } from "./capture-request";
import { syncDeviceCalendars } from "./device-calendars/calendar-sync";

const PAYLOAD_TOO_LARGE_STATUS = 413;
// Unauthorized, Request Timeout and Too Many Requests say nothing about the capture itself.
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

const MISSING_PAYLOAD_ERROR = {
  code: "payload_missing",
  message: "This file is no longer on your phone. Capture it again.",
};
const TOO_LARGE_ERROR = {
  code: "payload_too_large",
  message: "This is too large to send. Try a smaller file or a screenshot.",
};

/** Returns null if the same upload could succeed later. */
function getRejection(error: unknown): QueuedCapture["error"] {
  if (error instanceof MissingPayloadError) return MISSING_PAYLOAD_ERROR;
  if (!(error instanceof ApiError)) return null;
  const { status, code, message, fieldErrors } = error;
  // A proxy or a captive portal answered in place of the API.
  if (code === "unexpected_response") {
    return status === PAYLOAD_TOO_LARGE_STATUS ? TOO_LARGE_ERROR : null;
  }
  if (status < 400 || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)) return null;
  return { code, message: Object.values(fieldErrors)[0] ?? message };
}

function getFailureChanges(capture: QueuedCapture, error: unknown): Partial<QueuedCapture> {
  const rejection = getRejection(error);
  if (rejection) return { uploadState: "rejected", error: rejection };
  const failureCount = capture.failureCount + 1;
  const retryAt = Date.now() + getBackoffDelayMs(failureCount);
  return { uploadState: "retrying", failureCount, retryAt };
}

async function sendCapture(services: DeviceServices, capture: QueuedCapture, userId: string) {
  if (capture.source.startsWith("share_")) {
    // A share is checked for conflicts on arrival. If this fails, the server uses older events or
    // reports the phone's calendars as unverified.
    await syncDeviceCalendars(services).catch(() => undefined);
  }
  const body = await buildCaptureBody(services, capture);
  if (getUserId() !== userId) throw new Error(`userId=${userId} is no longer signed in`);

  const wasDiscarded = () => findQueuedCapture(capture.id) === undefined;
  if (wasDiscarded()) return;
  await createCapture({
    body,
    bodySerializer: () => serializeCaptureBody(body),
    fetch: capture.files.length > 0 ? fetchWithUploadTimeout : fetchWithRequestTimeout,
  });
  if (wasDiscarded()) await deleteCapture({ path: { capture_id: capture.id } });
}

/** Does nothing while offline, signed out or already uploading. Records a failure on the capture. */
export async function uploadCapture(services: DeviceServices, captureId: string): Promise<void> {
  const capture = findQueuedCapture(captureId);
  const userId = getUserId();
  if (!capture || capture.uploadState === "uploading") return;
  if (!userId || !belongsToUser(capture, userId) || !onlineManager.isOnline()) return;

  try {
    const changes = { userId, uploadState: "uploading", error: null, retryAt: null } as const;
    await updateQueuedCapture(captureId, changes);
    await sendCapture(services, capture, userId);
  } catch (error) {
    // After a lost response, the user can delete the capture before its upload is repeated.
    if (!hasErrorCode(error, "capture_deleted")) {
      await updateQueuedCapture(captureId, getFailureChanges(capture, error));
      return;
    }
  }
  void invalidateTags("captures");
  await discardCapture(services, captureId);
}

/** Uploads concurrently, so that a slow photo delays no text. Ignores the backoff. */
export async function uploadQueuedCaptures(services: DeviceServices): Promise<void> {
  const { captures } = useCaptureQueueStore.getState();
  const waitingCaptures = captures.filter(({ uploadState }) => uploadState !== "rejected");
  await Promise.all(waitingCaptures.reverse().map(({ id }) => uploadCapture(services, id)));
}
