import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { View } from "react-native";

import type { ProposalResponse } from "~/api/generated";
import { CheckWarnings } from "~/components/editors/CheckWarnings";
import { ActionButton } from "~/components/ui/ActionButton";
import { AppText } from "~/components/ui/AppText";
import { ButtonRow } from "~/components/ui/ButtonRow";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { IconTile } from "~/components/ui/IconTile";
import { Card } from "~/components/ui/ListGroup";
import { useAnswerButtons } from "~/hooks/useAnswerButtons";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useAnswerProposal } from "~/hooks/useReviewActions";
import type { Tone } from "~/theme/tokens";
import { hasCheckWarning } from "~/utils/conflicts";
import { isSameSpan } from "~/utils/spans";
import { SourceQuote } from "./SourceQuote";
import { WarningPanel } from "./WarningPanel";

const KINDS = {
  move: { verb: "Move", icon: CalendarClock, tone: "warning", buttonVariant: "warning" },
  cancel: { verb: "Remove", icon: CalendarX, tone: "danger", buttonVariant: "danger" },
} as const;

interface ProposalCardProps {
  captureId: string;
  proposal: ProposalResponse;
}

export function ProposalCard({ captureId, proposal }: ProposalCardProps) {
  const answer = useAnswerProposal(captureId, proposal.id);
  const { acceptProps, declineProps } = useAnswerButtons(answer);
  const { title, isSeries, previousSpan, newSpan, newLocation, sourceQuote, check } = proposal;
  const { formatEventDateTime } = useDateFormatter();
  const { verb, icon, tone, buttonVariant } = KINDS[proposal.kind];
  const heading = `${verb} ${title}?`;

  return (
    <Card role="group" aria-label={heading} className="gap-2 p-2">
      <View className="gap-3 p-2">
        <View className="flex-row items-center gap-3">
          <IconTile icon={icon} tone={tone} />
          <View className="flex-1">
            <AppText variant="subheading" numberOfLines={3}>
              {heading}
            </AppText>
            <AppText variant="detail" tone="secondary">
              {isSeries ? "Every time it repeats" : "Just this event"}
            </AppText>
          </View>
        </View>
        {sourceQuote !== null && <SourceQuote quote={sourceQuote} />}
      </View>
      <View className="gap-1.5 rounded-field bg-canvas p-3">
        {newSpan && !isSameSpan(newSpan, previousSpan) ? (
          <>
            <DetailLine label="From" text={formatEventDateTime(previousSpan)} tone="secondary" />
            <DetailLine label="To" text={formatEventDateTime(newSpan)} />
          </>
        ) : (
          <DetailLine label={newSpan ? "Still" : "Was"} text={formatEventDateTime(previousSpan)} />
        )}
        {newLocation !== null && <DetailLine label="Now at" text={newLocation} />}
      </View>
      {check && hasCheckWarning(check) && (
        <WarningPanel>
          <CheckWarnings check={check} isSeries={isSeries} />
        </WarningPanel>
      )}
      <ErrorBanner error={answer.error} />
      <ButtonRow>
        <ActionButton
          label="Keep as is"
          variant="secondary"

          {...declineProps}
        />
        <ActionButton
          label={`${verb} ${isSeries ? "all" : "it"}`}
          variant={buttonVariant}

          {...acceptProps}
        />
      </ButtonRow>
    </Card>
  );
}

function DetailLine({ label, text, tone }: { label: string; text: string; tone?: Tone }) {
  return (
    <View accessible className="flex-row items-baseline gap-2">
      <AppText variant="detail" tone="tertiary" className="min-w-12">
        {label}
      </AppText>
      <AppText variant="subtitle" weight="medium" tone={tone} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
