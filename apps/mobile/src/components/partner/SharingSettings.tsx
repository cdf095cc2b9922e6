import { useRouter } from "expo-router";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import { useState } from "react";
import { View } from "react-native";

import type { PartnerLinkResponse } from "~/api/generated";
import { CalendarSelectSheet } from "~/components/calendars/CalendarSelectSheet";
import { ReconnectBanner } from "~/components/calendars/ReconnectBanner";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { SwitchRow } from "~/components/ui/SelectionRows";
import { StatusBanner } from "~/components/ui/StatusBanner";
import { useCalendars } from "~/hooks/useCalendars";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useUpdatePartner } from "~/hooks/useUpdatePartner";

interface SharingSettingsProps {
  link: PartnerLinkResponse;
  firstName: string;
}

export function SharingSettings({ link, firstName }: SharingSettingsProps) {
  const router = useRouter();
  const isOnline = useIsOnline();
  const updatePartner = useUpdatePartner();
  const targetCalendar = useCalendars().getCalendar(link.targetCalendarId);
  const [isSelecting, setIsSelecting] = useState(false);
  const hasTarget = link.targetCalendarId !== null;
  const targetTitle = `${firstName}’s events go to`;

  return (
    <View className="gap-3">
      <ErrorBanner title="That wasn’t saved" error={updatePartner.error} />
      <ListGroup>
        <SwitchRow
          title="Auto-share new events"
          subtitle={
            link.autoShare ? `${firstName} gets the title and time` : "You choose for each event"
          }
          checked={link.autoShare}
          disabled={!isOnline}
          onChange={(autoShare) => updatePartner.mutate({ autoShare })}
        />
        {hasTarget && (
          <ListRow
            title={targetTitle}
            titleLineLimit={3}
            value={targetCalendar?.name}
            valueDotColor={targetCalendar?.color}
            chevron
            disabled={!isOnline}
            onPress={() => setIsSelecting(true)}
          />
        )}
      </ListGroup>
      {!hasTarget && (
        <StatusBanner
          tone="warning"
          icon={CalendarOff}
          title="No calendar to add to"
          message={`${firstName}’s events will wait for one.`}
          link={{ label: "Connect", onPress: () => router.dismissTo("/calendars") }}
        />
      )}
      {targetCalendar?.account.status === "needs_reauth" && (
        <ReconnectBanner account={targetCalendar.account} />
      )}
      <CalendarSelectSheet
        isOpen={isSelecting}
        title={targetTitle}
        subtitle="Events already shared stay where they are"
        selectedId={link.targetCalendarId}
        onSelect={(targetCalendarId) => updatePartner.mutate({ targetCalendarId })}
        onClose={() => setIsSelecting(false)}
      />
    </View>
  );
}
