import { differenceInMinutes } from "date-fns/differenceInMinutes";

import { getEventDateRange } from "./agenda";
import {
  getRelativeDayName,
  splitDayPeriod,
  type DateFormatter,
  type TimeParts,
} from "./date-formatter";
import { countDays } from "./date-ranges";
import { formatDuration } from "./durations";
import { formatApiDate, getLastDay, parseApiDate, type EventTimes } from "./event-times";

const COUNTDOWN_LIMIT_MINUTES = 60;

/** Returns the two lines of the time column for the part of `event` that falls on `date`. */
export function getTimeLabels(
  event: EventTimes,
  date: string,
  formatter: DateFormatter,
): [TimeParts, TimeParts | undefined] {
  const formatTime = (time: string) => splitDayPeriod(formatter.formatTime(parseApiDate(time)));
  const createLabel = (text: string) => ({ clock: text, period: "" });
  const dates = getEventDateRange(event);
  const dayCount = countDays(dates);
  const dayNumber = countDays({ start: dates.start, end: date }) + 1;

  if (!event.allDay && dayCount === 1) return [formatTime(event.start), formatTime(event.end)];
  if (!event.allDay && dayNumber === 1) {
    const lastDay = formatter.formatDayMonth(getLastDay(event));
    return [formatTime(event.start), createLabel(`to ${lastDay}`)];
  }
  if (!event.allDay && dayNumber === dayCount) return [createLabel("Until"), formatTime(event.end)];
  return [
    createLabel("All day"),
    dayCount > 1 ? createLabel(`${dayNumber} of ${dayCount}`) : undefined,
  ];
}

export function hasEventEnded(event: EventTimes, now: Date): boolean {
  return parseApiDate(event.end) <= now;
}

/** If `date` is today: `in 19 min` in the hour before a timed event, then `now` until it ends. */
export function formatCountdown(event: EventTimes, date: string, now: Date): string | undefined {
  if (date !== formatApiDate(now) || event.allDay || hasEventEnded(event, now)) return undefined;
  const minutes = differenceInMinutes(parseApiDate(event.start), now, { roundingMethod: "ceil" });
  if (minutes <= 0) return "now";
  return minutes < COUNTDOWN_LIMIT_MINUTES ? `in ${minutes} min` : undefined;
}

/** `Today, Mon 11 Jan · 45 min` or `Fri 15 Jan – Sun 17 Jan` */
export function describeEventDays(event: EventTimes, formatter: DateFormatter): string {
  const dates = formatter.formatEventDates(event);
  if (countDays(getEventDateRange(event)) > 1) return dates;

  const start = parseApiDate(event.start);
  const relativeName = getRelativeDayName(start);
  const day = relativeName ? `${relativeName}, ${dates}` : dates;
  if (event.allDay) return day;
  return `${day} · ${formatDuration(differenceInMinutes(parseApiDate(event.end), start))}`;
}
