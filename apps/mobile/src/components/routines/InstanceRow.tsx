import { View } from "react-native";

import { AppText } from "~/components/ui/AppText";
import { CalendarDot } from "~/components/ui/CalendarDot";
import { ConflictBadge } from "~/components/upcoming/ConflictBadge";
import { useCalendars } from "~/hooks/useCalendars";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useIsNarrow } from "~/hooks/useIsNarrow";
import { useMe } from "~/hooks/useMe";
import { colors } from "~/theme/tokens";
import type { PreviewInstance } from "~/utils/routine-preview";
import { formatList } from "~/utils/text";

interface InstanceRowProps {
  instance: PreviewInstance;
  /** Tells the events of a routine apart. */
  title: string | undefined;
}

export function InstanceRow({ instance: { span, conflicts }, title }: InstanceRowProps) {
  const { formatEventDates, formatEventTime } = useDateFormatter();
  const calendar = useCalendars().getCalendar(useMe().data?.defaultCalendarId);
  const isNarrow = useIsNarrow();
  const hasConflict = conflicts.length > 0;

  return (
    <View accessible className="min-h-target justify-center px-4 py-2.5">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <CalendarDot color={calendar?.color ?? colors.text.tertiary} />
        <AppText variant="label" className="grow">
          {formatEventDates(span)}
        </AppText>
        {hasConflict && !isNarrow && <ConflictBadge />}
        <AppText variant="label" weight="regular" tone="secondary" tabular>
          {formatEventTime(span)}
        </AppText>
      </View>
      <View className="pl-[22px]">
        {title !== undefined && (
          <AppText variant="detail" tone="secondary" numberOfLines={1}>
            {title}
          </AppText>
        )}
        {hasConflict && (
          <AppText variant="detail" tone="warning" numberOfLines={2}>
            Overlaps {formatList(conflicts.map((conflict) => conflict.title))}
          </AppText>
        )}
      </View>
    </View>
  );
}
