import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";

import type { SharedEventResponse } from "~/api/generated";
import { DateTile } from "~/components/ui/DateTile";
import { IconTile } from "~/components/ui/IconTile";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { Section } from "~/components/ui/SectionHeading";
import { StatusBadge } from "~/components/ui/StatusBadge";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useIsNarrow } from "~/hooks/useIsNarrow";
import { parseApiDate } from "~/utils/event-times";

const MAX_BADGE_NAME_LENGTH = 9;

const DIRECTIONS = {
  sent: { preposition: "To", icon: ArrowUpRight },
  received: { preposition: "From", icon: ArrowDownLeft },
};

interface RecentEventsProps {
  events: SharedEventResponse[];
  firstName: string;
}

export function RecentEvents({ events, firstName }: RecentEventsProps) {
  return (
    <Section title="Recently shared">
      <ListGroup>
        {events.map((event) => (
          <SharedEventRow key={event.id} event={event} firstName={firstName} />
        ))}
        {events.length === 0 && (
          <ListRow
            title="Nothing shared yet"
            subtitle="Events you send each other show up here."
            leading={<IconTile icon={CalendarHeart} />}
          />
        )}
      </ListGroup>
    </Section>
  );
}

function SharedEventRow({ event, firstName }: { event: SharedEventResponse; firstName: string }) {
  const { formatTime } = useDateFormatter();
  const showsBadge = !useIsNarrow() && firstName.length <= MAX_BADGE_NAME_LENGTH;
  const { preposition, icon } = DIRECTIONS[event.direction];
  const directionLabel = `${preposition} ${firstName}`;
  const start = parseApiDate(event.start);
  const timeLabel = event.allDay ? "All day" : formatTime(start);

  return (
    <ListRow
      title={event.title}
      subtitle={showsBadge ? timeLabel : `${timeLabel} · ${directionLabel}`}
      leading={<DateTile date={start} />}
      trailing={showsBadge && <StatusBadge label={directionLabel} icon={icon} />}
    />
  );
}
