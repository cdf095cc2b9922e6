import { colors } from "~/theme/tokens";
import type { EventsByDate } from "~/utils/agenda";
import { parseApiDate } from "~/utils/event-times";
import { formatCount } from "~/utils/text";
import { useCalendars } from "./useCalendars";
import { useDateFormatter } from "./useDateFormatter";

const MAX_DOT_COUNT = 3;

export interface DayGridProps {
  today: string;
  selectedDate: string;
  eventsByDate: EventsByDate;
  onSelect: (date: string) => void;
}

export type DayGrid = ReturnType<typeof useDayGrid>;

/** What the cells of the day strip or of the month picker share. */
export function useDayGrid(props: DayGridProps) {
  const { getCalendar } = useCalendars();
  const { formatLongDate } = useDateFormatter();

  function summarizeDate(date: string) {
    const day = parseApiDate(date);
    const events = props.eventsByDate.get(date) ?? [];
    const hasConflict = events.some((event) => event.hasConflict);
    const calendarColors = events.map(
      ({ calendarId }) => getCalendar(calendarId)?.color ?? colors.text.tertiary,
    );
    const labelParts = [
      formatLongDate(day),
      date === props.today && "today",
      events.length > 0 && formatCount(events.length, "event"),
      hasConflict && "has a conflict",
    ];
    return {
      day,
      hasConflict,
      dotColors: [...new Set(calendarColors)].slice(0, MAX_DOT_COUNT),
      label: labelParts.filter(Boolean).join(", "),
    };
  }

  return { ...props, summarizeDate };
}
