import { clsx } from "clsx";
import { View } from "react-native";

import { useDateFormatter } from "~/hooks/useDateFormatter";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";

/** Day indexes in display order. Sunday is 0. */
export const WEEKDAY_ORDER = [1, 2, 3, 4, 5, 6, 0] as const;

interface WeekdaySelectorProps {
  /** Day indexes, where Sunday is 0. */
  value: readonly number[];
  onChange: (value: number[]) => void;
}

export function WeekdaySelector({ value, onChange }: WeekdaySelectorProps) {
  const { formatWeekday } = useDateFormatter();

  function toggleDay(dayIndex: number) {
    const otherDays = value.filter((day) => day !== dayIndex);
    onChange(value.includes(dayIndex) ? otherDays : [...otherDays, dayIndex].sort());
  }

  return (
    <View role="group" aria-label="Days" className="flex-row justify-between gap-1">
      {WEEKDAY_ORDER.map((dayIndex) => {
        const isSelected = value.includes(dayIndex);
        return (
          <AppPressable
            key={dayIndex}
            role="checkbox"
            aria-label={formatWeekday(dayIndex, "long")}
            aria-checked={isSelected}
            haptic="selection"
            hitSlop={3}
            onPress={() => toggleDay(dayIndex)}
            className="h-target max-w-target flex-1 justify-center"
          >
            <View
              className={clsx(
                "aspect-square w-full items-center justify-center rounded-pill",
                isSelected ? "border-[1.5px] border-brand-solid bg-brand-tint" : "bg-control",
              )}
            >
              <AppText
                variant="label"
                weight="semibold"
                tone={isSelected ? "brand" : "secondary"}
                maxFontSizeMultiplier={1.3}
              >
                {formatWeekday(dayIndex).slice(0, 2)}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}
