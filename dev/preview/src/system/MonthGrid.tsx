import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Calendar } from "react-native-calendars";

import { colors, fontFamilies, sizes } from "~/theme/tokens";

const THEME = {
  calendarBackground: colors.background.panel,
  monthTextColor: colors.text.primary,
  dayTextColor: colors.text.primary,
  todayTextColor: colors.brand.solid,
  textSectionTitleColor: colors.text.tertiary,
  textDisabledColor: colors.border.input,
  selectedDayBackgroundColor: colors.brand.solid,
  selectedDayTextColor: colors.text.inverse,
  textMonthFontFamily: fontFamilies.semibold,
  textDayHeaderFontFamily: fontFamilies.medium,
  textDayFontFamily: fontFamilies.medium,
};

/** Dates are `YYYY-MM-DD`. `date` is empty while a typed value is incomplete. */
interface MonthGridProps {
  date: string;
  minDate?: string;
  onChange: (date: string) => void;
}

function renderArrow(direction: "left" | "right") {
  const Arrow = direction === "left" ? ChevronLeft : ChevronRight;
  return <Arrow size={sizes.icon} color={colors.brand.solid} />;
}

export function MonthGrid({ date, minDate, onChange }: MonthGridProps) {
  return (
    <Calendar
      initialDate={date}
      minDate={minDate}
      showSixWeeks
      markedDates={{ [date]: { selected: true } }}
      theme={THEME}
      renderArrow={renderArrow}
      onDayPress={(day) => onChange(day.dateString)}
    />
  );
}
