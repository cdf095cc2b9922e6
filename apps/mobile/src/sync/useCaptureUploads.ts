import { useEffect } from "react";

import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useOnForeground } from "~/device/useOnForeground";
import { uploadCapture, uploadQueuedCaptures } from "./capture-uploads";
import { useQueuedCaptures } from "./useQueuedCaptures";

/** Uploads the queue on mount and on foreground, and repeats each failed upload at its `retryAt`. */
export function useCaptureUploads(): void {
  const services = useDeviceServices();
  const captures = useQueuedCaptures();

  useEffect(() => void uploadQueuedCaptures(services), [services]);
  useOnForeground(() => void uploadQueuedCaptures(services));

  useEffect(() => {
    const timers = captures.flatMap(({ id, retryAt }) =>
      retryAt === null
        ? []
        : setTimeout(() => void uploadCapture(services, id), retryAt - Date.now()),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [captures, services]);
}
