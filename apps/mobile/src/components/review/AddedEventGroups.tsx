import { compareAsc } from "date-fns/compareAsc";

import type { DraftResponse } from "~/api/generated";
import { ListGroup } from "~/components/ui/ListGroup";
import { Section } from "~/components/ui/SectionHeading";
import { useCalendars } from "~/hooks/useCalendars";
import { isOpenDraft } from "~/utils/drafts";
import { parseApiDate } from "~/utils/event-times";
import { AddedEventRow } from "./AddedEventRow";

/** Lists those of `drafts` that were sent to a calendar, in one section per calendar. */
export function AddedEventGroups({ drafts }: { drafts: readonly DraftResponse[] }) {
  const { getCalendar } = useCalendars();
  const sentDrafts = drafts
    .filter((draft) => !isOpenDraft(draft))
    .sort((first, second) => compareAsc(parseApiDate(first.start), parseApiDate(second.start)));
  const calendarIds = [...new Set(sentDrafts.map(({ targetCalendarId }) => targetCalendarId))];

  return calendarIds.map((calendarId) => {
    const calendarDrafts = sentDrafts.filter(
      ({ targetCalendarId }) => targetCalendarId === calendarId,
    );
    const verb = calendarDrafts.every(({ state }) => state === "added") ? "Added" : "Adding";
    return (
      <Section
        key={String(calendarId)}
        title={`${verb} to ${getCalendar(calendarId)?.name ?? "your calendar"}`}
      >
        <ListGroup>
          {calendarDrafts.map((draft) => (
            <AddedEventRow key={draft.id} draft={draft} />
          ))}
        </ListGroup>
      </Section>
    );
  });
}
