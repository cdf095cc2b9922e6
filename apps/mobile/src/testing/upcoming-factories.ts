import type { EventListResponse, EventResponse, ManagedEventResponse } from "~/api/generated";
import { CONFIRMED_WRITE, createSpan } from "./review-factories";

/** An event of the calendar itself, on Friday 15 January 2027 from 15:30 to 16:30. */
export function createEvent(overrides: Partial<EventResponse> = {}): EventResponse {
  return {
    ...createSpan(),
    id: `event-${overrides.title ?? "Dentist"}`,
    calendarId: "calendar-family",
    title: "Dentist",
    location: null,
    hasConflict: false,
    managedEventId: null,
    occurrenceDate: null,
    writeStatus: null,
    hasWorkBlock: false,
    hasPartnerCopy: false,
    fromPartnerName: null,
    ...overrides,
  };
}

export function createEventList(overrides: Partial<EventListResponse> = {}): EventListResponse {
  return {
    events: [],
    removalOffers: [],
    isLoading: false,
    unreachableCalendarIds: [],
    ...overrides,
  };
}

/** Has a confirmed work block and partner copy. */
export function createManagedEvent(
  overrides: Partial<ManagedEventResponse> = {},
): ManagedEventResponse {
  return {
    ...createSpan(),
    id: "managed-1",
    calendarId: "calendar-family",
    title: "Dentist",
    location: null,
    notes: null,
    rrule: null,
    recurrence: null,
    excludedDates: [],
    reminderMinutes: [],
    isEditable: true,
    writes: {
      primary: CONFIRMED_WRITE,
      workBlock: { ...CONFIRMED_WRITE, title: "Busy", privacy: "generic" },
      partnerCopy: CONFIRMED_WRITE,
    },
    captureId: "capture-1",
    sourceQuote: "Dentist Friday 3:30pm",
    ...overrides,
  };
}
