import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import Pencil from "lucide-react-native/icons/pencil";

import { FailedCaptureActions } from "~/components/capture/FailedCaptureActions";
import { HighlightedSpans } from "~/components/capture/HighlightedTextInput";
import { ActionButton } from "~/components/ui/ActionButton";
import { AppText } from "~/components/ui/AppText";
import { Card } from "~/components/ui/ListGroup";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { Section } from "~/components/ui/SectionHeading";
import { StateMessage } from "~/components/ui/StateMessage";
import { getSourceIcon } from "~/utils/capture-sources";
import { getSourceTextTitle, hasRecording, listSourceSegments } from "~/utils/review-summary";
import { PlaybackButton } from "./PlaybackButton";
import type { ReviewViewProps } from "./review-view-props";
import { ReviewFrame } from "./ReviewFrame";
import { SourceThumbnail } from "./SourceThumbnail";

/** The content was read, so a retry would give the same result. */
const EMPTY_RESULT_CODES = ["no_events_found", "no_matching_event"];

export function FailedView({ capture, query, onOpenSheet }: ReviewViewProps) {
  const { error, failure, source, text } = capture;
  const isEmptyResult = error !== null && EMPTY_RESULT_CODES.includes(error);

  const emptyResultActions = (
    <>
      {Boolean(text) && (
        <ActionButton
          label="Correct the text"
          icon={Pencil}
          onPress={() => onOpenSheet("correctText")}
        />
      )}
      <ActionButton
        label="Add an event by hand"
        icon={CalendarPlus}
        variant={text ? "secondary" : "primary"}
        onPress={() => onOpenSheet("newEvent")}
      />
    </>
  );

  return (
    <ReviewFrame
      onOpenMenu={() => onOpenSheet("menu")}
      footer={isEmptyResult ? emptyResultActions : <FailedCaptureActions capture={capture} />}
    >
      <QueryStatusBanner query={query} subject="this capture" />
      <StateMessage
        icon={isEmptyResult ? CalendarSearch : getSourceIcon(source)}
        tone={isEmptyResult ? "warning" : "danger"}
        title={failure?.title ?? "Something went wrong"}
        message={failure?.nextStep}
      />
      {Boolean(text) && (
        <Section title={getSourceTextTitle(capture)}>
          <Card className="flex-row items-center gap-3 px-4 py-3.5">
            <SourceThumbnail capture={capture} onOpenSheet={onOpenSheet} />
            <AppText variant="subtitle" numberOfLines={4} className="flex-1">
              <HighlightedSpans segments={listSourceSegments(capture)} />
            </AppText>
            {hasRecording(capture) && <PlaybackButton captureId={capture.id} />}
          </Card>
        </Section>
      )}
    </ReviewFrame>
  );
}
