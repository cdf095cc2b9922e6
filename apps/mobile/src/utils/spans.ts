import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isEqual } from "date-fns/isEqual";
import { set } from "date-fns/set";

import { formatApiDate, getLastDay, parseApiDate, type EventTimes } from "./event-times";

const DEFAULT_START_HOUR = 9;

export function createTimedSpan(start: Date, end = addHours(start, 1)): EventTimes {
  return { start: start.toISOString(), end: end.toISOString(), allDay: false };
}

function createAllDaySpan(firstDay: Date, lastDay: Date): EventTimes {
  return { start: formatApiDate(firstDay), end: formatApiDate(addDays(lastDay, 1)), allDay: true };
}

/** Drops the other fields of an event or a draft. */
export function getSpan({ start, end, allDay }: EventTimes): EventTimes {
  return { start, end, allDay };
}

/** Compares instants, since one instant has many ISO forms. */
export function isSameSpan(first: EventTimes, second: EventTimes): boolean {
  return (
    first.allDay === second.allDay &&
    isEqual(parseApiDate(first.start), parseApiDate(second.start)) &&
    isEqual(parseApiDate(first.end), parseApiDate(second.end))
  );
}

/** Keeps the duration of `span`. */
export function moveSpan(span: EventTimes, newStart: Date): EventTimes {
  const start = parseApiDate(span.start);
  if (span.allDay) {
    const extraDayCount = differenceInCalendarDays(getLastDay(span), start);
    return createAllDaySpan(newStart, addDays(newStart, extraDayCount));
  }
  const durationMinutes = differenceInMinutes(parseApiDate(span.end), start);
  return createTimedSpan(newStart, addMinutes(newStart, durationMinutes));
}

/** For an all-day `span`, `newEnd` is its last day. */
export function setSpanEnd(span: EventTimes, newEnd: Date): EventTimes {
  const start = parseApiDate(span.start);
  return span.allDay ? createAllDaySpan(start, newEnd) : createTimedSpan(start, newEnd);
}

export function convertToAllDay(span: EventTimes): EventTimes {
  return createAllDaySpan(parseApiDate(span.start), getLastDay(span));
}

/** Puts the clock time and duration of `template`, if it has any, on the first day of `span`. */
export function convertToTimed(span: EventTimes, template: EventTimes): EventTimes {
  const day = parseApiDate(span.start);
  if (template.allDay) return createTimedSpan(set(day, { hours: DEFAULT_START_HOUR }));
  const time = parseApiDate(template.start);
  return moveSpan(template, set(day, { hours: time.getHours(), minutes: time.getMinutes() }));
}

export function isValidSpan({ start, end }: EventTimes): boolean {
  return parseApiDate(end) > parseApiDate(start);
}
