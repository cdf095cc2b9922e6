import type { ProposalResponse } from "~/api/generated";
import { ListGroup } from "~/components/ui/ListGroup";
import { Section } from "~/components/ui/SectionHeading";
import { StatusBadge } from "~/components/ui/StatusBadge";
import { getChangeStatus } from "~/utils/proposals";
import { EventSummaryRow } from "./EventSummaryRow";

const CONFIRMED_BADGES = {
  move: { label: "Moved", tone: "brand" },
  cancel: { label: "Removed", tone: "danger" },
} as const;

const UNCONFIRMED_BADGES = {
  pending: { label: "Saving" },
  waiting_for_phone: { label: "Waiting" },
  failed: { label: "Not saved", tone: "warning" },
} as const;

export function AnsweredProposals({ proposals }: { proposals: readonly ProposalResponse[] }) {
  const answeredProposals = proposals.filter(({ state }) => state !== "pending");
  if (answeredProposals.length === 0) return null;

  return (
    <Section title="Changes">
      <ListGroup>
        {answeredProposals.map((proposal) => (
          <ProposalRow key={proposal.id} proposal={proposal} />
        ))}
      </ListGroup>
    </Section>
  );
}

function ProposalRow({ proposal }: { proposal: ProposalResponse }) {
  const { kind, state, title, previousSpan, newSpan, writes } = proposal;
  if (state === "dismissed") {
    return (
      <EventSummaryRow event={{ title, ...previousSpan }} trailing={<StatusBadge label="Kept" />} />
    );
  }

  const status = getChangeStatus(proposal);
  const badge = status === "confirmed" ? CONFIRMED_BADGES[kind] : UNCONFIRMED_BADGES[status];
  return (
    <EventSummaryRow
      event={{ title, ...(newSpan ?? previousSpan) }}
      note={writes?.primary?.errorMessage ?? undefined}
      trailing={<StatusBadge {...badge} />}
    />
  );
}
