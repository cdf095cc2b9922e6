import { useQuery } from "@tanstack/react-query";

import type { CaptureResponse, CaptureStatus } from "~/api/generated";
import { getCaptureOptions } from "~/api/generated/@tanstack/react-query.gen";
import { useQueuedCapture } from "~/sync/useQueuedCaptures";
import { listChangeStatuses } from "~/utils/proposals";

const TRANSIENT_STATUSES: readonly CaptureStatus[] = ["queued", "processing", "adding"];
const POLL_INTERVAL_MS = 5000;

function isInProgress({ status, proposals }: CaptureResponse): boolean {
  return TRANSIENT_STATUSES.includes(status) || listChangeStatuses(proposals).includes("pending");
}

/** Stays pending while `captureId` is undefined or the capture is in the upload queue. */
export function useCapture(captureId = "") {
  const isQueued = useQueuedCapture(captureId) !== undefined;

  return useQuery({
    ...getCaptureOptions({ path: { capture_id: captureId } }),
    enabled: captureId !== "" && !isQueued,
    // Each request checks the drafts for conflicts again.
    staleTime: 0,
    // A network that blocks the WebSocket would otherwise leave a spinner on screen.
    refetchInterval: ({ state: { data, error } }) =>
      data && !error && isInProgress(data) ? POLL_INTERVAL_MS : false,
  });
}
