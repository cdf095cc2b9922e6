import { useQuery } from "@tanstack/react-query";
import { useShallow } from "zustand/react/shallow";

import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useUserId } from "~/stores/session-store";
import {
  belongsToUser,
  getPayloadKey,
  useCaptureQueueStore,
  type QueuedCapture,
} from "./capture-queue-store";

/** Returns the current user's unsent captures, newest first. */
export function useQueuedCaptures(): QueuedCapture[] {
  const userId = useUserId();
  return useCaptureQueueStore(
    useShallow(({ captures }) => captures.filter((capture) => belongsToUser(capture, userId))),
  );
}

/** Returns undefined once the server has the capture. */
export function useQueuedCapture(captureId: string | undefined): QueuedCapture | undefined {
  return useQueuedCaptures().find(({ id }) => id === captureId);
}

/** Returns the URI of a queued capture's first file. */
export function useQueuedFileUri(captureId: string): string | undefined {
  const { payloads } = useDeviceServices();
  const { data: uri } = useQuery({
    queryKey: ["queuedFileUri", captureId],
    queryFn: () => payloads.getUri(getPayloadKey(captureId, 0)),
    networkMode: "always",
    staleTime: Infinity,
    meta: { persist: false },
  });
  return uri ?? undefined;
}
