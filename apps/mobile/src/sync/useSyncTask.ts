import { useCallback, useEffect, useState } from "react";

import type { DeviceServices } from "~/device/device-services";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useOnForeground } from "~/device/useOnForeground";
import { getBackoffDelayMs } from "./backoff";

type SyncTask = (services: DeviceServices) => Promise<void>;

/**
 * Runs `task` on mount, on foreground and, with backoff, after a failure.
 * Returns a function that runs a subtask, whose failure also retries all of `task`.
 */
export function useSyncTask(task: SyncTask): (subtask: SyncTask) => void {
  const services = useDeviceServices();
  const [failureCount, setFailureCount] = useState(0);

  const runTask = useCallback(
    (currentTask: SyncTask) => {
      currentTask(services).then(
        () => setFailureCount(0),
        () => setFailureCount((count) => count + 1),
      );
    },
    [services],
  );

  useEffect(() => runTask(task), [runTask, task]);
  useOnForeground(() => runTask(task));

  useEffect(() => {
    if (failureCount === 0) return;
    const timer = setTimeout(() => runTask(task), getBackoffDelayMs(failureCount));
    return () => clearTimeout(timer);
  }, [failureCount, runTask, task]);

  return runTask;
}
