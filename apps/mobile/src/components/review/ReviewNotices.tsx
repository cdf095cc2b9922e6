import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CloudOff from "lucide-react-native/icons/cloud-off";
import ListEnd from "lucide-react-native/icons/list-end";

import type { CaptureResponse, DraftResponse } from "~/api/generated";
import { DeviceCalendarNotice } from "~/components/calendars/DeviceCalendarNotice";
import { ReconnectBanner } from "~/components/calendars/ReconnectBanner";
import { StatusBanner } from "~/components/ui/StatusBanner";
import { useAccounts } from "~/hooks/useAccounts";
import { useCalendars } from "~/hooks/useCalendars";
import { needsReconnect } from "~/utils/accounts";
import { describeUnverifiedCalendars } from "~/utils/conflicts";
import { formatCount } from "~/utils/text";

// Each notice applies to the whole capture, and renders nothing when it does not apply.

export function DroppedEventsBanner({ capture: { droppedCount } }: { capture: CaptureResponse }) {
  if (droppedCount === 0) return null;
  return (
    <StatusBanner
      tone="warning"
      icon={ListEnd}
      title={`${formatCount(droppedCount, "more event")} didn’t fit`}
      message="The limit is 25. Capture the rest separately."
    />
  );
}

export function NoCalendarNotice({ drafts }: { drafts: readonly DraftResponse[] }) {
  if (drafts.every(({ targetCalendarId }) => targetCalendarId !== null)) return null;
  return (
    <>
      <StatusBanner
        tone="warning"
        icon={CalendarPlus}
        title="No calendar to add to"
        message="Your drafts will wait in the Inbox."
      />
      <DeviceCalendarNotice />
    </>
  );
}

export function UnverifiedCalendarsBanner({ drafts }: { drafts: readonly DraftResponse[] }) {
  const { getCalendar } = useCalendars();
  const { data: accounts = [] } = useAccounts();
  // A draft that targets a signed-out account has Reconnect on its own card.
  const signedOutAccounts = accounts.filter(
    (account) =>
      needsReconnect(account) &&
      drafts.every(({ targetCalendarId }) => getCalendar(targetCalendarId)?.account !== account),
  );
  const calendars = drafts
    .flatMap(({ check }) => check?.calendars ?? [])
    .filter(({ calendar }) =>
      signedOutAccounts.every((account) => account !== getCalendar(calendar.id)?.account),
    );
  const title = describeUnverifiedCalendars({ calendars });

  return (
    <>
      {signedOutAccounts.map((account) => (
        <ReconnectBanner key={account.id} account={account} />
      ))}
      {title !== undefined && (
        <StatusBanner
          tone="warning"
          icon={CloudOff}
          title={title}
          message="There may be an overlap that we can’t see."
        />
      )}
    </>
  );
}
