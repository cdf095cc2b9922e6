import { View } from "react-native";

import { getReadableColor } from "~/utils/colors";

/** `color` is the provider's color, which is lightened when it is too dark. */
export function CalendarDot({ color, size = 10 }: { color: string; size?: number }) {
  return (
    <View
      className="rounded-pill"
      style={{ width: size, height: size, backgroundColor: getReadableColor(color) }}
    />
  );
}
