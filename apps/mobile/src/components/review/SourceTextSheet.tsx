import Pencil from "lucide-react-native/icons/pencil";

import { HighlightedSpans } from "~/components/capture/HighlightedTextInput";
import { ActionButton } from "~/components/ui/ActionButton";
import { AppText } from "~/components/ui/AppText";
import { Card } from "~/components/ui/ListGroup";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { getSourceTextTitle, hasRecording, listSourceSegments } from "~/utils/review-summary";
import { PlaybackButton } from "./PlaybackButton";
import type { ReviewSheetProps } from "./review-view-props";

export function SourceTextSheet({ capture, onOpenSheet, onClose }: ReviewSheetProps) {
  const { status, linkUrl } = capture;
  const isCorrectable = status === "review" || status === "failed";

  return (
    <ModalSheet
      title={getSourceTextTitle(capture)}
      subtitle={linkUrl ?? undefined}
      onClose={onClose}
      footer={
        isCorrectable && (
          <ActionButton
            label="Correct the text"
            icon={Pencil}
            variant="secondary"
            onPress={() => onOpenSheet("correctText")}
          />
        )
      }
    >
      <Card className="flex-row items-start gap-3 px-4 py-3.5">
        <AppText selectable className="flex-1">
          <HighlightedSpans segments={listSourceSegments(capture)} />
        </AppText>
        {hasRecording(capture) && <PlaybackButton captureId={capture.id} />}
      </Card>
    </ModalSheet>
  );
}
