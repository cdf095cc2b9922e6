import type { LucideIcon } from "lucide-react-native";
import Briefcase from "lucide-react-native/icons/briefcase";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Users from "lucide-react-native/icons/users";
import { View } from "react-native";

import { getErrorMessage } from "~/api/api-error";
import type { DraftResponse, EventWritesResponse } from "~/api/generated";
import { ReconnectButton } from "~/components/calendars/ReconnectButton";
import { ActionButton } from "~/components/ui/ActionButton";
import { Icon } from "~/components/ui/Icon";
import { ErrorText, InlineMessage } from "~/components/ui/InlineMessage";
import { Spinner } from "~/components/ui/Spinner";
import { useCalendars } from "~/hooks/useCalendars";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useMe } from "~/hooks/useMe";
import { usePartnerName } from "~/hooks/usePartnerName";
import { useRetryEvent } from "~/hooks/useRetryEvent";
import { needsReconnect } from "~/utils/accounts";
import { EventSummaryRow } from "./EventSummaryRow";

export function AddedEventRow({ draft }: { draft: DraftResponse }) {
  const { managedEventId, writes } = draft;
  if (managedEventId === null || writes === null) {
    return <EventSummaryRow event={draft} note="Deleted since" />;
  }

  return (
    <View>
      <EventSummaryRow event={draft} trailing={<WriteIndicators writes={writes} />} />
      {writes.workBlock?.status === "waiting_for_phone" && (
        <InlineMessage icon={Smartphone} className="px-4 pb-3">
          The work block is waiting for the phone with that calendar.
        </InlineMessage>
      )}
      <WriteFailures eventId={managedEventId} title={draft.title} writes={writes} />
    </View>
  );
}

function WriteIndicators({
  writes: { primary, workBlock, partnerCopy },
}: {
  writes: EventWritesResponse;
}) {
  const partnerName = usePartnerName();
  const isBlocked = workBlock?.status === "confirmed";
  const isShared = partnerCopy?.status === "confirmed";

  return (
    <View className="flex-row items-center gap-2">
      {isBlocked && <LabelledIcon icon={Briefcase} label="Blocked at work" />}
      {isShared && <LabelledIcon icon={Users} label={`Sent to ${partnerName}`} />}
      {primary?.status === "waiting_for_phone" && (
        <LabelledIcon icon={Smartphone} label="Waiting for the phone" />
      )}
      {primary?.status === "pending" && <Spinner label="Saving" />}
      {primary?.status === "confirmed" && !isBlocked && !isShared && (
        <Icon icon={CircleCheck} tone="brand" />
      )}
    </View>
  );
}

function LabelledIcon({ icon, label }: { icon: LucideIcon; label: string }) {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon icon={icon} size={15} tone="secondary" />
    </View>
  );
}

interface WriteFailuresProps {
  eventId: string;
  title: string;
  writes: EventWritesResponse;
}

function WriteFailures({ eventId, title, writes }: WriteFailuresProps) {
  const partnerName = usePartnerName();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useRetryEvent(eventId);
  const workAccount = useCalendars().getCalendar(useMe().data?.workCalendarId)?.account;
  const failures = [
    { summary: "Your change isn’t saved.", write: writes.primary },
    { summary: "Not blocked at work.", write: writes.workBlock },
    { summary: `Not sent to ${partnerName}.`, write: writes.partnerCopy },
  ].filter(({ write }) => write?.status === "failed");
  if (failures.length === 0) return null;

  return (
    <View className="flex-row items-center gap-3 px-4 pb-3">
      <View className="flex-1 gap-1.5">
        {failures.map(({ summary, write }) => (
          <InlineMessage key={summary} icon={TriangleAlert} tone="warning">
            {summary} {write?.errorMessage}
          </InlineMessage>
        ))}
        <ErrorText>{error && getErrorMessage(error)}</ErrorText>
      </View>
      {writes.workBlock?.status === "failed" && workAccount && needsReconnect(workAccount) ? (
        <ReconnectButton account={workAccount} />
      ) : (
        <ActionButton
          label="Retry"
          accessibilityLabel={`Retry ${title}`}
          variant="secondary"
          size="compact"
          loading={isPending}
          disabled={!isOnline}
          onPress={() => mutate()}
        />
      )}
    </View>
  );
}
