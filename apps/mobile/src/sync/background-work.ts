import type { DeviceServices } from "~/device/device-services";
import { uploadQueuedCaptures } from "./capture-uploads";
import { syncDeviceCalendars } from "./device-calendars/calendar-sync";
import { revokeQueuedSessions } from "./session-revocations";

/** `startup` settles once the session and the capture queue are loaded. */
export function scheduleBackgroundWork(services: DeviceServices, startup: Promise<unknown>): void {
  services.registerBackgroundTask(async () => {
    await startup;
    await revokeQueuedSessions(services);
    await uploadQueuedCaptures(services);
    await syncDeviceCalendars(services);
  });
}
