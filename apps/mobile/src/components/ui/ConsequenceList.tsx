import type { LucideIcon } from "lucide-react-native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";

import { IconTile } from "./IconTile";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";

interface ConsequenceListProps {
  icon: LucideIcon;
  removedTitle: string;
  removedText: string;
  retainedText: string;
}

/** States what a destructive action removes and what it retains. */
export function ConsequenceList({
  icon,
  removedTitle,
  removedText,
  retainedText,
}: ConsequenceListProps) {
  return (
    <ListGroup>
      <ListRow
        title={removedTitle}
        subtitle={removedText}
        leading={<IconTile icon={icon} tone="danger" />}
      />
      <ListRow
        title="What stays"
        subtitle={retainedText}
        leading={<IconTile icon={CalendarCheck} tone="brand" />}
      />
    </ListGroup>
  );
}
