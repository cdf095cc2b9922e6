import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** The API's form: ISO instants, or `YYYY-MM-DD` dates with an exclusive `end` when `allDay`. */
export interface EventTimes {
  start: string;
  end: string;
  allDay: boolean;
}

/** Reads a plain date as midnight in the device's time zone; `new Date` would read it as UTC. */
export function parseApiDate(value: string): Date {
  return parseISO(value);
}

/** Returns `YYYY-MM-DD` in the device's time zone. */
export function formatApiDate(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd");
}

/** Returns an instant on the last day that the event covers, since `end` is exclusive. */
export function getLastDay({ start, end }: EventTimes): Date {
  return new Date(Math.max(parseApiDate(start).getTime(), parseApiDate(end).getTime() - 1));
}

/** Reads `HH:mm` on a fixed date, so that a daylight saving change today cannot shift it. */
export function parseClockTime(clockTime: string): Date {
  return parseISO(`2025-01-15T${clockTime}`);
}

/** Returns `HH:mm` in the device's time zone. */
export function formatClockTime(date: Date): string {
  return lightFormat(date, "HH:mm");
}
