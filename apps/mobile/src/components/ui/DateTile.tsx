import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { View } from "react-native";

import { useDateFormatter } from "~/hooks/useDateFormatter";
import { AppText } from "./AppText";

const WEEKDAY_CAPTION_DAY_COUNT = 14;

type Caption = "weekday" | "month";

function getDefaultCaption(date: Date): Caption {
  const dayOffset = differenceInCalendarDays(date, new Date());
  return dayOffset >= 0 && dayOffset < WEEKDAY_CAPTION_DAY_COUNT ? "weekday" : "month";
}

interface DateTileProps {
  date: Date;
  /** Defaults to the weekday within the next 14 days, where the month is evident. */
  caption?: Caption;
}

export function DateTile({ date, caption = getDefaultCaption(date) }: DateTileProps) {
  const { formatLongDate, formatMonth, formatWeekday } = useDateFormatter();
  return (
    <View
      accessible
      role="img"
      aria-label={formatLongDate(date)}
      className="min-w-tile items-center rounded-tile bg-control px-1 pb-0.5 pt-1"
    >
      <AppText variant="micro" tone="secondary">
        {caption === "weekday" ? formatWeekday(date) : formatMonth(date)}
      </AppText>
      <AppText variant="subheading" tabular maxFontSizeMultiplier={1.3}>
        {date.getDate()}
      </AppText>
    </View>
  );
}
