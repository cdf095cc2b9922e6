import Unplug from "lucide-react-native/icons/unplug";
import { View } from "react-native";

import type { DraftResponse } from "~/api/generated";
import { DeviceCalendarNotice } from "~/components/calendars/DeviceCalendarNotice";
import { ReconnectButton } from "~/components/calendars/ReconnectButton";
import { AppText } from "~/components/ui/AppText";
import { Icon } from "~/components/ui/Icon";
import { useCalendars } from "~/hooks/useCalendars";
import { getProviderName } from "~/utils/accounts";
import { WarningPanel } from "./WarningPanel";

/** Renders nothing while the draft's calendar can be written to. */
export function CalendarAccessNotice({ draft }: { draft: DraftResponse }) {
  const account = useCalendars().getCalendar(draft.targetCalendarId)?.account;
  if (account?.provider === "device") return <DeviceCalendarNotice />;
  if (!account || !draft.needsReconnect) return null;

  return (
    <WarningPanel>
      <View accessible className="flex-row gap-2">
        <Icon icon={Unplug} size={18} tone="warning" />
        <View className="flex-1 gap-0.5">
          <AppText variant="subtitle" weight="semibold" tone="warning">
            Reconnect to add
          </AppText>
          <AppText variant="detail" tone="secondary">
            {getProviderName(account)} signed you out. Sign in again, or pick another calendar.
          </AppText>
        </View>
      </View>
      <ReconnectButton account={account} variant="warning" />
    </WarningPanel>
  );
}
