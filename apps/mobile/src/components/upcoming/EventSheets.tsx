import { useState } from "react";

import type { EventResponse } from "~/api/generated";
import { useManagedEvent } from "~/hooks/useManagedEvent";
import { DeleteEventSheet } from "./DeleteEventSheet";
import { EditEventSheet } from "./EditEventSheet";
import { EventDetailSheet } from "./EventDetailSheet";

interface EventSheetsProps {
  event: EventResponse;
  conflictingEvents: EventResponse[];
  onClose: () => void;
}

/** Shows the details of `event`. Cancelling an edit or a deletion returns to them. */
export function EventSheets({ event, conflictingEvents, onClose }: EventSheetsProps) {
  const [action, setAction] = useState<"edit" | "delete" | null>(null);
  const query = useManagedEvent(event.managedEventId);

  if (action && query.data) {
    const ActionSheet = action === "edit" ? EditEventSheet : DeleteEventSheet;
    return (
      <ActionSheet
        event={event}
        managedEvent={query.data}
        onDone={onClose}
        onClose={() => setAction(null)}
      />
    );
  }
  return (
    <EventDetailSheet
      event={event}
      conflictingEvents={conflictingEvents}
      query={query}
      onEdit={() => setAction("edit")}
      onDelete={() => setAction("delete")}
      onClose={onClose}
    />
  );
}
