import type {
  CaptureSummaryResponse,
  DeviceContentResponse,
  DeviceWriteResponse,
} from "~/api/generated";
import type { DeviceCalendarService, DeviceEvent } from "~/device/calendar-types";
import type { LocalFile } from "~/device/device-services";
import { HOME_CALENDAR } from "~/device/testing/fake-calendar-service";

export const PHOTO: LocalFile = {
  uri: "file:///flyer.jpg",
  name: "flyer.jpg",
  mimeType: "image/jpeg",
};

export const UPLOAD_RESPONSE: CaptureSummaryResponse = {
  id: "capture-1",
  source: "text",
  status: "queued",
  stage: null,
  title: null,
  linkUrl: null,
  error: null,
  failure: null,
  remainingRetryCount: 3,
  draftCount: 0,
  addedCount: 0,
  duplicateCount: 0,
  conflictCount: 0,
  proposalCount: 0,
  droppedCount: 0,
  isWaitingForPhone: false,
  hasThumbnail: false,
  durationSeconds: null,
  capturedAt: "2027-01-11T14:00:00Z",
  createdAt: "2027-01-11T14:00:00Z",
  processedAt: null,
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
