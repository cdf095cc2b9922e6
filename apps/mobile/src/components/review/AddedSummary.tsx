import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Check from "lucide-react-native/icons/check";
import Smartphone from "lucide-react-native/icons/smartphone";
import { View } from "react-native";

import type { CaptureResponse, DraftState } from "~/api/generated";
import { RingTile } from "~/components/ui/DottedRings";
import { EnterView } from "~/components/ui/EnterView";
import { Icon } from "~/components/ui/Icon";
import { Spinner } from "~/components/ui/Spinner";
import { StateMessage } from "~/components/ui/StateMessage";
import { useCalendars } from "~/hooks/useCalendars";
import { useInstallationId } from "~/hooks/useInstallationId";
import { usePartnerName } from "~/hooks/usePartnerName";
import { describeOutcome } from "~/utils/added-summary";
import { listChangeStatuses } from "~/utils/proposals";
import { formatCount, formatList } from "~/utils/text";

/** Returns the live drafts of `capture` in `state`, with the calendars that they target. */
function useDraftTargets(capture: CaptureResponse, state: DraftState) {
  const drafts = capture.drafts.filter(
    (draft) => draft.state === state && draft.managedEventId !== null,
  );
  const calendars = useCalendars().calendars.filter(({ id }) =>
    drafts.some(({ targetCalendarId }) => targetCalendarId === id),
  );
  return { drafts, calendars };
}

export function AddingSummary({ capture }: { capture: CaptureResponse }) {
  const installationId = useInstallationId();
  const { drafts, calendars } = useDraftTargets(capture, "adding");
  // This phone runs its own writes at once, since the app is open.
  const otherPhoneCalendarNames = calendars
    .filter(
      ({ account }) => account.provider === "device" && account.installationId !== installationId,
    )
    .map(({ name }) => name);

  if (capture.isWaitingForPhone && installationId && otherPhoneCalendarNames.length > 0) {
    return (
      <StateMessage
        icon={Smartphone}
        tone="warning"
        title="Open Daycatch to finish adding"
        message={`Only the phone with ${formatList(otherPhoneCalendarNames)} can add to it, so open the app there.`}
      />
    );
  }
  return (
    <StateMessage
      graphic={
        <RingTile>
          <Spinner size={36} />
        </RingTile>
      }
      title={`Adding ${formatCount(drafts.length + capture.addedCount, "event")}`}
      titleVariant="title"
      message="No need to wait. This finishes by itself."
    />
  );
}

export function AddedSummary({ capture }: { capture: CaptureResponse }) {
  const partnerName = usePartnerName();
  const calendarNames = useDraftTargets(capture, "added").calendars.map(({ name }) => name);
  const outcome = describeOutcome(capture, { calendarNames, partnerName });
  const changeStatuses = listChangeStatuses(capture.proposals);
  const hasUnconfirmedChange = changeStatuses.some((status) => status !== "confirmed");
  const isConfirmed =
    capture.addedCount > 0 || (changeStatuses.length > 0 && !hasUnconfirmedChange);

  const checkMark = (
    <EnterView>
      <View className="size-[88px] items-center justify-center rounded-pill bg-brand-solid">
        <Icon icon={Check} size={44} tone="inverse" strokeWidth={2.5} />
      </View>
    </EnterView>
  );
  return (
    <StateMessage
      icon={hasUnconfirmedChange ? CalendarClock : CalendarCheck}
      tone={changeStatuses.includes("failed") ? "warning" : "brand"}
      graphic={isConfirmed ? checkMark : undefined}
      titleVariant="title"
      {...outcome}
    />
  );
}
