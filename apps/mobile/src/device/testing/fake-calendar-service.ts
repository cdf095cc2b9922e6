import { createStore, type StoreApi } from "zustand";

import type { DeviceCalendar, DeviceCalendarService, DeviceEvent } from "../calendar-types";

export const HOME_CALENDAR: DeviceCalendar = {
  id: "device-home",
  name: "Home",
  color: "#F7BE55",
  writable: true,
  isPrimary: true,
  sourceName: "iCloud",
  supportsPrivateEvents: false,
};

export interface StoredEvent extends DeviceEvent {
  calendarId: string;
}

export interface EventStorage {
  events: StoredEvent[];
  nextId: number;
}

/** A calendar database for tests and the browser preview. It stores each occurrence as a row. */
export function createFakeCalendarService(
  calendars: DeviceCalendar[] = [HOME_CALENDAR],
  store: StoreApi<EventStorage> = createStore<EventStorage>(() => ({ events: [], nextId: 1 })),
): DeviceCalendarService {
  return {
    listCalendars: () => Promise.resolve(calendars),

    listEvents: (calendarId, window) => {
      const isInWindow = (event: StoredEvent) =>
        new Date(event.start) < new Date(window.end) &&
        new Date(window.start) < new Date(event.end);
      const { events } = store.getState();
      return Promise.resolve(
        events.filter((event) => event.calendarId === calendarId && isInWindow(event)),
      );
    },

    createEvent: (calendarId, input) => {
      const { events, nextId } = store.getState();
      const id = `device-event-${nextId}`;
      const { title, location, allDay, isBusy, isPrivate, recurrence } = input;
      const fields = { id, calendarId, title, location, allDay, isBusy, isPrivate };
      const spans = recurrence?.occurrences.filter(({ isExcluded }) => !isExcluded) ?? [input];
      const rows = spans.map(({ start, end }) => ({
        ...fields,
        start,
        end,
        idempotencyKey: null,
        originalStart: null,
      }));
      store.setState({ events: [...events, ...rows], nextId: nextId + 1 });
      return Promise.resolve([id]);
    },

    deleteEvent: (_calendarId, { id }) => {
      store.setState(({ events }) => ({ events: events.filter((event) => event.id !== id) }));
      return Promise.resolve();
    },
  };
}
