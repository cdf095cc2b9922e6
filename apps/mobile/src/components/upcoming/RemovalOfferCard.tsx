import CalendarX from "lucide-react-native/icons/calendar-x";

import type { RemovalOfferResponse } from "~/api/generated";
import { ActionButton } from "~/components/ui/ActionButton";
import { ButtonRow } from "~/components/ui/ButtonRow";
import { EnterView } from "~/components/ui/EnterView";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { WarningNotice } from "~/components/ui/WarningNotice";
import { useAnswerRemovalOffer } from "~/hooks/useAnswerRemovalOffer";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useIsOnline } from "~/hooks/useIsOnline";
import { usePartnerName } from "~/hooks/usePartnerName";
import { listCopyNames } from "~/utils/event-writes";
import { formatList } from "~/utils/text";

/** Offers to remove the work block and partner copy of an event deleted in the calendar app. */
export function RemovalOfferCard({ offer }: { offer: RemovalOfferResponse }) {
  const { formatEventDates } = useDateFormatter();
  const copyNames = listCopyNames(offer, usePartnerName());
  const isOnline = useIsOnline();
  const { mutate, isPending, variables: isAccepted, error } = useAnswerRemovalOffer(offer.id);
  const pronoun = copyNames.length > 1 ? "both" : "it";
  const summary = offer.isSeries
    ? "The series is off your calendar."
    : `It was on ${formatEventDates(offer)}.`;
  const getAnswerProps = (accept: boolean) => ({
    size: "compact" as const,
    loading: isPending && isAccepted === accept,
    disabled: !isOnline || (isPending && isAccepted !== accept),
    onPress: () => mutate(accept),
  });

  return (
    <EnterView style={{ marginBottom: 8 }}>
      <WarningNotice
        icon={CalendarX}
        title={`“${offer.title}” was deleted`}
        message={`${summary} Remove ${formatList(copyNames)} too?`}
      >
        <ErrorBanner error={error} />
        <ButtonRow>
          <ActionButton label={`Keep ${pronoun}`} variant="secondary" {...getAnswerProps(false)} />
          <ActionButton label={`Remove ${pronoun}`} variant="warning" {...getAnswerProps(true)} />
        </ButtonRow>
      </WarningNotice>
    </EnterView>
  );
}
