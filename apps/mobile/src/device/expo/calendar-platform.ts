import {
  AlarmMethod,
  Availability,
  type ExpoCalendar,
  type ExpoCalendarEvent,
} from "expo-calendar";

import type { DeviceEvent, DeviceEventInput, Occurrence, Span } from "../calendar-types";

export type EventDetails = Parameters<ExpoCalendar["createEvent"]>[0];

/** The calendar operations that differ between EventKit and Android's calendar provider. */
export interface CalendarPlatform {
  readAllDaySpan: (event: ExpoCalendarEvent) => Span;
  readIdempotencyKey: (event: ExpoCalendarEvent) => string | null;
  readOriginalStart: (event: ExpoCalendarEvent) => string | null;
  createEvent: (calendar: ExpoCalendar, input: DeviceEventInput) => Promise<string[]>;
  deleteEvent: (calendar: ExpoCalendar, firstOccurrence: DeviceEvent) => Promise<void>;
}

export function buildCommonDetails(input: DeviceEventInput): EventDetails {
  return {
    title: input.title,
    location: input.location ?? undefined,
    notes: input.notes ?? undefined,
    allDay: input.allDay,
    availability: input.isBusy ? Availability.BUSY : Availability.FREE,
    alarms: input.reminderMinutes.map((minutes) => ({
      relativeOffset: -minutes,
      method: AlarmMethod.ALERT,
    })),
  };
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(occurrence: Occurrence): number {
  return new Date(occurrence.date).getUTCDay() || 7;
}

export function readSpan({ startDate, endDate }: ExpoCalendarEvent): Span {
  return { start: new Date(startDate).toISOString(), end: new Date(endDate).toISOString() };
}
