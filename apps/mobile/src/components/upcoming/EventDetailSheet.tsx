import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import UsersRound from "lucide-react-native/icons/users-round";

import type { EventResponse, ManagedEventResponse } from "~/api/generated";
import { ActionButton } from "~/components/ui/ActionButton";
import { ButtonRow } from "~/components/ui/ButtonRow";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { SkeletonGroup } from "~/components/ui/SkeletonRow";
import { useCalendars } from "~/hooks/useCalendars";
import { useIsOnline } from "~/hooks/useIsOnline";
import type { useManagedEvent } from "~/hooks/useManagedEvent";
import type { AccountCalendar } from "~/utils/accounts";
import { EventConflicts } from "./EventConflicts";
import { EventSource } from "./EventSource";
import { EventSummary } from "./EventSummary";
import { EventWrites } from "./EventWrites";

interface EventDetailSheetProps {
  event: EventResponse;
  conflictingEvents: EventResponse[];
  query: ReturnType<typeof useManagedEvent>;
  onEdit: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function EventDetailSheet({
  event,
  conflictingEvents,
  query,
  onEdit,
  onDelete,
  onClose,
}: EventDetailSheetProps) {
  const calendar = useCalendars().getCalendar(event.calendarId);
  const managedEvent = query.data;
  const isDisabled = !useIsOnline() || !managedEvent;
  const readOnlyReason = getReadOnlyReason(event, managedEvent, calendar);

  return (
    <ModalSheet
      title={event.title}
      subtitle={calendar?.label ?? "Not on a calendar yet"}
      subtitleDotColor={calendar?.color}
      onClose={onClose}
      footer={
        readOnlyReason === undefined && (
          <ButtonRow>
            <ActionButton
              label="Edit"
              icon={Pencil}
              variant="secondary"
              disabled={isDisabled}
              onPress={onEdit}
            />
            <ActionButton
              label="Delete"
              icon={Trash2}
              variant="dangerTint"
              disabled={isDisabled}
              onPress={onDelete}
            />
          </ButtonRow>
        )
      }
    >
      <EventSummary event={event} managedEvent={managedEvent} />
      {event.managedEventId !== null && <QueryStatusBanner query={query} subject="the details" />}
      {conflictingEvents.length > 0 && <EventConflicts events={conflictingEvents} />}
      {query.isLoading && <SkeletonGroup rowCount={2} />}
      {managedEvent && <EventWrites event={managedEvent} />}
      {managedEvent && <EventSource event={managedEvent} />}
      {readOnlyReason !== undefined && (
        <InlineMessage icon={event.fromPartnerName ? UsersRound : Lock} className="px-1 pb-2">
          {readOnlyReason}
        </InlineMessage>
      )}
    </ModalSheet>
  );
}

function getReadOnlyReason(
  event: EventResponse,
  managedEvent: ManagedEventResponse | undefined,
  calendar: AccountCalendar | undefined,
): string | undefined {
  if (event.fromPartnerName !== null) return `${event.fromPartnerName} shared this with you.`;
  if (calendar?.writable === false) return `${calendar.name} is read-only.`;
  if (event.managedEventId === null) return "To change this event, open your calendar app.";
  return managedEvent?.isEditable === false ? "This event can’t be changed here." : undefined;
}
