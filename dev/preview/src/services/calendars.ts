import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { parse } from "date-fns/parse";
import { createStore } from "zustand";
import { persist } from "zustand/middleware";

import type { DeviceCalendar, Span } from "~/device/calendar-types";
import {
  createFakeCalendarService,
  HOME_CALENDAR,
  type EventStorage,
  type StoredEvent,
} from "~/device/testing/fake-calendar-service";
import type { PreviewCalendarEvent } from "../preview-api-types";

// Each id equals the name, so that PreviewApi can address a calendar by name.
const CALENDARS: DeviceCalendar[] = [
  { ...HOME_CALENDAR, id: "Home" },
  { ...HOME_CALENDAR, id: "School", name: "School", color: "#55D6DC", isPrimary: false },
];

const SEED_EVENTS = [
  { calendarName: "School", title: "Reading morning", dayOffset: 2, time: "08:45", minutes: 30 },
  { calendarName: "Home", title: "Boiler service", dayOffset: 5, time: "07:30", minutes: 45 },
  { calendarName: "School", title: "PTA meeting", dayOffset: 10, time: "20:00", minutes: 60 },
  { calendarName: "School", title: "Class assembly", dayOffset: 45, time: "09:00", minutes: 45 },
];

function buildStoredEvent(event: Omit<PreviewCalendarEvent, "id">): StoredEvent {
  return {
    id: crypto.randomUUID(),
    calendarId: event.calendarName,
    title: event.title,
    start: event.start,
    end: event.end,
    allDay: event.allDay ?? false,
    location: null,
    isBusy: true,
    isPrivate: false,
    idempotencyKey: null,
    originalStart: null,
  };
}

function buildSeedStorage(): EventStorage {
  const events = SEED_EVENTS.map(({ dayOffset, time, minutes, ...event }) => {
    const start = parse(time, "HH:mm", addDays(new Date(), dayOffset));
    const end = addMinutes(start, minutes);
    return buildStoredEvent({ ...event, start: start.toISOString(), end: end.toISOString() });
  });
  return { events, nextId: 1 };
}

const store = createStore<EventStorage>()(persist(buildSeedStorage, { name: "preview.calendars" }));

export const calendars = createFakeCalendarService(CALENDARS, store);

export function listAllEvents(): PreviewCalendarEvent[] {
  return store.getState().events.map((event) => ({ ...event, calendarName: event.calendarId }));
}

export function addEvent(event: Omit<PreviewCalendarEvent, "id">): void {
  store.setState(({ events }) => ({ events: [...events, buildStoredEvent(event)] }));
}

export function moveEvent(id: string, span: Span): void {
  store.setState(({ events }) => ({
    events: events.map((event) => (event.id === id ? { ...event, ...span } : event)),
  }));
}

export function deleteEvent(id: string): void {
  store.setState(({ events }) => ({ events: events.filter((event) => event.id !== id) }));
}
