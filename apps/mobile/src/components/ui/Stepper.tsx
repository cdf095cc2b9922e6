import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface StepperProps {
  /** Completes the buttons' accessible names, as in `Increase interval`. */
  label: string;
  value: number;
  /** The displayed form of `value`, such as `1 week`. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, valueText, min, max, step = 1, onChange }: StepperProps) {
  return (
    <View className="flex-row items-center gap-2 py-1.5">
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        haptic="selection"
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText variant="item" tabular aria-live="polite" className="min-w-14 shrink text-center">
        {valueText}
      </AppText>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        haptic="selection"
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
