import Bell from "lucide-react-native/icons/bell";
import Clock from "lucide-react-native/icons/clock";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import Repeat from "lucide-react-native/icons/repeat";
import { useState } from "react";

import { IconTile } from "~/components/ui/IconTile";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { usePartnerName } from "~/hooks/usePartnerName";
import { listCopyNames } from "~/utils/event-writes";
import { describeRecurrence } from "~/utils/recurrence";
import { summarizeReminders } from "~/utils/reminders";
import { formatList } from "~/utils/text";
import type { EventActionProps } from "./event-action-props";
import { EventEditor, type EventEditorName } from "./EventEditor";
import { ScopeControl, type ChangeScope } from "./ScopeControl";

export function EditEventSheet({ event, managedEvent, onDone, onClose }: EventActionProps) {
  const formatter = useDateFormatter();
  const copyNames = listCopyNames(event, usePartnerName());
  const [scope, setScope] = useState<ChangeScope>("occurrence");
  const [editorName, setEditorName] = useState<EventEditorName | null>(null);
  const occurrenceDate = scope === "occurrence" ? event.occurrenceDate : null;
  const getRowProps = (name: EventEditorName) => ({
    chevron: true,
    subtitleLineLimit: 1,
    onPress: () => setEditorName(name),
  });

  if (editorName) {
    return (
      <EventEditor
        name={editorName}
        event={event}
        managedEvent={managedEvent}
        occurrenceDate={occurrenceDate}
        onDone={onDone}
        onClose={() => setEditorName(null)}
      />
    );
  }
  return (
    <ModalSheet title="Edit event" subtitle={event.title} onClose={onClose}>
      {event.occurrenceDate !== null && <ScopeControl value={scope} onChange={setScope} />}
      <ListGroup>
        <ListRow
          title="Date and time"
          subtitle={
            scope === "series"
              ? formatter.formatEventTime(event)
              : formatter.formatEventDateTime(event)
          }
          leading={<IconTile icon={Clock} />}
          {...getRowProps("time")}
        />
        <ListRow
          title="Title, place and notes"
          subtitle={[managedEvent.title, managedEvent.location].filter(Boolean).join(" · ")}
          leading={<IconTile icon={Pencil} />}
          {...getRowProps("fields")}
        />
        <ListRow
          title="Reminders"
          subtitle={summarizeReminders(managedEvent.reminderMinutes)}
          leading={<IconTile icon={Bell} />}
          {...getRowProps("reminders")}
        />
        <ListRow
          title="Repeat"
          subtitle={describeRecurrence(managedEvent, formatter)}
          leading={<IconTile icon={Repeat} />}
          {...getRowProps("recurrence")}
        />
      </ListGroup>
      {copyNames.length > 0 && (
        <InlineMessage icon={Link} className="px-1 pb-2">
          Daycatch updates {formatList(copyNames)} too.
        </InlineMessage>
      )}
    </ModalSheet>
  );
}
