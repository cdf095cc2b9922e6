import Unplug from "lucide-react-native/icons/unplug";

import type { AccountResponse } from "~/api/generated";
import { StatusBanner } from "~/components/ui/StatusBanner";
import { getProviderName } from "~/utils/accounts";
import { ReconnectButton } from "./ReconnectButton";

function describeUncheckedCalendars({ calendars, accountLabel }: AccountResponse): string {
  const names = calendars.filter((calendar) => calendar.includeInConflicts).map(({ name }) => name);
  if (names.length === 0) return accountLabel;
  return names.length === 1
    ? `${names[0]} isn’t being checked`
    : `${names.length} calendars aren’t being checked`;
}

export function ReconnectBanner({
  account,
  className,
}: {
  account: AccountResponse;
  className?: string;
}) {
  return (
    <StatusBanner
      tone="warning"
      icon={Unplug}
      title={`${getProviderName(account)} signed out`}
      message={describeUncheckedCalendars(account)}
      className={className}
    >
      <ReconnectButton account={account} variant="warning" />
    </StatusBanner>
  );
}
