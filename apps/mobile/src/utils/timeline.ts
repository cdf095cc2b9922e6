import { addMinutes } from "date-fns/addMinutes";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { startOfDay } from "date-fns/startOfDay";

import { parseApiDate, type EventTimes } from "./event-times";

const INTERVAL_COUNT = 5;
const INTERVAL_MINUTES_OPTIONS = [30, 60, 120, 180, 240, 360];
/** How far the axis follows another event beyond the edited one. */
const MAX_CONTEXT_MINUTES = 60;

/** Percentages of the axis. */
export interface TimelineRange {
  start: number;
  end: number;
}

interface TimelineAxis {
  ticks: Date[];
  /** Clips `span` to the axis. */
  getRange: (span: EventTimes) => TimelineRange;
}

/** Returns null when `ownSpan` is all-day, or too long for an axis of hours. */
export function createTimelineAxis(
  ownSpan: EventTimes,
  otherSpans: readonly EventTimes[],
): TimelineAxis | null {
  if (ownSpan.allDay) return null;
  const midnight = startOfDay(parseApiDate(ownSpan.start));
  const getMinute = (instant: string) => differenceInMinutes(parseApiDate(instant), midnight);

  const spans = [ownSpan, ...otherSpans];
  const firstMinute = Math.max(
    Math.min(...spans.map(({ start }) => getMinute(start))),
    getMinute(ownSpan.start) - MAX_CONTEXT_MINUTES,
  );
  const lastMinute = Math.min(
    Math.max(...spans.map(({ end }) => getMinute(end))),
    getMinute(ownSpan.end) + MAX_CONTEXT_MINUTES,
  );
  const countIntervals = (length: number) =>
    Math.ceil(lastMinute / length) - Math.floor(firstMinute / length);
  const interval = INTERVAL_MINUTES_OPTIONS.find(
    (length) => countIntervals(length) <= INTERVAL_COUNT,
  );
  if (interval === undefined) return null;

  const leadingIntervalCount = Math.ceil((INTERVAL_COUNT - countIntervals(interval)) / 2);
  const axisStartMinute = (Math.floor(firstMinute / interval) - leadingIntervalCount) * interval;
  const getPercentage = (instant: string) => {
    const percentage = (100 * (getMinute(instant) - axisStartMinute)) / (interval * INTERVAL_COUNT);
    return Math.min(100, Math.max(0, percentage));
  };

  return {
    ticks: Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) =>
      addMinutes(midnight, axisStartMinute + index * interval),
    ),
    getRange: ({ start, end }) => ({ start: getPercentage(start), end: getPercentage(end) }),
  };
}
