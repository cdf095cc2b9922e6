import type { LucideIcon } from "lucide-react-native";
import Briefcase from "lucide-react-native/icons/briefcase";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Check from "lucide-react-native/icons/check";
import Smartphone from "lucide-react-native/icons/smartphone";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactNode } from "react";

import type { ManagedEventResponse, WriteResponse } from "~/api/generated";
import { ActionButton } from "~/components/ui/ActionButton";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { Icon } from "~/components/ui/Icon";
import { IconTile } from "~/components/ui/IconTile";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { Spinner } from "~/components/ui/Spinner";
import { useIsOnline } from "~/hooks/useIsOnline";
import { usePartnerName } from "~/hooks/usePartnerName";
import { useRetryEvent } from "~/hooks/useRetryEvent";
import { describeWorkBlock, WAITING_FOR_PHONE_TEXT } from "~/utils/event-writes";

/** Lists the work block, the partner copy and, until it is confirmed, the event's own write. */
export function EventWrites({ event }: { event: ManagedEventResponse }) {
  const partnerName = usePartnerName();
  const isOnline = useIsOnline();
  const retry = useRetryEvent(event.id);
  const { primary, workBlock, partnerCopy } = event.writes;
  const isPrimaryListed = primary !== null && primary.status !== "confirmed";
  if (!isPrimaryListed && !workBlock && !partnerCopy) return null;

  const retryButton = (
    <ActionButton
      label="Retry"
      size="compact"
      variant="secondary"
      disabled={!isOnline}
      loading={retry.isPending}
      onPress={() => retry.mutate()}
    />
  );

  return (
    <>
      <ListGroup>
        {isPrimaryListed && (
          <WriteRow
            write={primary}
            icon={CalendarDays}
            titles={{
              confirmed: "Saved",
              pending: "Saving to your calendar",
              failed: "Not saved yet",
            }}
            retryButton={retryButton}
          />
        )}
        {workBlock && (
          <WriteRow
            write={workBlock}
            icon={Briefcase}
            titles={{
              confirmed: "Blocked at work",
              pending: "Saving the work block",
              failed: "Work block not saved",
            }}
            detail={describeWorkBlock(workBlock)}
            retryButton={retryButton}
          />
        )}
        {partnerCopy && (
          <WriteRow
            write={partnerCopy}
            icon={UsersRound}
            titles={{
              confirmed: `Shared with ${partnerName}`,
              pending: `Sending to ${partnerName}`,
              failed: `Not sent to ${partnerName}`,
            }}
            detail={`A copy is on ${partnerName}’s calendar`}
            retryButton={retryButton}
          />
        )}
      </ListGroup>
      <ErrorBanner error={retry.error} title="Couldn’t retry that" />
    </>
  );
}

interface WriteRowProps {
  write: WriteResponse;
  icon: LucideIcon;
  titles: Record<"confirmed" | "pending" | "failed", string>;
  /** Shown once the write is confirmed. */
  detail?: string;
  retryButton: ReactNode;
}

function WriteRow({ write, icon, titles, detail, retryButton }: WriteRowProps) {
  const tile = <IconTile icon={icon} tone={write.status === "failed" ? "danger" : "neutral"} />;

  switch (write.status) {
    case "confirmed":
      return (
        <ListRow
          title={titles.confirmed}
          subtitle={detail}
          leading={tile}
          trailing={<Icon icon={Check} tone="brand" />}
        />
      );
    case "pending":
      return <ListRow title={titles.pending} leading={tile} trailing={<Spinner />} />;
    case "waiting_for_phone":
      return (
        <ListRow
          title={titles.pending}
          subtitle={WAITING_FOR_PHONE_TEXT}
          leading={tile}
          trailing={<Icon icon={Smartphone} tone="warning" />}
        />
      );
    case "failed":
      return (
        <ListRow
          title={titles.failed}
          subtitle={write.errorMessage}
          leading={tile}
          action={retryButton}
        />
      );
  }
}
