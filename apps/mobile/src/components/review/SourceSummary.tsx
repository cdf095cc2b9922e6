import Pencil from "lucide-react-native/icons/pencil";
import ScanText from "lucide-react-native/icons/scan-text";
import { View } from "react-native";

import type { DraftResponse } from "~/api/generated";
import { HighlightedSpans } from "~/components/capture/HighlightedTextInput";
import { AppPressable } from "~/components/ui/AppPressable";
import { AppText } from "~/components/ui/AppText";
import { IconButton } from "~/components/ui/IconButton";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import {
  describeSource,
  getReviewHeading,
  getSourceTextTitle,
  hasRecording,
  listSourceSegments,
} from "~/utils/review-summary";
import { DraftCountBadges } from "./DraftCountBadges";
import { PlaybackButton } from "./PlaybackButton";
import type { ReviewViewProps } from "./review-view-props";
import { SourceThumbnail } from "./SourceThumbnail";

interface SourceSummaryProps extends Pick<ReviewViewProps, "capture" | "onOpenSheet"> {
  openDrafts: readonly DraftResponse[];
}

export function SourceSummary({ capture, openDrafts, onOpenSheet }: SourceSummaryProps) {
  const formatter = useDateFormatter();
  const hasText = capture.text !== null;
  const isVoiceNote = capture.source === "voice";

  return (
    <View className="gap-2 pl-1">
      <View className="flex-row items-start gap-3">
        <SourceThumbnail capture={capture} onOpenSheet={onOpenSheet} />
        <View className="flex-1">
          <View className="flex-row items-start gap-2">
            <View className="flex-1">
              <AppText role="heading" variant="heading">
                {getReviewHeading(capture)}
              </AppText>
              <AppText variant="detail" tone="secondary" numberOfLines={2}>
                {describeSource(capture, formatter)}
              </AppText>
            </View>
            {hasRecording(capture) && <PlaybackButton captureId={capture.id} />}
            {!isVoiceNote && hasText && (
              <IconButton
                icon={ScanText}
                label={getSourceTextTitle(capture)}
                variant="brand"
                onPress={() => onOpenSheet("sourceText")}
              />
            )}
          </View>
          <DraftCountBadges drafts={openDrafts} />
        </View>
      </View>
      {isVoiceNote && hasText && (
        <View className="flex-row items-center">
          <AppPressable
            feedback="fade"
            onPress={() => onOpenSheet("sourceText")}
            className="min-h-target flex-1 justify-center"
          >
            <AppText tone="secondary" numberOfLines={4}>
              “<HighlightedSpans segments={listSourceSegments(capture)} />”
            </AppText>
          </AppPressable>
          <IconButton
            icon={Pencil}
            label="Correct the text"
            variant="plain"
            onPress={() => onOpenSheet("correctText")}
          />
        </View>
      )}
    </View>
  );
}
