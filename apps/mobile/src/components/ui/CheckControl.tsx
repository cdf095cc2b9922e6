import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { AppPressable } from "./AppPressable";
import { Icon } from "./Icon";

interface CheckControlProps {
  /** The accessible name. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

/** Occupies 24 pt in the layout; negative margins hold the rest of its 44 pt target. */
export function CheckControl({ label, checked, onChange, disabled }: CheckControlProps) {
  return (
    <AppPressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      haptic="selection"
      onPress={() => onChange(!checked)}
      className="-m-2.5 size-target items-center justify-center"
    >
      <CheckIndicator checked={checked} disabled={disabled} />
    </AppPressable>
  );
}

/** The graphic alone, for a parent that has the `checkbox` role. */
export function CheckIndicator({
  checked,
  disabled,
}: Pick<CheckControlProps, "checked" | "disabled">) {
  return (
    <View
      className={clsx(
        "size-6 items-center justify-center rounded-checkbox",
        checked ? "bg-brand-solid" : "border-[1.5px] border-input",
        disabled && "opacity-50",
      )}
    >
      {checked && <Icon icon={Check} size={16} tone="inverse" strokeWidth={3} />}
    </View>
  );
}
