import Animated from "react-native-reanimated";

import { useReduceMotion } from "~/hooks/useReduceMotion";
import { colors, motion, radii } from "~/theme/tokens";
import { AppPressable } from "./AppPressable";

interface ToggleSwitchProps {
  /** The accessible name. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function ToggleSwitch({ label, checked, onChange, disabled }: ToggleSwitchProps) {
  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      haptic="selection"
      onPress={() => onChange(!checked)}
      className="size-target justify-center"
    >
      <SwitchIndicator checked={checked} disabled={disabled} />
    </AppPressable>
  );
}

/** The graphic alone, for a parent that has the `switch` role. */
export function SwitchIndicator({
  checked,
  disabled,
}: Pick<ToggleSwitchProps, "checked" | "disabled">) {
  const isMotionReduced = useReduceMotion();
  return (
    <Animated.View
      style={{
        width: 44,
        height: 26,
        padding: 2,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: checked ? colors.brand.track : colors.border.input,
        backgroundColor: checked ? colors.brand.track : colors.background.control,
        opacity: disabled ? 0.5 : 1,
        transitionProperty: ["backgroundColor", "borderColor"],
        transitionDuration: motion.toggle.durationMs,
      }}
    >
      <Animated.View
        style={{
          width: 20,
          height: 20,
          borderRadius: radii.pill,
          backgroundColor: checked ? colors.brand.solid : colors.text.tertiary,
          transform: [{ translateX: checked ? 18 : 0 }, { scale: checked ? 1 : 0.82 }],
          transitionProperty: isMotionReduced
            ? "backgroundColor"
            : ["backgroundColor", "transform"],
          transitionDuration: motion.toggle.durationMs,
        }}
      />
    </Animated.View>
  );
}
