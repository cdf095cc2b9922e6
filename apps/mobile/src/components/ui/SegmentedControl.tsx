import { clsx } from "clsx";
import { View } from "react-native";

import { useIsLargeText } from "~/hooks/useIsLargeText";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx(
        "rounded-card border border-subtle bg-panel px-[3px]",
        !isLargeText && "flex-row",
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            haptic="selection"
            onPress={() => onChange(option.value)}
            className="-my-px grow py-1"
          >
            <View
              className={clsx(
                "min-h-chip items-center justify-center rounded-pill border-[1.5px] px-1",
                isSelected ? "border-brand-solid bg-brand-tint" : "border-transparent",
              )}
            >
              <AppText variant="label" tone={isSelected ? "brand" : "secondary"}>
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}
