import { formatISO } from "date-fns/formatISO";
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
  return formatISO(date, { representation: "date" });
}

/** Returns an instant on the last day that the event covers, since `end` is exclusive. */
export function getLastDay({ start, end }: EventTimes): Date {
  return new Date(Math.max(parseApiDate(start).getTime(), parseApiDate(end).getTime() - 1));
}
