import { useRouter } from "expo-router";
import Inbox from "lucide-react-native/icons/inbox";
import { View } from "react-native";

import { hasErrorCode } from "~/api/api-error";
import type { CaptureResponse, ManagedEventResponse } from "~/api/generated";
import { CaptureTile } from "~/components/capture/CaptureTile";
import { SourceQuote } from "~/components/review/SourceQuote";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { Card } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { Section } from "~/components/ui/SectionHeading";
import { SkeletonRow } from "~/components/ui/SkeletonRow";
import { useCapture } from "~/hooks/useCapture";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { formatCaptureTime } from "~/utils/capture-descriptions";
import { getSourceLabel } from "~/utils/capture-sources";
import { formatTimer } from "~/utils/durations";

export function EventSource({ event }: { event: ManagedEventResponse }) {
  const { data: capture, error, isLoading } = useCapture(event.captureId);
  if (hasErrorCode(error, "not_found")) {
    return (
      <InlineMessage icon={Inbox} className="px-1">
        The original was deleted from your Inbox.
      </InlineMessage>
    );
  }

  const hasRow = capture !== undefined || isLoading;
  if (!hasRow && event.sourceQuote === null) return null;

  return (
    <Section title="Captured from">
      <Card>
        {isLoading && <SkeletonRow />}
        {capture && <SourceRow capture={capture} />}
        {event.sourceQuote !== null && (
          <View className={hasRow ? "px-4 pb-4" : "p-4"}>
            <SourceQuote quote={event.sourceQuote} />
          </View>
        )}
      </Card>
    </Section>
  );
}

function SourceRow({ capture }: { capture: CaptureResponse }) {
  const router = useRouter();
  const time = formatCaptureTime(capture.capturedAt, useDateFormatter());
  const { durationSeconds } = capture;

  return (
    <ListRow
      title={getSourceLabel(capture.source)}
      subtitle={
        durationSeconds === null ? time : `${time} · ${formatTimer(durationSeconds * 1000)}`
      }
      leading={<CaptureTile capture={capture} />}
      chevron
      onPress={() => router.push(`/review/${capture.id}`)}
    />
  );
}
