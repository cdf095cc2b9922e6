import { ConfirmationSheet } from "~/components/ui/ConfirmationSheet";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { useDeleteCapture } from "~/hooks/useDeleteCapture";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useQueuedCapture } from "~/sync/useQueuedCaptures";

interface DeleteCaptureSheetProps {
  captureId: string;
  /** Names the capture where the screen shows several. */
  captureTitle?: string;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteCaptureSheet({
  captureId,
  captureTitle,
  onClose,
  onDeleted,
}: DeleteCaptureSheetProps) {
  const { mutate, isPending, error } = useDeleteCapture(captureId);
  const isUploaded = useQueuedCapture(captureId) === undefined;
  const isOnline = useIsOnline();

  return (
    <ConfirmationSheet
      title={captureTitle ? `Delete “${captureTitle}”?` : "Delete this capture?"}
      subtitle={
        isUploaded
          ? "Its drafts go too. Events already added stay on your calendars."
          : "It hasn’t been sent, so it can’t be brought back."
      }
      confirmLabel="Delete capture"
      cancelLabel="Keep capture"
      loading={isPending}
      disabled={isUploaded && !isOnline}
      error={error}
      onConfirm={() => mutate(undefined, { onSuccess: onDeleted })}
      onClose={onClose}
    >
      {isUploaded && !isPending && <OfflineBanner detail="Connect to delete it" />}
    </ConfirmationSheet>
  );
}
