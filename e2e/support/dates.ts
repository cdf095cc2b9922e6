// The server runs on the real clock, so tests derive their dates from today.

import type { Day } from "date-fns";
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { nextDay } from "date-fns/nextDay";
import { parseISO } from "date-fns/parseISO";

export const TIME_ZONE = "America/New_York";
export const LOCALE = "en-US";

const ISO_DATE_FORMAT = "yyyy-MM-dd";
const WEEKDAY_INDEXES = {
  Sunday: 0,
  Monday: 1,
  Tuesday: 2,
  Wednesday: 3,
  Thursday: 4,
  Friday: 5,
  Saturday: 6,
} satisfies Record<string, Day>;

/** Returns the ISO date in `TIME_ZONE` at `timestamp`. */
export function getDateAt(timestamp: number): string {
  // The en-CA locale writes dates in ISO order.
  return new Date(timestamp).toLocaleDateString("en-CA", { timeZone: TIME_ZONE });
}

/** Returns the ISO date that lies `dayOffset` days after today in `TIME_ZONE`. */
export function getDate(dayOffset = 0): string {
  return format(addDays(parseISO(getDateAt(Date.now())), dayOffset), ISO_DATE_FORMAT);
}

/** Returns the ISO date of the first `weekday` after today, plus `weekOffset` weeks. */
export function getNextWeekday(weekday: keyof typeof WEEKDAY_INDEXES, weekOffset = 0): string {
  const date = nextDay(parseISO(getDate(7 * weekOffset)), WEEKDAY_INDEXES[weekday]);
  return format(date, ISO_DATE_FORMAT);
}

/** Formats an ISO date with a date-fns pattern, by default as in "January 15". */
export function formatDate(isoDate: string, pattern = "MMMM d"): string {
  return format(parseISO(isoDate), pattern);
}

/** `Saturday, May 15, 2027 at 10:00` */
export function formatWallTime(instant: string): string {
  return new Date(instant).toLocaleString(LOCALE, {
    timeZone: TIME_ZONE,
    dateStyle: "full",
    timeStyle: "short",
    hourCycle: "h23",
  });
}
