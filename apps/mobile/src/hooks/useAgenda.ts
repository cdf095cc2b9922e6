import { useMemo, useState } from "react";

import { buildAgendaGroups, groupEventsByDate, PAGE_DAY_COUNT } from "~/utils/agenda";
import { createDateRange } from "~/utils/date-ranges";
import { useEventList } from "./useEventList";

/** The longest range that `GET /events` accepts. */
const MAX_DAY_COUNT = 366;

export type Agenda = ReturnType<typeof useAgenda>;

/** The days that Upcoming lists. They start at `today` or at a later date that the user chose. */
export function useAgenda(today: string) {
  const [request, setRequest] = useState<{ start?: string; dayCount: number }>({
    dayCount: PAGE_DAY_COUNT,
  });
  const start = request.start && request.start > today ? request.start : today;
  const range = createDateRange(start, request.dayCount);
  const startsToday = start === today;
  const { list, query, refresh } = useEventList(range, { isPersisted: startsToday });

  const events = list?.events;
  const listEnd = list?.range.end ?? start;
  const loadedEnd = listEnd < range.end ? listEnd : range.end;
  const eventsByDate = useMemo(
    () => groupEventsByDate(events ?? [], { start, end: loadedEnd }),
    [events, start, loadedEnd],
  );

  const isReadingCalendars = list?.isLoading ?? false;
  const groups = useMemo(() => {
    const allGroups = buildAgendaGroups(eventsByDate);
    if (allGroups.every((group) => group.events.length === 0)) return [];
    // The days after the last event may only look empty because they have not been read yet.
    const hasUnreadDays = isReadingCalendars && allGroups.at(-1)?.events.length === 0;
    return hasUnreadDays ? allGroups.slice(0, -1) : allGroups;
  }, [eventsByDate, isReadingCalendars]);

  const isComplete = loadedEnd === range.end && !isReadingCalendars;
  const extendedDayCount = request.dayCount + PAGE_DAY_COUNT;

  return {
    range,
    startsToday,
    list,
    query,
    refresh,
    eventsByDate,
    /** Empty when `range` has no events. */
    groups,
    isComplete,
    isLoading: !isComplete && !query.isPaused && !query.isError,
    canExtendRange: extendedDayCount <= MAX_DAY_COUNT,
    extendRange: () => setRequest({ ...request, dayCount: extendedDayCount }),
    setStartDate: (date: string) => setRequest({ start: date, dayCount: PAGE_DAY_COUNT }),
  };
}
