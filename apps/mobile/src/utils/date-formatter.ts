import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";
import { setDay } from "date-fns/setDay";

import type { LocaleSettings } from "~/device/device-services";
import { getLastDay, parseApiDate, type EventTimes } from "./event-times";

const RELATIVE_DAY_NAMES = new Map([
  [-1, "Yesterday"],
  [0, "Today"],
  [1, "Tomorrow"],
]);
const TRAILING_DAY_PERIOD = / (\D+)$/;

export interface TimeParts {
  clock: string;
  /** Such as `PM`. Empty on a 24-hour clock, and in locales that put it before the digits. */
  period: string;
}

/** Splits a formatted time or time range. Hermes' `formatToParts` differs between platforms. */
export function splitDayPeriod(text: string): TimeParts {
  return {
    clock: text.replace(TRAILING_DAY_PERIOD, ""),
    period: TRAILING_DAY_PERIOD.exec(text)?.[1] ?? "",
  };
}

export function getRelativeDayName(date: Date, now = new Date()): string | undefined {
  return RELATIVE_DAY_NAMES.get(differenceInCalendarDays(date, now));
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;

/** Every function formats in the device's time zone. The examples are for `en-GB`, 12-hour. */
export function createDateFormatter({ locale, uses24HourClock }: Omit<LocaleSettings, "timeZone">) {
  function createFormat(options: Intl.DateTimeFormatOptions): (date: Date) => string {
    const format = new Intl.DateTimeFormat(locale, options);
    // ICU puts U+202F before the day period in some versions and U+0020 in others.
    return (date) => format.format(date).replace(/\s/g, " ");
  }

  function createDateFormat(options: Intl.DateTimeFormatOptions): (date: Date) => string {
    const formatWithoutYear = createFormat(options);
    const formatWithYear = createFormat({ ...options, year: "numeric" });
    return (date) => (isSameYear(date, new Date()) ? formatWithoutYear : formatWithYear)(date);
  }

  const formatTime = createFormat(
    uses24HourClock
      ? { hour: "2-digit", minute: "2-digit", hourCycle: "h23" }
      : { hour: "numeric", minute: "2-digit", hourCycle: "h12" },
  );
  const formatDate = createDateFormat({ weekday: "short", day: "numeric", month: "short" });
  const weekdayFormats = {
    narrow: createFormat({ weekday: "narrow" }),
    short: createFormat({ weekday: "short" }),
    long: createFormat({ weekday: "long" }),
  };
  type WeekdayWidth = keyof typeof weekdayFormats;

  function formatTimeRange(start: Date, end: Date): string {
    const startParts = splitDayPeriod(formatTime(start));
    const endText = formatTime(end);
    const isSamePeriod =
      isSameDay(start, end) && startParts.period === splitDayPeriod(endText).period;
    return `${isSamePeriod ? startParts.clock : formatTime(start)} – ${endText}`;
  }

  function formatEventTime({ start, end, allDay }: EventTimes): string {
    return allDay ? "All day" : formatTimeRange(parseApiDate(start), parseApiDate(end));
  }

  function formatEventDates(event: EventTimes): string {
    const start = parseApiDate(event.start);
    const lastDay = getLastDay(event);
    if (isSameDay(start, lastDay)) return formatDate(start);
    return `${formatDate(start)} – ${formatDate(lastDay)}`;
  }

  function formatEventDateTime(event: EventTimes): string {
    if (event.allDay) return `${formatEventDates(event)}, all day`;
    const start = parseApiDate(event.start);
    const end = parseApiDate(event.end);
    if (isSameDay(start, getLastDay(event))) {
      return `${formatDate(start)}, ${formatTimeRange(start, end)}`;
    }
    return `${formatDate(start)}, ${formatTime(start)} – ${formatDate(end)}, ${formatTime(end)}`;
  }

  return {
    /** `2:30 pm` */
    formatTime,
    /** `2:30 – 3:15 pm` */
    formatTimeRange,
    /** `Fri 15 Jan`. Like the next two, it adds the year to a date in another year. */
    formatDate,
    /** `Friday 15 January` */
    formatLongDate: createDateFormat({ weekday: "long", day: "numeric", month: "long" }),
    /** `15 Jan` */
    formatDayMonth: createDateFormat({ day: "numeric", month: "short" }),
    /** `Jan` */
    formatMonth: createFormat({ month: "short" }),
    /** `January 2027` */
    formatMonthYear: createFormat({ month: "long", year: "numeric" }),
    /** `Yesterday`, `Today`, `Tomorrow` or `Fri 15 Jan` */
    formatRelativeDate: (date: Date, now?: Date) =>
      getRelativeDayName(date, now) ?? formatDate(date),
    /** Takes a date or a day index, where Sunday is 0. */
    formatWeekday: (day: Date | number, width: WeekdayWidth = "short") =>
      weekdayFormats[width](typeof day === "number" ? setDay(new Date(), day) : day),
    /** `2:30 – 3:15 pm` or `All day` */
    formatEventTime,
    /** `Fri 15 Jan` or `Fri 15 Jan – Sun 17 Jan` */
    formatEventDates,
    /** `Fri 15 Jan, 2:30 – 3:15 pm` */
    formatEventDateTime,
  };
}
