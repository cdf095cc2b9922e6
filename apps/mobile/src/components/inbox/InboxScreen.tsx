import { useRouter } from "expo-router";
import { useCallback, useState } from "react";

import { DeleteCaptureSheet } from "~/components/capture/DeleteCaptureSheet";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { TabHeader } from "~/components/ui/TabHeader";
import { useCaptureCounts } from "~/hooks/useCaptureCounts";
import { useCaptureList } from "~/hooks/useCaptureList";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useNow } from "~/hooks/useNow";
import { useQueuedCaptures } from "~/sync/useQueuedCaptures";
import { isReviewable } from "~/utils/capture-progress";
import { formatApiDate } from "~/utils/event-times";
import {
  buildInboxSections,
  getInboxItemTitle,
  isQueuedCapture,
  summarizeInbox,
  type InboxItem,
} from "~/utils/inbox-sections";
import { FailedCaptureSheet } from "./FailedCaptureSheet";
import { InboxList } from "./InboxList";
import { QueuedCaptureSheet } from "./QueuedCaptureSheet";

function opensInSheet(item: InboxItem): boolean {
  return isQueuedCapture(item) || !isReviewable(item);
}

export function InboxScreen() {
  const router = useRouter();
  const formatter = useDateFormatter();
  const today = formatApiDate(useNow());
  const listQuery = useCaptureList();
  const { data: counts } = useCaptureCounts();
  const sections = buildInboxSections(useQueuedCaptures(), listQuery.data ?? []);
  const [sheetItemId, setSheetItemId] = useState<string | null>(null);
  const [itemToDelete, setItemToDelete] = useState<InboxItem | null>(null);

  // The sheet closes for good once its capture is uploaded, retried or deleted.
  const sheetItem = sections
    .flatMap(({ data }) => data)
    .find((item) => item.id === sheetItemId && opensInSheet(item));
  if (sheetItemId !== null && !sheetItem) setSheetItemId(null);

  const openItem = useCallback(
    (item: InboxItem) =>
      opensInSheet(item) ? setSheetItemId(item.id) : router.push(`/review/${item.id}`),
    [router],
  );
  const sheetHandlers = {
    onClose: () => setSheetItemId(null),
    onDelete: () => {
      setItemToDelete(sheetItem ?? null);
      setSheetItemId(null);
    },
  };

  return (
    <ScreenFrame
      header={
        <TabHeader
          title="Inbox"
          caption={listQuery.data && summarizeInbox(sections, counts?.attentionCount ?? 0)}
        />
      }
      scrollable={false}
    >
      <InboxList
        // Memoized rows would keep saying “Today” after midnight.
        key={today}
        sections={sections}
        query={listQuery}
        onOpen={openItem}
        onDelete={setItemToDelete}
      />
      {sheetItem &&
        (isQueuedCapture(sheetItem) ? (
          <QueuedCaptureSheet capture={sheetItem} {...sheetHandlers} />
        ) : (
          <FailedCaptureSheet capture={sheetItem} {...sheetHandlers} />
        ))}
      {itemToDelete && (
        <DeleteCaptureSheet
          captureId={itemToDelete.id}
          captureTitle={getInboxItemTitle(itemToDelete, formatter)}
          onClose={() => setItemToDelete(null)}
          onDeleted={() => setItemToDelete(null)}
        />
      )}
    </ScreenFrame>
  );
}
