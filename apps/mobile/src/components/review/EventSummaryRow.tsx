import { isSameDay } from "date-fns/isSameDay";

import type { RecurrenceRule } from "~/api/generated";
import { DateTile } from "~/components/ui/DateTile";
import { ListRow, type ListRowProps } from "~/components/ui/ListRow";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { getLastDay, parseApiDate, type EventTimes } from "~/utils/event-times";
import { formatFrequency } from "~/utils/recurrence";

interface EventSummaryRowProps extends Pick<ListRowProps, "trailing" | "action"> {
  event: EventTimes & { title: string; recurrence?: RecurrenceRule | null };
  /** Replaces the time below the title. */
  note?: string;
}

export function EventSummaryRow({ event, note, ...rowProps }: EventSummaryRowProps) {
  const { formatWeekday, formatEventTime, formatEventDateTime } = useDateFormatter();
  const start = parseApiDate(event.start);
  const details = isSameDay(start, getLastDay(event))
    ? [formatWeekday(start), formatEventTime(event)]
    : [formatEventDateTime(event)];
  if (event.recurrence) details.push(formatFrequency(event.recurrence));

  return (
    <ListRow
      title={event.title}
      subtitle={note ?? details.join(" · ")}
      leading={<DateTile date={start} caption="month" />}
      {...rowProps}
    />
  );
}
