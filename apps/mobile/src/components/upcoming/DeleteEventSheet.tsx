import { useState } from "react";

import { ConfirmationSheet } from "~/components/ui/ConfirmationSheet";
import { ListGroup } from "~/components/ui/ListGroup";
import { CheckRow } from "~/components/ui/SelectionRows";
import { useCalendars } from "~/hooks/useCalendars";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useDeleteEvent } from "~/hooks/useDeleteEvent";
import { usePartnerName } from "~/hooks/usePartnerName";
import type { EventActionProps } from "./event-action-props";
import { ScopeControl, type ChangeScope } from "./ScopeControl";

/** By the number of copies that are removed with the event. */
const SINGLE_EVENT_LABELS = ["Delete event", "Delete both", "Delete all three"] as const;
const SERIES_LABELS = { occurrence: "Delete this one", series: "Delete the whole series" };

export function DeleteEventSheet({ event, managedEvent, onDone, onClose }: EventActionProps) {
  const { formatEventDates, formatEventTime } = useDateFormatter();
  const calendarLabel = useCalendars().getCalendar(event.calendarId)?.label ?? "your calendar";
  const partnerName = usePartnerName();
  const { mutate, isPending, error } = useDeleteEvent(managedEvent.id);
  const { workBlock, partnerCopy } = managedEvent.writes;
  const [scope, setScope] = useState<ChangeScope>("occurrence");
  const [removeWorkBlock, setRemoveWorkBlock] = useState(workBlock !== null);
  const [removePartnerCopy, setRemovePartnerCopy] = useState(partnerCopy !== null);

  const isSeries = event.occurrenceDate !== null;
  const occurrenceDate = scope === "occurrence" ? event.occurrenceDate : null;
  const seriesSubject = scope === "series" ? "Every date" : `Only ${formatEventDates(event)}`;
  const copyCount = Number(removeWorkBlock) + Number(removePartnerCopy);
  const singleEventLabel = SINGLE_EVENT_LABELS[copyCount] ?? SINGLE_EVENT_LABELS[0];

  return (
    <ConfirmationSheet
      title={`Delete ${event.title}?`}
      subtitle={`${isSeries ? seriesSubject : "It"} will be removed from ${calendarLabel}.`}
      confirmLabel={isSeries ? SERIES_LABELS[scope] : singleEventLabel}
      cancelLabel="Keep event"
      loading={isPending}
      error={error}
      onConfirm={() =>
        mutate({ occurrenceDate, removeWorkBlock, removePartnerCopy }, { onSuccess: onDone })
      }
      onClose={onClose}
    >
      {isSeries && <ScopeControl value={scope} onChange={setScope} />}
      {(workBlock ?? partnerCopy) && (
        <ListGroup>
          {workBlock && (
            <CheckRow
              title="Also remove the work block"
              subtitle={
                removeWorkBlock
                  ? `“${workBlock.title}” · ${formatEventTime(event)}`
                  : "The block stays on your work calendar"
              }
              checked={removeWorkBlock}
              onChange={setRemoveWorkBlock}
            />
          )}
          {partnerCopy && (
            <CheckRow
              title={`Also remove ${partnerName}’s copy`}
              subtitle={
                removePartnerCopy
                  ? `We’ll let ${partnerName} know`
                  : `The copy stays on ${partnerName}’s calendar`
              }
              checked={removePartnerCopy}
              onChange={setRemovePartnerCopy}
            />
          )}
        </ListGroup>
      )}
    </ConfirmationSheet>
  );
}
