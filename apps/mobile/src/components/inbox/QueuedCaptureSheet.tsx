import { View } from "react-native";

import { MediaPreview } from "~/components/capture/MediaPreview";
import { TextExcerpt } from "~/components/capture/TextExcerpt";
import { UploadNotice } from "~/components/capture/UploadNotice";
import { ActionButton } from "~/components/ui/ActionButton";
import { ButtonRow } from "~/components/ui/ButtonRow";
import { CopyButton } from "~/components/ui/CopyButton";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useIsOnline } from "~/hooks/useIsOnline";
import type { QueuedCapture } from "~/sync/capture-queue-store";
import { useCaptureQueue } from "~/sync/useCaptureQueue";
import { useQueuedFileUri } from "~/sync/useQueuedCaptures";
import { formatCaptureTime } from "~/utils/capture-descriptions";
import { getContentKind, getSourceLabel } from "~/utils/capture-sources";

interface QueuedCaptureSheetProps {
  capture: QueuedCapture;
  onDelete: () => void;
  onClose: () => void;
}

function QueuedContent({ capture: { id, source, text, files } }: { capture: QueuedCapture }) {
  const uri = useQueuedFileUri(id);
  const kind = getContentKind(source);

  if (text) return <TextExcerpt text={text} />;
  if (!files[0] || !uri || (kind !== "photo" && kind !== "file")) return null;
  return (
    <View className="min-h-44">
      <MediaPreview source={kind} file={{ ...files[0], uri }} isScanning={false} />
    </View>
  );
}

export function QueuedCaptureSheet({ capture, onDelete, onClose }: QueuedCaptureSheetProps) {
  const formatter = useDateFormatter();
  const isOnline = useIsOnline();
  const { retryUpload } = useCaptureQueue();

  return (
    <ModalSheet
      title={getSourceLabel(capture.source)}
      subtitle={formatCaptureTime(capture.capturedAt, formatter)}
      onClose={onClose}
      footer={
        <>
          <ButtonRow>
            {capture.text !== null && <CopyButton label="Copy text" text={capture.text} />}
            <ActionButton
              label="Try again"
              loading={capture.uploadState === "uploading"}
              disabled={!isOnline}
              onPress={() => void retryUpload(capture.id)}
            />
          </ButtonRow>
          <ActionButton label="Delete capture" variant="dangerText" onPress={onDelete} />
        </>
      }
    >
      <UploadNotice capture={capture} />
      <QueuedContent capture={capture} />
    </ModalSheet>
  );
}
