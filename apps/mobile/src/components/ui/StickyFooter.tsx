import { clsx } from "clsx";
import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes } from "~/theme/tokens";

/** The distance from the bottom of the screen to the lowest control. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + 4, sizes.gutter);
}

/** Stacks the main buttons of a screen or sheet above the home indicator. */
export function StickyFooter({ className, ...viewProps }: ViewProps) {
  const paddingBottom = useBottomPadding();
  return (
    <View className={clsx("gap-2 px-4 pt-3", className)} style={{ paddingBottom }} {...viewProps} />
  );
}
