import type { CSSAnimationProperties } from "react-native-reanimated";

import { motion } from "./tokens";

export const spinAnimation = {
  animationName: {
    from: { transform: [{ rotate: "0deg" }] },
    to: { transform: [{ rotate: "360deg" }] },
  },
  animationDuration: motion.spin.durationMs,
  animationIterationCount: "infinite",
  animationTimingFunction: "linear",
} satisfies CSSAnimationProperties;

export const pulseAnimation = {
  animationName: { "0%": { opacity: 1 }, "50%": { opacity: 0.5 }, "100%": { opacity: 1 } },
  animationDuration: motion.pulse.durationMs,
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-in-out",
} satisfies CSSAnimationProperties;

export const fadeInAnimation = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: motion.enter.durationMs,
  animationFillMode: "backwards",
  animationTimingFunction: "ease-out",
} satisfies CSSAnimationProperties;

export const slideInAnimation = {
  ...fadeInAnimation,
  animationName: {
    from: { opacity: 0, transform: [{ translateY: motion.enter.rise }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
} satisfies CSSAnimationProperties;
