import { cssInterop } from "nativewind";
import { useState, type ReactNode } from "react";
import { Pressable, type PressableProps, type ViewStyle } from "react-native";
import Animated from "react-native-reanimated";

import { useReduceMotion } from "~/hooks/useReduceMotion";
import { playHaptic, type HapticName } from "~/theme/haptics";
import { motion } from "~/theme/tokens";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
cssInterop(AnimatedPressable, { className: "style" });

export interface AppPressableProps extends Omit<
  PressableProps,
  "children" | "onPress" | "onPressIn" | "onPressOut" | "style"
> {
  onPress?: () => void;
  /** `fade` suits rows, whose edges must stay aligned with their card. */
  feedback?: "scale" | "fade";
  haptic?: HapticName;
  style?: ViewStyle;
  children?: ReactNode;
}

/** The base of every control. Its role defaults to `button`. */
export function AppPressable({
  onPress,
  feedback = "scale",
  haptic,
  style,
  ...pressableProps
}: AppPressableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const canScale = !useReduceMotion() && feedback === "scale";

  return (
    <AnimatedPressable
      role="button"
      onPress={() => {
        if (haptic) playHaptic(haptic);
        onPress?.();
      }}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: isPressed ? motion.press.opacity : 1,
          transform: [{ scale: isPressed && canScale ? motion.press.scale : 1 }],
          transitionProperty: ["opacity", "transform"],
          transitionDuration: motion.press.durationMs,
        },
      ]}
      {...pressableProps}
    />
  );
}
