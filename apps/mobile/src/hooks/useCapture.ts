import { useQuery } from "@tanstack/react-query";

import type { CaptureStatus } from "~/api/generated";
import { getCaptureOptions } from "~/api/generated/@tanstack/react-query.gen";
import { useQueuedCapture } from "~/sync/useQueuedCaptures";

const TRANSIENT_STATUSES: readonly CaptureStatus[] = ["queued", "processing", "adding"];
const POLL_INTERVAL_MS = 5000;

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
      data && !error && TRANSIENT_STATUSES.includes(data.status) ? POLL_INTERVAL_MS : false,
  });
}
