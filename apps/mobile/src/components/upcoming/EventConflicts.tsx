import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import type { EventResponse } from "~/api/generated";
import { IconTile } from "~/components/ui/IconTile";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { useCalendars } from "~/hooks/useCalendars";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { colors } from "~/theme/tokens";

export function EventConflicts({ events }: { events: EventResponse[] }) {
  const { getCalendar } = useCalendars();
  const { formatEventTime } = useDateFormatter();

  return (
    <ListGroup style={{ borderColor: colors.warning.line }}>
      {events.map((event) => (
        <ListRow
          key={event.id}
          title={`Overlaps ${event.title}`}
          subtitle={[formatEventTime(event), getCalendar(event.calendarId)?.label]
            .filter(Boolean)
            .join(" · ")}
          leading={<IconTile icon={TriangleAlert} tone="warning" />}
        />
      ))}
    </ListGroup>
  );
}
