import {
  EventAccessLevel,
  ExpoCalendarEvent,
  type Frequency,
  type RecurrenceRule,
} from "expo-calendar";

import type { DeviceRecurrence, Occurrence, Span } from "../calendar-types";
import {
  buildCommonDetails,
  getIsoWeekday,
  readSpan,
  type CalendarPlatform,
} from "./calendar-platform";

/** One row in Android's calendar: a single event, or a series that starts at this span. */
interface SeriesPart extends Span {
  recurrenceRule?: RecurrenceRule;
}

function groupByWeekday(occurrences: Occurrence[]): Occurrence[][] {
  const weekdays = [...new Set(occurrences.map(getIsoWeekday))];
  return weekdays.map((weekday) =>
    occurrences.filter((occurrence) => getIsoWeekday(occurrence) === weekday),
  );
}

/** Ends the series before each excluded occurrence, and starts another one after it. */
function splitAtExclusions(occurrences: Occurrence[], recurrence: DeviceRecurrence): SeriesPart[] {
  const parts: SeriesPart[] = [];
  let run: Occurrence[] = [];

  function addPart(lastStart: string | null | undefined) {
    const [first] = run;
    run = [];
    if (!first) return;
    const recurrenceRule = {
      frequency: recurrence.frequency as Frequency,
      interval: recurrence.interval,
      endDate: lastStart ? new Date(lastStart) : undefined,
    };
    parts.push({ start: first.start, end: first.end, recurrenceRule });
  }

  for (const occurrence of occurrences) {
    if (occurrence.isExcluded) addPart(run.at(-1)?.start);
    else run.push(occurrence);
  }
  addPart(recurrence.lastStart);
  return parts;
}

/**
 * On Android, expo-calendar writes only FREQ, INTERVAL and UNTIL. It also writes a finite series
 * without the DURATION that the calendar provider needs to cancel one occurrence.
 */
function splitSeries(recurrence: DeviceRecurrence): SeriesPart[] {
  const { frequency, weekOrdinal, occurrences } = recurrence;
  if (weekOrdinal !== null) return occurrences.filter(({ isExcluded }) => !isExcluded);
  const groups = frequency === "weekly" ? groupByWeekday(occurrences) : [occurrences];
  return groups.flatMap((group) => splitAtExclusions(group, recurrence));
}

export const androidCalendarPlatform: CalendarPlatform = {
  // Android holds an all-day event as UTC midnights with an exclusive end, as Span does.
  readAllDaySpan: readSpan,

  readIdempotencyKey: () => null,

  readOriginalStart: () => null,

  createEvent: async (calendar, input) => {
    const parts: SeriesPart[] = input.recurrence ? splitSeries(input.recurrence) : [input];
    const timeZone = input.allDay ? "UTC" : input.timeZone;
    const eventIds: string[] = [];
    for (const { start, end, recurrenceRule } of parts) {
      const event = await calendar.createEvent({
        ...buildCommonDetails(input),
        startDate: new Date(start),
        endDate: new Date(end),
        timeZone,
        endTimeZone: timeZone,
        accessLevel: input.isPrivate ? EventAccessLevel.PRIVATE : EventAccessLevel.DEFAULT,
        recurrenceRule,
      });
      eventIds.push(event.id);
    }
    return eventIds;
  },

  deleteEvent: async (_calendar, { id }) => {
    const event = await ExpoCalendarEvent.get(id);
    await event.delete();
  },
};
