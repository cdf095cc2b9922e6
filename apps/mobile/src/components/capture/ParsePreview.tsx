import { isSameDay } from "date-fns/isSameDay";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import Link from "lucide-react-native/icons/link";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { memo } from "react";

import type { PreviewEventResponse, TextPreviewResponse } from "~/api/generated";
import { DateTile } from "~/components/ui/DateTile";
import { EnterView } from "~/components/ui/EnterView";
import { IconTile } from "~/components/ui/IconTile";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { Section } from "~/components/ui/SectionHeading";
import { SkeletonRow } from "~/components/ui/SkeletonRow";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { getLastDay, parseApiDate } from "~/utils/event-times";
import { describeRecurrence } from "~/utils/recurrence";
import { formatCount } from "~/utils/text";

interface ParsePreviewProps {
  /** Null until the first preview has loaded. */
  preview: TextPreviewResponse | null;
  isError: boolean;
}

function PreviewEventRow({ event }: { event: PreviewEventResponse }) {
  const formatter = useDateFormatter();
  const start = parseApiDate(event.start);
  const details = [
    isSameDay(start, getLastDay(event))
      ? formatter.formatEventTime(event)
      : formatter.formatEventDateTime(event),
    event.recurrence && describeRecurrence(event, formatter),
    event.location,
  ];
  return (
    <ListRow
      leading={<DateTile date={start} />}
      title={event.title}
      titleLineLimit={1}
      subtitle={details.filter(Boolean).join(" · ")}
    />
  );
}

function PlaceholderRow({ preview, isError }: ParsePreviewProps) {
  if (isError) {
    return (
      <ListRow
        leading={<IconTile icon={TriangleAlert} tone="warning" />}
        title="No preview right now"
        subtitle="You can still send your text."
      />
    );
  }
  if (!preview) return <SkeletonRow />;
  if (preview.isLink) {
    return (
      <ListRow
        leading={<IconTile icon={Link} tone="brand" />}
        title="That’s a link"
        subtitle="We’ll open the page and look for dates."
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={CalendarSearch} />}
      title="No dates yet"
      subtitle="Add a day or a time, like “Friday 3pm”."
    />
  );
}

/** Memoized, because its parent renders on every keystroke. */
export const ParsePreview = memo(function ParsePreview({ preview, isError }: ParsePreviewProps) {
  const { events = [], droppedCount = 0 } = preview ?? {};

  return (
    <Section
      title={events.length > 0 ? `${formatCount(events.length, "event")} so far` : "Preview"}
      detail="Updates as you type"
    >
      {droppedCount > 0 && (
        <InlineMessage icon={TriangleAlert} tone="warning" className="px-1 pb-3">
          Only {events.length} fit at once. Send the other {droppedCount} separately.
        </InlineMessage>
      )}
      <ListGroup>
        {events.length === 0 && <PlaceholderRow preview={preview} isError={isError} />}
        {events.map((event, index) => (
          <EnterView key={index} index={index}>
            <PreviewEventRow event={event} />
          </EnterView>
        ))}
      </ListGroup>
    </Section>
  );
});
