import AsyncStorage from "@react-native-async-storage/async-storage";

import * as api from "~/api/generated";
import type { DeviceServices } from "~/device/device-services";
import { getUserId, useSessionStore } from "~/stores/session-store";
import { DEVICE_CALENDAR_NAMES } from "~/utils/accounts";
import { coalesceRuns } from "../coalesce-runs";
import { buildEventRequest } from "./api-conversions";
import { executeCheck } from "./calendar-checks";
import { executeWrite } from "./calendar-writes";
import { buildWindow } from "./event-search";

// 366 days, plus a margin for the server's whole-day windows in UTC.
const UPLOAD_DAYS_BEFORE = 3;
const UPLOAD_DAYS_AFTER = 369;

/** The key is set from the user's request to connect until the server has the account. */
function getConnectionRequestKey(): string {
  return `device-calendars:connection-requested:${getUserId()}`;
}

async function executeServerWork({ calendars }: DeviceServices, installationId: string) {
  const path = { installation_id: installationId };
  const { data: work } = await api.claimDeviceWork({ path });
  for (const write of work.writes) {
    const body = await executeWrite(calendars, write);
    await api.reportDeviceWrite({ path: { ...path, write_id: write.id }, body });
  }
  for (const check of work.checks) {
    const body = await executeCheck(calendars, check);
    await api.reportDeviceCheck({ path: { ...path, check_id: check.id }, body });
  }
}

async function uploadCalendarList(services: DeviceServices, installationId: string) {
  const calendars = await services.calendars.listCalendars();
  const { data: account } = await api.uploadDeviceCalendars({
    path: { installation_id: installationId },
    body: { accountLabel: DEVICE_CALENDAR_NAMES[services.platform], calendars },
  });
  return account.calendars;
}

/** Tries every calendar before it rejects, so that one unreadable calendar blocks no other. */
async function uploadEvents(
  services: DeviceServices,
  installationId: string,
  calendars: api.CalendarResponse[],
) {
  const window = buildWindow(new Date(), UPLOAD_DAYS_BEFORE, UPLOAD_DAYS_AFTER);
  const uploads = calendars.map(async (calendar) => {
    const events = await services.calendars.listEvents(calendar.providerCalendarId, window);
    await api.uploadDeviceEvents({
      path: { installation_id: installationId, calendar_id: calendar.id },
      body: {
        windowStart: window.start,
        windowEnd: window.end,
        events: events.map(buildEventRequest),
      },
    });
  });
  await Promise.allSettled(uploads);
  await Promise.all(uploads);
}

/** Returns whether this phone should sync. Removes its account if the permission was withdrawn. */
async function verifyConnection(services: DeviceServices, installationId: string) {
  const isGranted = (await services.permissions.getStatus("calendar")) === "granted";
  const { data: accounts } = await api.listAccounts();
  const account = accounts.find((item) => item.installationId === installationId);

  if (account && !isGranted) {
    await AsyncStorage.setItem(getConnectionRequestKey(), "true");
    await api.removeAccount({ path: { account_id: account.id } });
  }
  if (account || !isGranted) return isGranted;
  return (await AsyncStorage.getItem(getConnectionRequestKey())) !== null;
}

let isEventUploadRequested = false;

// Runs never overlap, so events that were read before a write are never uploaded after it.
const runSync = coalesceRuns(async (services: DeviceServices) => {
  const shouldUploadEvents = isEventUploadRequested;
  isEventUploadRequested = false;
  if (useSessionStore.getState().session === null) return;
  const installationId = await services.getInstallationId();
  if (!(await verifyConnection(services, installationId))) return;

  // The list goes first, because a full sync on iOS replaces the ids that the writes refer to.
  const calendars = await uploadCalendarList(services, installationId);
  await AsyncStorage.removeItem(getConnectionRequestKey());
  await executeServerWork(services, installationId);
  if (shouldUploadEvents) {
    await uploadEvents(services, installationId, calendars);
    // The server requests a check for each written event that the upload shows as changed.
    await executeServerWork(services, installationId);
  }
});

/** Executes pending writes and checks. It uploads no events, which could request more checks. */
export function executeDeviceWork(services: DeviceServices): Promise<void> {
  return runSync(services);
}

/** Executes pending work and uploads the phone's events. Does nothing unless it is connected. */
export function syncDeviceCalendars(services: DeviceServices): Promise<void> {
  isEventUploadRequested = true;
  return runSync(services);
}

/** Connects now if the permission is granted, and otherwise on the first sync after it is. */
export async function connectDeviceCalendars(services: DeviceServices): Promise<void> {
  await AsyncStorage.setItem(getConnectionRequestKey(), "true");
  await syncDeviceCalendars(services);
}
