import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";

import { useIsOnline } from "~/hooks/useIsOnline";
import type { QueuedCapture } from "~/sync/capture-queue-store";
import { NoticeCard } from "./NoticeCard";

/** Explains why `capture` is still on the phone. */
export function UploadNotice({ capture }: { capture: QueuedCapture }) {
  const isOnline = useIsOnline();

  if (capture.error) {
    return (
      <NoticeCard
        icon={CircleAlert}
        tone="danger"
        title="Couldn’t send this"
        message={`${capture.error.message} It’s still saved on this phone.`}
      />
    );
  }
  return (
    <NoticeCard
      icon={isOnline ? CloudUpload : CloudOff}
      title="Queued on this phone"
      message={
        isOnline
          ? "It hasn’t reached Daycatch yet. We’ll keep trying, so you don’t have to."
          : "You’re offline. It sends by itself when you’re back online."
      }
    />
  );
}
