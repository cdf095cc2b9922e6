import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

/** Follows the system setting while the app runs; Reanimated's hook reads it only at launch. */
export const useReduceMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener("reduceMotionChanged", (isEnabled) => set(isEnabled));
  return false;
});
