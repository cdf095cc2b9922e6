import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import RotateCw from "lucide-react-native/icons/rotate-cw";

import { getErrorMessage } from "~/api/api-error";
import type { CaptureSummaryResponse } from "~/api/generated";
import { CaptureTile } from "~/components/capture/CaptureTile";
import { TextSpan } from "~/components/ui/AppText";
import { Chip } from "~/components/ui/Chip";
import { Spinner } from "~/components/ui/Spinner";
import { StatusBadge } from "~/components/ui/StatusBadge";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useRetryCapture } from "~/hooks/useRetryCapture";
import { describeCaptureStatus, getCaptureTitle } from "~/utils/capture-descriptions";
import { isReviewable } from "~/utils/capture-progress";
import { InboxListRow, type InboxRowHandlers } from "./InboxListRow";

function StatusIndicator({ capture }: { capture: CaptureSummaryResponse }) {
  switch (capture.status) {
    case "queued":
      return <StatusBadge label="Queued" icon={Clock} />;
    case "processing":
    case "adding":
      return <Spinner />;
    case "review":
      return <StatusBadge label="Review" tone="warning" />;
    case "partial":
      return (
        <StatusBadge label={capture.addedCount > 0 ? "Partly added" : "Not added"} tone="warning" />
      );
    case "added":
      return capture.addedCount > 0 ? (
        <StatusBadge label="Added" tone="brand" icon={Check} />
      ) : (
        <StatusBadge label="Done" icon={Check} />
      );
    case "failed":
      return isReviewable(capture) ? (
        <StatusBadge label="Review" tone="warning" />
      ) : (
        <StatusBadge label="Failed" tone="danger" />
      );
  }
}

export function CaptureRow({
  capture,
  ...handlers
}: { capture: CaptureSummaryResponse } & InboxRowHandlers) {
  const formatter = useDateFormatter();
  const isOnline = useIsOnline();
  const retry = useRetryCapture(capture.id);
  const title = getCaptureTitle(capture, formatter);
  const canRetry = !isReviewable(capture) && capture.remainingRetryCount > 0;

  return (
    <InboxListRow
      tile={<CaptureTile capture={capture} />}
      title={title}
      subtitle={
        <>
          {canRetry && retry.error
            ? getErrorMessage(retry.error)
            : describeCaptureStatus(capture, formatter)}
          {capture.droppedCount > 0 && (
            <TextSpan tone="warning">{`\n${capture.droppedCount} more didn’t fit`}</TextSpan>
          )}
        </>
      }
      isError={capture.status === "failed"}
      trailing={!canRetry && <StatusIndicator capture={capture} />}
      action={
        canRetry && (
          <Chip
            label="Retry"
            accessibilityLabel={`Retry ${title}`}
            icon={RotateCw}
            disabled={!isOnline || retry.isPending}
            onPress={() => retry.mutate()}
          />
        )
      }
      {...handlers}
    />
  );
}
