import type { DeviceContentResponse, DeviceWriteResponse } from "~/api/generated";
import type { DeviceCalendarService, DeviceEvent } from "~/device/calendar-types";
import type { LocalFile } from "~/device/device-services";
import { HOME_CALENDAR } from "~/device/testing/fake-calendar-service";

export const PHOTO: LocalFile = {
  uri: "file:///flyer.jpg",
  name: "flyer.jpg",
  mimeType: "image/jpeg",
};

export function createContent(
  overrides: Partial<DeviceContentResponse> = {},
): DeviceContentResponse {
  return {
    title: "Dentist",
    location: null,
    notes: null,
    start: "2027-01-15T20:00:00Z",
    end: "2027-01-15T21:00:00Z",
    allDay: false,
    timeZone: "America/New_York",
    reminderMinutes: [],
    isBusy: true,
    isPrivate: false,
    series: null,
    ...overrides,
  };
}

export function createWrite(overrides: Partial<DeviceWriteResponse> = {}): DeviceWriteResponse {
  return {
    id: "write-1",
    version: 1,
    idempotencyKey: "key-1",
    providerCalendarId: HOME_CALENDAR.id,
    eventIds: [],
    content: createContent(),
    isPartnerCopy: false,
    ...overrides,
  };
}

export function listHomeEvents(calendars: DeviceCalendarService): Promise<DeviceEvent[]> {
  return calendars.listEvents(HOME_CALENDAR.id, { start: "2000-01-01", end: "2100-01-01" });
}
