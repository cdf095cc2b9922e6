import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { ListRow, type ListRowProps } from "~/components/ui/ListRow";
import { useIsLargeText } from "~/hooks/useIsLargeText";
import { playHaptic } from "~/theme/haptics";

const NARROW_SCREEN_WIDTH = 350;
const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete capture" }];

export interface InboxRowHandlers {
  onPress: () => void;
  onDelete: () => void;
}

interface InboxListRowProps
  extends InboxRowHandlers, Pick<ListRowProps, "title" | "subtitle" | "trailing" | "action"> {
  tile: ReactNode;
  isError: boolean;
}

/** A long press and a screen reader action are the alternatives to the swipe. */
export function InboxListRow({ tile, isError, onDelete, ...rowProps }: InboxListRowProps) {
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;

  return (
    <ListRow
      leading={!isLargeText && tile}
      titleLineLimit={isNarrow ? 2 : 1}
      subtitleTone={isError ? "danger" : "secondary"}
      onLongPress={() => {
        playHaptic("impactLight");
        onDelete();
      }}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onDelete}
      {...rowProps}
    />
  );
}
