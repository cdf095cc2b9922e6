import CalendarX from "lucide-react-native/icons/calendar-x";

import type { RemovalOfferResponse } from "~/api/generated";
import { ActionButton } from "~/components/ui/ActionButton";
import { ButtonRow } from "~/components/ui/ButtonRow";
import { EnterView } from "~/components/ui/EnterView";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { WarningNotice } from "~/components/ui/WarningNotice";
import { useAnswerButtons } from "~/hooks/useAnswerButtons";
import { useAnswerRemovalOffer } from "~/hooks/useAnswerRemovalOffer";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { usePartnerName } from "~/hooks/usePartnerName";
import { listCopyNames } from "~/utils/event-writes";
import { formatList } from "~/utils/text";

/** Offers to remove the work block and partner copy of an event deleted in the calendar app. */
export function RemovalOfferCard({ offer }: { offer: RemovalOfferResponse }) {
  const { formatEventDates } = useDateFormatter();
  const copyNames = listCopyNames(offer, usePartnerName());
  const answer = useAnswerRemovalOffer(offer.id);
  const { acceptProps, declineProps } = useAnswerButtons(answer);
  const pronoun = copyNames.length > 1 ? "both" : "it";
  const summary = offer.isSeries
    ? "The series is off your calendar."
    : `It was on ${formatEventDates(offer)}.`;

  return (
    <EnterView style={{ marginBottom: 8 }}>
      <WarningNotice
        icon={CalendarX}
        title={`“${offer.title}” was deleted`}
        message={`${summary} Remove ${formatList(copyNames)} too?`}
      >
        <ErrorBanner error={answer.error} />
        <ButtonRow>
          <ActionButton label={`Keep ${pronoun}`} variant="secondary" {...declineProps} />
          <ActionButton label={`Remove ${pronoun}`} variant="warning" {...acceptProps} />
        </ButtonRow>
      </WarningNotice>
    </EnterView>
  );
}
