import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.3;

/** True when controls that sit side by side must stack to keep their labels readable. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
