import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Animated from "react-native-reanimated";

import { useReduceMotion } from "~/hooks/useReduceMotion";
import { fadeInAnimation, slideInAnimation } from "~/theme/animations";
import { motion } from "~/theme/tokens";

const MAX_STAGGER_INDEX = 6;

interface EnterViewProps {
  /** Position in a list, which staggers the animation. */
  index?: number;
  style?: ViewStyle;
  children: ReactNode;
}

export function EnterView({ index = 0, style, children }: EnterViewProps) {
  const animation = useReduceMotion() ? fadeInAnimation : slideInAnimation;
  const animationDelay = Math.min(index, MAX_STAGGER_INDEX) * motion.enter.staggerMs;
  return (
    <Animated.View style={[style, { ...animation, animationDelay }]}>{children}</Animated.View>
  );
}
