import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "daycatch-sync";
// The shortest interval that Android accepts. Both systems may wait much longer.
const MINIMUM_INTERVAL_MINUTES = 15;

export function registerBackgroundTask(task: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await task();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
