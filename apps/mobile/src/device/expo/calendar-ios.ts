import { addDays } from "date-fns/addDays";
import { subSeconds } from "date-fns/subSeconds";
import type { ExpoCalendar, ExpoCalendarEvent, Frequency, RecurrenceRule } from "expo-calendar";

import type { DeviceRecurrence, Span } from "../calendar-types";
import { buildCommonDetails, getIsoWeekday, type CalendarPlatform } from "./calendar-platform";

const EVENT_URL_PREFIX = "daycatch://event/";

function convertToLocalMidnight(utcMidnight: string): Date {
  const date = new Date(utcMidnight);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

function convertToUtcMidnight(date: Date): string {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString();
}

/** EventKit holds an all-day event from local midnight to 23:59:59 on its last day. */
function buildDates({ start, end }: Span, allDay: boolean): { startDate: Date; endDate: Date } {
  if (!allDay) return { startDate: new Date(start), endDate: new Date(end) };
  return {
    startDate: convertToLocalMidnight(start),
    endDate: subSeconds(convertToLocalMidnight(end), 1),
  };
}

function readAllDaySpan(event: ExpoCalendarEvent): Span {
  const startDate = new Date(event.startDate);
  const lastSecond = Math.max(startDate.getTime(), subSeconds(event.endDate, 1).getTime());
  return {
    start: convertToUtcMidnight(startDate),
    end: convertToUtcMidnight(addDays(lastSecond, 1)),
  };
}

function buildRecurrenceRule(recurrence: DeviceRecurrence, allDay: boolean): RecurrenceRule {
  const { frequency, interval, weekOrdinal, lastStart, occurrences } = recurrence;
  const rule: RecurrenceRule = { frequency: frequency as Frequency, interval };

  // The native module counts weekdays from Monday = 1, although its TypeScript enum has Sunday = 1.
  const weekdays = [...new Set(occurrences.map(getIsoWeekday))].sort();
  if (weekOrdinal !== null || (frequency === "weekly" && weekdays.length > 1)) {
    const weekNumber = weekOrdinal ?? 0;
    rule.daysOfTheWeek = weekdays.map((dayOfTheWeek) => ({ dayOfTheWeek, weekNumber }));
  }
  if (weekOrdinal !== null && frequency === "yearly") {
    const months = occurrences.map(({ date }) => new Date(date).getUTCMonth() + 1);
    rule.monthsOfTheYear = [...new Set(months)];
  }
  if (lastStart !== null) {
    rule.endDate = allDay
      ? subSeconds(addDays(convertToLocalMidnight(lastStart), 1), 1)
      : new Date(lastStart);
  }
  return rule;
}

/**
 * `ExpoCalendarEvent.get` expects another identifier than `event.id`, and `getOccurrenceSync`
 * matches any event that starts at `instanceStartDate`, so occurrences are found by listing them.
 */
async function findOccurrence(
  calendar: ExpoCalendar,
  eventId: string,
  { startDate, endDate }: { startDate: Date; endDate: Date },
): Promise<ExpoCalendarEvent | undefined> {
  const events = await calendar.listEvents(addDays(startDate, -1), addDays(endDate, 1));
  return events.find(
    (event) => event.id === eventId && new Date(event.startDate).getTime() === startDate.getTime(),
  );
}

export const iosCalendarPlatform: CalendarPlatform = {
  readAllDaySpan,

  readIdempotencyKey: ({ url }) =>
    url?.startsWith(EVENT_URL_PREFIX) ? url.slice(EVENT_URL_PREFIX.length) : null,

  readOriginalStart: ({ isDetached, originalStartDate, allDay }) => {
    if (!isDetached || !originalStartDate) return null;
    const originalStart = new Date(originalStartDate);
    return allDay ? convertToUtcMidnight(originalStart) : originalStart.toISOString();
  },

  createEvent: async (calendar, input) => {
    const { allDay, recurrence } = input;
    const { id } = await calendar.createEvent({
      ...buildCommonDetails(input),
      ...buildDates(input, allDay),
      // An all-day event has no time zone, so that it keeps its date when the phone travels.
      timeZone: allDay ? undefined : input.timeZone,
      url: EVENT_URL_PREFIX + input.idempotencyKey,
      recurrenceRule: recurrence ? buildRecurrenceRule(recurrence, allDay) : undefined,
    });
    for (const span of recurrence?.occurrences.filter(({ isExcluded }) => isExcluded) ?? []) {
      const occurrence = await findOccurrence(calendar, id, buildDates(span, allDay));
      if (!occurrence) throw new Error(`eventId=${id} has no occurrence at start=${span.start}`);
      await occurrence.delete();
    }
    return [id];
  },

  deleteEvent: async (calendar, event) => {
    const occurrence = await findOccurrence(calendar, event.id, buildDates(event, event.allDay));
    // An edited occurrence is already gone if its series was deleted first.
    await occurrence?.getOccurrenceSync({ futureEvents: true }).delete();
  },
};
