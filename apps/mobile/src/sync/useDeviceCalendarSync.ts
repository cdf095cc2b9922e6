import { useCallback, useEffect, useState } from "react";

import type { DeviceServices } from "~/device/device-services";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useOnForeground } from "~/device/useOnForeground";
import { getBackoffDelayMs } from "./backoff";
import { executeDeviceWork, syncDeviceCalendars } from "./device-calendars/calendar-sync";

/**
 * Syncs the phone's calendars on mount, on foreground and, with backoff, after a failure.
 * Returns a function that executes the server's pending writes and checks.
 */
export function useDeviceCalendarSync(): () => void {
  const services = useDeviceServices();
  const [failureCount, setFailureCount] = useState(0);

  const runTask = useCallback(
    (task: (services: DeviceServices) => Promise<void>) => {
      task(services).then(
        () => setFailureCount(0),
        () => setFailureCount((count) => count + 1),
      );
    },
    [services],
  );

  useEffect(() => runTask(syncDeviceCalendars), [runTask]);
  useOnForeground(() => runTask(syncDeviceCalendars));

  useEffect(() => {
    if (failureCount === 0) return;
    const timer = setTimeout(() => runTask(syncDeviceCalendars), getBackoffDelayMs(failureCount));
    return () => clearTimeout(timer);
  }, [failureCount, runTask]);

  return () => runTask(executeDeviceWork);
}
