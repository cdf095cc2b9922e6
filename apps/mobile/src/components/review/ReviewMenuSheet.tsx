import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Image from "lucide-react-native/icons/image";
import ScanText from "lucide-react-native/icons/scan-text";
import Trash2 from "lucide-react-native/icons/trash-2";
import Undo2 from "lucide-react-native/icons/undo-2";

import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { IconTile } from "~/components/ui/IconTile";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { Spinner } from "~/components/ui/Spinner";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useUndoAdd } from "~/hooks/useReviewActions";
import { isProcessed } from "~/utils/capture-progress";
import { describeSource, getSourceTextTitle, listImageFileIndexes } from "~/utils/review-summary";
import type { ReviewSheetProps } from "./review-view-props";

export function ReviewMenuSheet({ capture, onOpenSheet, onClose }: ReviewSheetProps) {
  const formatter = useDateFormatter();
  const undo = useUndoAdd(capture.id);
  const { status, undoBatchId } = capture;
  const isProcessing = !isProcessed(capture);
  // In the other statuses with something to undo, Undo is in the footer.
  const hasUndoRow = undoBatchId !== null && (status === "review" || status === "partial");

  return (
    <ModalSheet
      title="This capture"
      subtitle={describeSource(capture, formatter)}
      onClose={onClose}
    >
      <ErrorBanner error={undo.error} title="Couldn’t undo that" />
      <ListGroup>
        {listImageFileIndexes(capture).length > 0 && (
          <ListRow
            title="View the original"
            leading={<IconTile icon={Image} />}
            onPress={() => onOpenSheet("original")}
          />
        )}
        {capture.text !== null && (
          <ListRow
            title={getSourceTextTitle(capture)}
            leading={<IconTile icon={ScanText} />}
            onPress={() => onOpenSheet("sourceText")}
          />
        )}
        {!isProcessing && (
          <ListRow
            title="Add an event by hand"
            leading={<IconTile icon={CalendarPlus} />}
            onPress={() => onOpenSheet("newEvent")}
          />
        )}
        {!isProcessing && capture.drafts.length > 0 && (
          <ListRow
            title="Save as a routine"
            leading={<IconTile icon={BookmarkPlus} />}
            onPress={() => onOpenSheet("saveRoutine")}
          />
        )}
        {hasUndoRow && (
          <ListRow
            title="Undo the last add"
            leading={<IconTile icon={Undo2} />}
            trailing={undo.isPending && <Spinner />}
            disabled={undo.isPending}
            onPress={() => undo.mutate(undoBatchId, { onSuccess: onClose })}
          />
        )}
        <ListRow
          title="Delete capture"
          titleTone="danger"
          leading={<IconTile icon={Trash2} tone="danger" />}
          onPress={() => onOpenSheet("delete")}
        />
      </ListGroup>
    </ModalSheet>
  );
}
