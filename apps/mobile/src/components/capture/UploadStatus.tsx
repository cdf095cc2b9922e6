import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";

import { Spinner } from "~/components/ui/Spinner";
import { StatusBadge } from "~/components/ui/StatusBadge";
import { useIsOnline } from "~/hooks/useIsOnline";
import type { QueuedCapture } from "~/sync/capture-queue-store";
import { isUploadDeferred } from "~/utils/capture-progress";

export function UploadStatus({ capture }: { capture: QueuedCapture }) {
  const isOnline = useIsOnline();
  if (capture.uploadState === "rejected") return <StatusBadge label="Not sent" tone="danger" />;
  if (isUploadDeferred(capture))
    return <StatusBadge label="Queued" icon={isOnline ? Clock : CloudOff} />;
  return <Spinner />;
}
