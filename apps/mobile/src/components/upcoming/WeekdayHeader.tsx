import { View } from "react-native";

import { AppText } from "~/components/ui/AppText";
import { useDateFormatter } from "~/hooks/useDateFormatter";

/** Names seven columns, starting at `firstDayIndex`, where Sunday is 0. */
export function WeekdayHeader({ firstDayIndex }: { firstDayIndex: number }) {
  const { formatWeekday } = useDateFormatter();
  return (
    <View aria-hidden className="flex-row pb-1.5">
      {Array.from({ length: 7 }, (_, offset) => (
        <AppText
          key={offset}
          variant="micro"
          tone="tertiary"
          numberOfLines={1}
          className="flex-1 text-center"
        >
          {formatWeekday(firstDayIndex + offset)}
        </AppText>
      ))}
    </View>
  );
}
