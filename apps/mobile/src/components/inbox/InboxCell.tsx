import { clsx } from "clsx";
import { memo } from "react";
import { View } from "react-native";

import { ListDivider } from "~/components/ui/ListGroup";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { getInboxItemTitle, isQueuedCapture, type InboxItem } from "~/utils/inbox-sections";
import { CaptureRow } from "./CaptureRow";
import { QueuedCaptureRow } from "./QueuedCaptureRow";
import { SwipeActionRow } from "./SwipeActionRow";

export interface InboxItemHandlers {
  onOpen: (item: InboxItem) => void;
  onDelete: (item: InboxItem) => void;
}

interface InboxCellProps extends InboxItemHandlers {
  item: InboxItem;
  isFirst: boolean;
  isLast: boolean;
  isSwiped: boolean;
  onSwipeChange: (itemId: string, isSwiped: boolean) => void;
}

/** A virtualized list has no element per section, so each cell draws its part of the card. */
export const InboxCell = memo(function InboxCell({
  item,
  isFirst,
  isLast,
  isSwiped,
  onSwipeChange,
  onOpen,
  onDelete,
}: InboxCellProps) {
  const formatter = useDateFormatter();
  const handlers = {
    onPress: () => {
      if (!isSwiped) onOpen(item);
    },
    onDelete: () => {
      onSwipeChange(item.id, false);
      onDelete(item);
    },
  };

  return (
    <View
      className={clsx(
        "overflow-hidden border-x border-subtle bg-panel",
        isFirst && "rounded-t-card border-t",
        isLast && "mb-5 rounded-b-card border-b",
      )}
    >
      {!isFirst && <ListDivider />}
      <SwipeActionRow
        isOpen={isSwiped}
        onOpenChange={(isOpen) => onSwipeChange(item.id, isOpen)}
        deleteLabel={`Delete ${getInboxItemTitle(item, formatter)}`}
        onDelete={handlers.onDelete}
      >
        {isQueuedCapture(item) ? (
          <QueuedCaptureRow capture={item} {...handlers} />
        ) : (
          <CaptureRow capture={item} {...handlers} />
        )}
      </SwipeActionRow>
    </View>
  );
});
