import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { formatApiDate, parseApiDate } from "./event-times";

/** `YYYY-MM-DD` dates in the device's time zone, which sort as strings. `end` is exclusive. */
export interface DateRange {
  start: string;
  end: string;
}

export function shiftDate(date: string, dayCount: number): string {
  return formatApiDate(addDays(parseApiDate(date), dayCount));
}

export function createDateRange(start: string, dayCount: number): DateRange {
  return { start, end: shiftDate(start, dayCount) };
}

export function countDays({ start, end }: DateRange): number {
  return differenceInCalendarDays(parseApiDate(end), parseApiDate(start));
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => shiftDate(range.start, index));
}

export function includesDate({ start, end }: DateRange, date: string): boolean {
  return start <= date && date < end;
}
