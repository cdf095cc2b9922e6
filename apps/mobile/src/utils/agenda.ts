import { areIntervalsOverlapping } from "date-fns/areIntervalsOverlapping";

import type { EventResponse } from "~/api/generated";
import { includesDate, listDates, shiftDate, type DateRange } from "./date-ranges";
import { formatApiDate, getLastDay, parseApiDate, type EventTimes } from "./event-times";

export const PAGE_DAY_COUNT = 14;

/** Has an entry for each loaded date, in order. */
export type EventsByDate = ReadonlyMap<string, EventResponse[]>;

/** One day with its events, or consecutive days without any. */
export interface AgendaGroup extends DateRange {
  events: EventResponse[];
}

export function getEventDateRange(event: EventTimes): DateRange {
  return {
    start: formatApiDate(parseApiDate(event.start)),
    end: shiftDate(formatApiDate(getLastDay(event)), 1),
  };
}

/** Puts an event on each date that it covers. All-day events come first. */
export function groupEventsByDate(events: EventResponse[], range: DateRange): EventsByDate {
  const entries = [...events]
    .sort((first, second) => Number(second.allDay) - Number(first.allDay))
    .map((event) => ({ event, dates: getEventDateRange(event) }));

  return new Map(
    listDates(range).map((date) => [
      date,
      entries.filter(({ dates }) => includesDate(dates, date)).map(({ event }) => event),
    ]),
  );
}

/** The first date is always a group of its own, so that the list starts with its heading. */
export function buildAgendaGroups(eventsByDate: EventsByDate): AgendaGroup[] {
  const groups: AgendaGroup[] = [];
  for (const [date, events] of eventsByDate) {
    const end = shiftDate(date, 1);
    const previousGroup = groups.length > 1 ? groups.at(-1) : undefined;
    if (events.length === 0 && previousGroup?.events.length === 0) previousGroup.end = end;
    else groups.push({ start: date, end, events });
  }
  return groups;
}

/** Of the events that the server has flagged with `hasConflict`, those that overlap `event`. */
export function listConflictingEvents(
  event: EventResponse,
  events: EventResponse[],
): EventResponse[] {
  if (!event.hasConflict) return [];
  return events.filter(
    (other) =>
      other.hasConflict &&
      other.id !== event.id &&
      other.allDay === event.allDay &&
      areIntervalsOverlapping(event, other),
  );
}
