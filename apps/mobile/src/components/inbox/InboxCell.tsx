import { memo } from "react";

import { ListCell } from "~/components/ui/ListGroup";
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
    <ListCell isFirst={isFirst} isLast={isLast} className={isLast ? "mb-5" : undefined}>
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
    </ListCell>
  );
});
