import type { ProposalResponse } from "~/api/generated";
import { ListGroup } from "~/components/ui/ListGroup";
import { Section } from "~/components/ui/SectionHeading";
import { StatusBadge } from "~/components/ui/StatusBadge";
import { EventSummaryRow } from "./EventSummaryRow";

const APPLIED_BADGES = {
  move: { label: "Moved", tone: "brand" },
  cancel: { label: "Removed", tone: "danger" },
} as const;

export function AnsweredProposals({ proposals }: { proposals: readonly ProposalResponse[] }) {
  const answeredProposals = proposals.filter(({ state }) => state !== "pending");
  if (answeredProposals.length === 0) return null;

  return (
    <Section title="Changes">
      <ListGroup>
        {answeredProposals.map(({ id, kind, state, title, previousSpan, newSpan }) => {
          const isApplied = state === "applied";
          const span = isApplied && newSpan ? newSpan : previousSpan;
          const badge = isApplied ? APPLIED_BADGES[kind] : { label: "Kept" };
          return (
            <EventSummaryRow
              key={id}
              event={{ title, ...span }}
              trailing={<StatusBadge {...badge} />}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
