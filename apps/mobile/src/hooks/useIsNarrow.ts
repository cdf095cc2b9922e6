import { useWindowDimensions } from "react-native";

const NARROW_WIDTH = 350;

/** True on a small phone, and on any phone whose font scale leaves as little room for text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
