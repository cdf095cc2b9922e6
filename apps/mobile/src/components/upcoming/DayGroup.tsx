import { memo } from "react";
import { View } from "react-native";

import type { EventResponse } from "~/api/generated";
import { AppText } from "~/components/ui/AppText";
import { ListGroup } from "~/components/ui/ListGroup";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import type { AgendaGroup } from "~/utils/agenda";
import { getRelativeDayName } from "~/utils/date-formatter";
import { countDays, shiftDate } from "~/utils/date-ranges";
import { formatApiDate, parseApiDate } from "~/utils/event-times";
import { EventRow } from "./EventRow";

interface DayGroupProps {
  group: AgendaGroup;
  now: Date;
  onOpenEvent: (event: EventResponse) => void;
}

export const DayGroup = memo(function DayGroup({ group, now, onOpenEvent }: DayGroupProps) {
  const { formatDate, formatDayMonth, formatLongDate, formatWeekday } = useDateFormatter();
  const day = parseApiDate(group.start);
  const relativeName = getRelativeDayName(day, now);

  return (
    <View role="group" aria-label={formatLongDate(day)} className="gap-2 py-2">
      <View accessible role="heading" className="flex-row flex-wrap items-baseline gap-x-2 px-1">
        <AppText
          variant="subheading"
          tone={group.start === formatApiDate(now) ? "brand" : "primary"}
        >
          {relativeName ?? formatWeekday(day, "long")}
        </AppText>
        <AppText variant="label" weight="regular" tone="tertiary">
          {relativeName ? formatDate(day) : formatDayMonth(day)}
        </AppText>
      </View>
      <ListGroup>
        {group.events.map((event) => (
          <EventRow
            key={event.id}
            event={event}
            date={group.start}
            now={now}
            onPress={() => onOpenEvent(event)}
          />
        ))}
        {group.events.length === 0 && (
          <AppText variant="subtitle" tone="secondary" className="p-4">
            Nothing planned
          </AppText>
        )}
      </ListGroup>
    </View>
  );
});

export function EmptyDays({ group }: { group: AgendaGroup }) {
  const { formatDate, formatDayMonth } = useDateFormatter();
  const firstDay = parseApiDate(group.start);
  const lastDay = parseApiDate(shiftDate(group.end, -1));

  return (
    <View className="flex-row items-center gap-3 px-1 py-2">
      <View className="h-px flex-1 bg-subtle" />
      <AppText variant="detail" tone="tertiary" className="shrink text-center">
        {countDays(group) === 1
          ? `Nothing on ${formatDate(firstDay)}`
          : `Nothing from ${formatDayMonth(firstDay)} to ${formatDayMonth(lastDay)}`}
      </AppText>
      <View className="h-px flex-1 bg-subtle" />
    </View>
  );
}
