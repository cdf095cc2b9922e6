import { QueuedCaptureTile } from "~/components/capture/CaptureTile";
import { UploadStatus } from "~/components/capture/UploadStatus";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useIsOnline } from "~/hooks/useIsOnline";
import type { QueuedCapture } from "~/sync/capture-queue-store";
import { describeUploadState, getQueuedCaptureTitle } from "~/utils/capture-descriptions";
import { InboxListRow, type InboxRowHandlers } from "./InboxListRow";

export function QueuedCaptureRow({
  capture,
  ...handlers
}: { capture: QueuedCapture } & InboxRowHandlers) {
  const formatter = useDateFormatter();
  const isOnline = useIsOnline();

  return (
    <InboxListRow
      tile={<QueuedCaptureTile capture={capture} />}
      title={getQueuedCaptureTitle(capture, formatter)}
      subtitle={describeUploadState(capture, isOnline)}
      isError={capture.uploadState === "rejected"}
      trailing={<UploadStatus capture={capture} />}
      {...handlers}
    />
  );
}
