import type { ReactNode } from "react";

import { ListRow, type ListRowProps } from "~/components/ui/ListRow";
import { useIsLargeText } from "~/hooks/useIsLargeText";
import { useIsNarrow } from "~/hooks/useIsNarrow";
import { playHaptic } from "~/theme/haptics";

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
  const isNarrow = useIsNarrow();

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
