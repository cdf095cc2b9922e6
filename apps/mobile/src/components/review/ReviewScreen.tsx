import Trash2 from "lucide-react-native/icons/trash-2";
import { useState, type ComponentType } from "react";
import { View } from "react-native";
import { useDebounce } from "use-debounce";

import { hasErrorCode } from "~/api/api-error";
import type { CaptureStatus } from "~/api/generated";
import { ActionButton } from "~/components/ui/ActionButton";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { StateMessage } from "~/components/ui/StateMessage";
import { useCapture } from "~/hooks/useCapture";
import { useDraftEdits } from "~/hooks/useDraftEdits";
import { useGoBack } from "~/hooks/useGoBack";
import { useHapticWhen } from "~/hooks/useHapticWhen";
import { useQueuedCapture } from "~/sync/useQueuedCaptures";
import { AddedView } from "./AddedView";
import { DraftListView } from "./DraftListView";
import { FailedView } from "./FailedView";
import { PartlyAddedView } from "./PartlyAddedView";
import { ProcessingView, UploadingView } from "./ProcessingView";
import type { ReviewSheetName, ReviewViewProps } from "./review-view-props";
import { ReviewFrame } from "./ReviewFrame";
import { ReviewSheet } from "./ReviewSheet";
import { ReviewSkeleton } from "./ReviewSkeleton";

const DOUBLE_TAP_INTERVAL_MS = 400;
const STATUS_VIEWS: Record<CaptureStatus, ComponentType<ReviewViewProps>> = {
  queued: ProcessingView,
  processing: ProcessingView,
  review: DraftListView,
  adding: AddedView,
  added: AddedView,
  partial: PartlyAddedView,
  failed: FailedView,
};

export function ReviewScreen({ captureId }: { captureId: string }) {
  const queuedCapture = useQueuedCapture(captureId);
  const query = useCapture(captureId);

  if (queuedCapture) return <UploadingView capture={queuedCapture} />;
  if (hasErrorCode(query.error, "not_found")) return <DeletedView />;
  if (query.data) return <CaptureReview key={captureId} capture={query.data} query={query} />;
  return (
    <ReviewFrame>
      <QueryStatusBanner
        query={query}
        subject="this capture"
        offlineDetail="Connect to see this capture"
      />
      {!query.isError && <ReviewSkeleton />}
    </ReviewFrame>
  );
}

function CaptureReview({ capture, query }: Pick<ReviewViewProps, "capture" | "query">) {
  const { status } = capture;
  const edits = useDraftEdits(capture);
  const [sheetName, setSheetName] = useState<ReviewSheetName>();

  const [isRevisit, setIsRevisit] = useState(true);
  if (isRevisit && status !== "added") setIsRevisit(false);
  useHapticWhen(status === "added" && !isRevisit, "success");
  useHapticWhen(status === "partial" || status === "failed", "error");

  // Add and Undo replace each other, so the second tap of a double tap would reverse the first.
  const [settledStatus] = useDebounce(status, DOUBLE_TAP_INTERVAL_MS);
  const StatusView = STATUS_VIEWS[status];
  const isViewSettled = StatusView === STATUS_VIEWS[settledStatus];

  return (
    <View collapsable={false} style={{ flex: 1, pointerEvents: isViewSettled ? "auto" : "none" }}>
      <StatusView
        capture={capture}
        query={query}
        edits={edits}
        isRevisit={isRevisit}
        onOpenSheet={setSheetName}
      />
      {sheetName && (
        <ReviewSheet
          name={sheetName}
          capture={capture}
          onOpenSheet={setSheetName}
          onClose={() => setSheetName(undefined)}
        />
      )}
    </View>
  );
}

function DeletedView() {
  const goBack = useGoBack();
  return (
    <ReviewFrame footer={<ActionButton label="Done" onPress={goBack} />}>
      <StateMessage
        icon={Trash2}
        title="This capture was deleted"
        message="Events it added stay on your calendars."
      />
    </ReviewFrame>
  );
}
