import type { CaptureSummaryResponse } from "~/api/generated";
import { FailedCaptureActions } from "~/components/capture/FailedCaptureActions";
import { FailureCard } from "~/components/capture/FailureCard";
import { ActionButton } from "~/components/ui/ActionButton";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { formatCaptureTime } from "~/utils/capture-descriptions";
import { getContentKind } from "~/utils/capture-sources";

interface FailedCaptureSheetProps {
  capture: CaptureSummaryResponse;
  onDelete: () => void;
  onClose: () => void;
}

function getSheetTitle({ error, linkUrl, source }: CaptureSummaryResponse): string {
  if (error === "no_matching_event") return "Couldn’t find that event";
  return `Couldn’t read this ${linkUrl ? "link" : getContentKind(source)}`;
}

export function FailedCaptureSheet({ capture, onDelete, onClose }: FailedCaptureSheetProps) {
  const formatter = useDateFormatter();
  return (
    <ModalSheet
      title={getSheetTitle(capture)}
      subtitle={formatCaptureTime(capture.capturedAt, formatter)}
      onClose={onClose}
      footer={
        <>
          <FailedCaptureActions capture={capture} />
          <ActionButton label="Delete capture" variant="dangerText" onPress={onDelete} />
        </>
      }
    >
      <FailureCard capture={capture} />
    </ModalSheet>
  );
}
