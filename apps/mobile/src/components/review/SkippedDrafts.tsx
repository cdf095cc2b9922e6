import Plus from "lucide-react-native/icons/plus";

import type { DraftResponse } from "~/api/generated";
import { IconButton } from "~/components/ui/IconButton";
import { ListGroup } from "~/components/ui/ListGroup";
import { Section } from "~/components/ui/SectionHeading";
import type { DraftEdits } from "~/hooks/useDraftEdits";
import { useIsOnline } from "~/hooks/useIsOnline";
import { describeDuplicate, isOpenDraft } from "~/utils/drafts";
import { EventSummaryRow } from "./EventSummaryRow";

/** Lists the drafts that an add left out. Selecting one returns the capture to Review. */
export function SkippedDrafts({ edits }: { edits: DraftEdits }) {
  const isOnline = useIsOnline();
  const drafts = edits.drafts.filter(isOpenDraft);
  if (drafts.length === 0) return null;

  return (
    <Section title="Left out">
      <ListGroup>
        {drafts.map((draft) => (
          <EventSummaryRow
            key={draft.id}
            event={draft}
            note={describeReason(draft)}
            action={
              <IconButton
                icon={Plus}
                label={`Review ${draft.title} again`}
                variant="plain"
                disabled={!isOnline || draft.selected}
                onPress={() => edits.editDraft(draft.id, { selected: true })}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function describeReason({ duplicate, selected, needsReconnect }: DraftResponse): string {
  if (duplicate) return describeDuplicate(duplicate);
  return selected && needsReconnect ? "Reconnect to add" : "Skipped";
}
