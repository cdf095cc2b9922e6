import { useEffect, useEffectEvent, useState } from "react";

import { invalidateTags } from "~/api/query-client";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useOnForeground } from "~/device/useOnForeground";
import { openLiveConnection } from "./live-connection";
import { refetchTopic } from "./live-queries";

/** Refetches what the server reports as changed. Calls `onDeviceWork` if writes may be waiting. */
export function useLiveUpdates(token: string, onDeviceWork: () => void): void {
  const { apiBaseUrl } = useDeviceServices();

  // A suspended app's socket can die without a close event, so each foreground opens a new one.
  const [foregroundCount, setForegroundCount] = useState(0);
  useOnForeground(() => setForegroundCount((count) => count + 1));

  const handleTopic = useEffectEvent((topic: string) => {
    refetchTopic(topic);
    if (topic === "ready" || topic === "device_work") onDeviceWork();
  });

  useEffect(
    () =>
      openLiveConnection({
        apiBaseUrl,
        token,
        onTopic: (topic) => handleTopic(topic),
        // The refetch gets a 401, which the API client handles.
        onUnauthenticated: () => void invalidateTags("users"),
      }),
    [apiBaseUrl, token, foregroundCount],
  );
}
