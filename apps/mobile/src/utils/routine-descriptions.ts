import type { RoutineFieldsOutput, RoutineResponse } from "~/api/generated";
import type { DateFormatter } from "./date-formatter";
import { formatDuration } from "./durations";
import { parseClockTime } from "./event-times";
import { formatCount } from "./text";
import { isMondayToFriday } from "./weekdays";

/** One weekly event of a routine. */
export type RoutineEvent = RoutineFieldsOutput;

/** `Tuesday`, `Tue, Thu`, `Weekdays` or `Every day`. In `days`, Sunday is 0. */
export function formatRoutineDays(days: number[], formatter: DateFormatter): string {
  const sortedDays = [...new Set(days)].sort((first, second) => (first || 7) - (second || 7));
  if (sortedDays.length === 7) return "Every day";
  if (isMondayToFriday(sortedDays)) return "Weekdays";
  const width = sortedDays.length === 1 ? "long" : "short";
  return sortedDays.map((day) => formatter.formatWeekday(day, width)).join(", ");
}

export function formatStartTime({ startTime }: RoutineEvent, formatter: DateFormatter): string {
  return startTime === null ? "All day" : formatter.formatTime(parseClockTime(startTime));
}

/** `3:15 PM · 20 min` or `All day` */
export function formatRoutineTime(event: RoutineEvent, formatter: DateFormatter): string {
  const startTime = formatStartTime(event, formatter);
  return event.startTime === null
    ? startTime
    : `${startTime} · ${formatDuration(event.durationMin)}`;
}

/** `Tuesday · 5:00 PM · 1 hour` or `3 events · Tue, Thu, Sat` */
export function describeRoutine({ fields }: RoutineResponse, formatter: DateFormatter): string {
  const [firstEvent] = fields;
  const dayIndexes = fields.flatMap((event) => event.days);
  const days = formatRoutineDays(dayIndexes, formatter);
  if (!firstEvent || fields.length > 1) return `${formatCount(fields.length, "event")} · ${days}`;
  return `${days} · ${formatRoutineTime(firstEvent, formatter)}`;
}
