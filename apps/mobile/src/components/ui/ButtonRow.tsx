import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { useIsLargeText } from "~/hooks/useIsLargeText";

/** Gives its buttons equal widths, or stacks them at large font scales. */
export function ButtonRow({ children }: { children: ReactNode }) {
  if (useIsLargeText()) return <View className="gap-2">{children}</View>;

  return (
    <View className="flex-row gap-2">
      {Children.map(children, (child) => child && <View className="flex-1">{child}</View>)}
    </View>
  );
}
