import type { DraftResponse } from "~/api/generated";
import { CalendarSelectSheet } from "~/components/calendars/CalendarSelectSheet";
import { EventFieldsSheet } from "~/components/editors/EventFieldsSheet";
import { RecurrenceSheet } from "~/components/editors/RecurrenceSheet";
import { RemindersSheet } from "~/components/editors/RemindersSheet";
import { TimeSheet } from "~/components/editors/TimeSheet";
import { useCalendars } from "~/hooks/useCalendars";
import type { DraftEditChanges } from "~/utils/drafts";

export type DraftEditorName = "fields" | "time" | "recurrence" | "reminders" | "calendar";

export interface DraftEditorTarget {
  draftId: string;
  name: DraftEditorName;
}

export interface DraftControlProps {
  draft: DraftResponse;
  onChange: (changes: DraftEditChanges) => void;
}

interface DraftEditorProps extends DraftControlProps {
  name: DraftEditorName;
  onClose: () => void;
}

export function DraftEditor({ name, draft, onChange, onClose }: DraftEditorProps) {
  const calendar = useCalendars().getCalendar(draft.targetCalendarId);
  const subject = { draftId: draft.id };
  const sheetProps = { eventTitle: draft.title, onClose };

  function saveChanges(changes: DraftEditChanges) {
    onChange(changes);
    onClose();
  }

  switch (name) {
    case "fields":
      return <EventFieldsSheet fields={draft} onSave={saveChanges} onClose={onClose} />;
    case "time":
      return (
        <TimeSheet
          subject={subject}
          span={draft}
          color={calendar?.color}
          onSave={(span) => saveChanges({ span })}
          {...sheetProps}
        />
      );
    case "recurrence":
      return (
        <RecurrenceSheet subject={subject} schedule={draft} onSave={saveChanges} {...sheetProps} />
      );
    case "reminders":
      return (
        <RemindersSheet
          span={draft}
          reminderMinutes={draft.reminderMinutes}
          keepsOneReminder={calendar?.account.provider === "microsoft"}
          onSave={(reminderMinutes) => saveChanges({ reminderMinutes })}
          {...sheetProps}
        />
      );
    case "calendar":
      return (
        <CalendarSelectSheet
          title="Calendar"
          subtitle={draft.title}
          selectedId={draft.targetCalendarId}
          onSelect={(targetCalendarId) => onChange({ targetCalendarId })}
          onClose={onClose}
        />
      );
  }
}
