import Check from "lucide-react-native/icons/check";

import { ListRow } from "~/components/ui/ListRow";
import { StatusBadge } from "~/components/ui/StatusBadge";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import type { QueuedCapture } from "~/sync/capture-queue-store";
import { useQueuedCapture } from "~/sync/useQueuedCaptures";
import { getQueuedCaptureTitle, shortenLink } from "~/utils/capture-descriptions";
import { getSourceLabel } from "~/utils/capture-sources";
import { QueuedCaptureTile } from "./CaptureTile";
import { UploadStatus } from "./UploadStatus";

function getSubtitle({ source, title, text }: QueuedCapture): string {
  if (source === "share_url" && title && text) return shortenLink(text).replace(/[/?#].*/, "");
  // The default title of an image already names its source.
  return source === "share_image" ? "Just now" : getSourceLabel(source);
}

/** `capture` is a snapshot, so the row remains after the capture has left the upload queue. */
export function SharedCaptureRow({ capture }: { capture: QueuedCapture }) {
  const formatter = useDateFormatter();
  const unsentCapture = useQueuedCapture(capture.id);

  return (
    <ListRow
      leading={<QueuedCaptureTile capture={capture} />}
      title={getQueuedCaptureTitle(capture, formatter)}
      titleLineLimit={1}
      subtitle={getSubtitle(capture)}
      trailing={
        unsentCapture ? (
          <UploadStatus capture={unsentCapture} />
        ) : (
          <StatusBadge label="Sent" tone="brand" icon={Check} />
        )
      }
    />
  );
}
