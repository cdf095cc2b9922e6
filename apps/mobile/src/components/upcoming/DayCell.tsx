import { clsx } from "clsx";
import { isWeekend } from "date-fns/isWeekend";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppPressable } from "~/components/ui/AppPressable";
import { AppText } from "~/components/ui/AppText";
import { CalendarDot } from "~/components/ui/CalendarDot";
import type { DayGrid } from "~/hooks/useDayGrid";
import { colors, type Tone } from "~/theme/tokens";

function getDayTone(day: Date, isToday: boolean, hasConflict: boolean): Tone {
  if (isToday) return "brand";
  if (hasConflict) return "warning";
  return isWeekend(day) ? "secondary" : "primary";
}

function ConflictMark() {
  const color = colors.warning.solid;
  return (
    <View className="absolute right-0.5 top-2">
      <Svg width={8} height={7} viewBox="0 0 8 7">
        <Path d="M4 1 7 6H1Z" fill={color} stroke={color} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}

export function DayCell({ date, grid }: { date: string; grid: DayGrid }) {
  const { day, label, dotColors, hasConflict } = grid.summarizeDate(date);
  const isToday = date === grid.today;
  const isPast = date < grid.today;
  const isSelected = date === grid.selectedDate;

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      disabled={isPast}
      haptic="selection"
      onPress={() => grid.onSelect(date)}
      className="w-full items-center"
    >
      <View
        className={clsx(
          "h-target w-full max-w-target items-center justify-center gap-0.5 overflow-hidden rounded-field",
          isSelected && (isToday ? "bg-brand-tint" : "bg-control"),
          isPast && "opacity-40",
        )}
      >
        <AppText
          variant="item"
          weight={isToday || isSelected ? "semibold" : "medium"}
          tone={getDayTone(day, isToday, hasConflict)}
          maxFontSizeMultiplier={1.3}
          tabular
        >
          {day.getDate()}
        </AppText>
        <View className="h-[5px] flex-row gap-[3px]">
          {dotColors.map((color) => (
            <CalendarDot key={color} color={color} size={5} />
          ))}
        </View>
        {hasConflict && <ConflictMark />}
      </View>
    </AppPressable>
  );
}
