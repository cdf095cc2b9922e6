import { useRouter } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";

import { ActionButton } from "~/components/ui/ActionButton";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { StateMessage } from "~/components/ui/StateMessage";
import { TabHeader } from "~/components/ui/TabHeader";
import { useAccounts } from "~/hooks/useAccounts";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useNow } from "~/hooks/useNow";
import { AgendaView } from "./AgendaView";

export function UpcomingScreen() {
  const router = useRouter();
  const now = useNow();
  const { formatMonthYear } = useDateFormatter();
  const hasNoCalendars = useAccounts().data?.every(({ calendars }) => calendars.length === 0);

  // In another time zone, the same events fall on other days.
  if (!hasNoCalendars) return <AgendaView key={now.getTimezoneOffset()} now={now} />;
  return (
    <ScreenFrame header={<TabHeader title="Upcoming" caption={formatMonthYear(now)} />}>
      <OfflineBanner />
      <StateMessage
        icon={CalendarPlus}
        title="Your next 14 days, together"
        message="Connect Google, Outlook or Apple Calendar to see what’s coming up."
      >
        <ActionButton label="Connect a calendar" onPress={() => router.navigate("/calendars")} />
      </StateMessage>
    </ScreenFrame>
  );
}
