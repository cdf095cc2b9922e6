import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import Animated, { type CSSAnimationProperties } from "react-native-reanimated";

import { useReduceMotion } from "~/hooks/useReduceMotion";
import { pulseAnimation } from "~/theme/animations";
import { colors } from "~/theme/tokens";
import { setOpacity } from "~/utils/colors";

const GRADIENT_HEIGHT = 60;

const sweepAnimation = {
  ...pulseAnimation,
  animationName: {
    from: { transform: [{ translateY: "-92%" }] },
    to: { transform: [{ translateY: "-4%" }] },
  },
  animationDirection: "alternate",
} satisfies CSSAnimationProperties;

/** The line is the bottom edge of a layer that covers its parent, which must clip it. */
export function ScanLine() {
  const animation = useReduceMotion() ? pulseAnimation : sweepAnimation;
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { justifyContent: "flex-end", transform: [{ translateY: "-33%" }] },
        animation,
      ]}
    >
      <LinearGradient
        colors={[setOpacity(colors.brand.solid, 0), setOpacity(colors.brand.solid, 0.35)]}
        style={{ height: GRADIENT_HEIGHT }}
      />
      <View className="h-0.5 bg-brand-solid" />
    </Animated.View>
  );
}
