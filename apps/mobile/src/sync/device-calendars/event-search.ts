import { addDays } from "date-fns/addDays";

import type { DeviceCalendarService, DeviceEvent, Span } from "~/device/calendar-types";
import type { JournalEntry, WorkItem } from "./write-journal";

// EventKit answers for at most four years at a time.
const SEARCH_DAYS_BEFORE = 365;
const SEARCH_DAYS_AFTER = 3 * 365;

export function buildWindow(origin: Date | string, daysBefore: number, daysAfter: number): Span {
  return {
    start: addDays(origin, -daysBefore).toISOString(),
    end: addDays(origin, daysAfter).toISOString(),
  };
}

/**
 * Lists the occurrences that were written for `item`. On iOS the idempotency key also finds an
 * edited occurrence, and an event whose id a full sync replaced, but not a duplicate by the user.
 */
export async function listWrittenOccurrences(
  calendars: DeviceCalendarService,
  item: WorkItem,
  { eventIds }: JournalEntry,
  window: Span,
): Promise<DeviceEvent[]> {
  const events = await calendars.listEvents(item.providerCalendarId, window);
  const hasKnownId = ({ id }: DeviceEvent) => eventIds.includes(id);
  const wereIdsReplaced = !events.some(hasKnownId);
  const matchesKey = ({ idempotencyKey, originalStart }: DeviceEvent) =>
    idempotencyKey === item.idempotencyKey && (wereIdsReplaced || originalStart !== null);
  return events.filter((event) => hasKnownId(event) || matchesKey(event));
}

/** Searches the years around the written date, then those around today. */
export async function findWrittenOccurrences(
  calendars: DeviceCalendarService,
  item: WorkItem,
  entry: JournalEntry,
): Promise<DeviceEvent[]> {
  for (const origin of entry.start === null ? [new Date()] : [entry.start, new Date()]) {
    const window = buildWindow(origin, SEARCH_DAYS_BEFORE, SEARCH_DAYS_AFTER);
    const occurrences = await listWrittenOccurrences(calendars, item, entry, window);
    if (occurrences.length > 0) return occurrences;
  }
  return [];
}

export async function findByTitleAndTime(
  calendars: DeviceCalendarService,
  calendarId: string,
  { title, starts }: { title: string; starts: string[] },
): Promise<DeviceEvent[]> {
  const times = starts.map((start) => Date.parse(start));
  // The margin covers an all-day event, which iOS holds in local time.
  const events = await calendars.listEvents(calendarId, {
    start: addDays(Math.min(...times), -1).toISOString(),
    end: addDays(Math.max(...times), 2).toISOString(),
  });
  return events.filter((event) => event.title === title && times.includes(Date.parse(event.start)));
}
