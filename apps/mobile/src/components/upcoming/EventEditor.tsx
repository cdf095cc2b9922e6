import Repeat from "lucide-react-native/icons/repeat";

import type { ManagedEventChanges } from "~/api/generated";
import { EventFieldsSheet } from "~/components/editors/EventFieldsSheet";
import { RecurrenceSheet } from "~/components/editors/RecurrenceSheet";
import { RemindersSheet } from "~/components/editors/RemindersSheet";
import { TimeSheet } from "~/components/editors/TimeSheet";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { useCalendars } from "~/hooks/useCalendars";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useUpdateEvent } from "~/hooks/useUpdateEvent";
import type { EventActionProps } from "./event-action-props";

export type EventEditorName = "fields" | "time" | "recurrence" | "reminders";

interface EventEditorProps extends EventActionProps {
  name: EventEditorName;
  /** Null changes a single event or a whole series. A recurrence always applies to the series. */
  occurrenceDate: string | null;
}

export function EventEditor({
  name,
  event,
  managedEvent,
  onDone,
  onClose,
  ...props
}: EventEditorProps) {
  const { formatEventDates } = useDateFormatter();
  const calendar = useCalendars().getCalendar(event.calendarId);
  const { mutate, isPending, error } = useUpdateEvent(managedEvent.id);
  const occurrenceDate = name === "recurrence" ? null : props.occurrenceDate;
  const subject = { eventId: managedEvent.id, occurrenceDate };
  const span = occurrenceDate === null ? managedEvent : event;
  const saveChanges = (changes: ManagedEventChanges) =>
    mutate({ ...changes, occurrenceDate }, { onSuccess: onDone });

  const sheetProps = {
    eventTitle: event.title,
    isSaving: isPending,
    error,
    onClose,
    children: managedEvent.recurrence && (
      <InlineMessage icon={Repeat} className="px-1">
        {occurrenceDate === null ? "Changes the whole series, from " : "Changes only "}
        {formatEventDates(span)}
      </InlineMessage>
    ),
  };

  switch (name) {
    case "fields":
      return <EventFieldsSheet fields={managedEvent} onSave={saveChanges} {...sheetProps} />;
    case "time":
      return (
        <TimeSheet
          subject={subject}
          span={span}
          color={calendar?.color}
          onSave={(newSpan) => saveChanges({ span: newSpan })}
          {...sheetProps}
        />
      );
    case "recurrence":
      return (
        <RecurrenceSheet
          subject={subject}
          schedule={managedEvent}
          onSave={saveChanges}
          {...sheetProps}
        />
      );
    case "reminders":
      return (
        <RemindersSheet
          span={event}
          reminderMinutes={managedEvent.reminderMinutes}
          keepsOneReminder={calendar?.account.provider === "microsoft"}
          onSave={(reminderMinutes) => saveChanges({ reminderMinutes })}
          {...sheetProps}
        />
      );
  }
}
