import Bell from "lucide-react-native/icons/bell";
import MapPin from "lucide-react-native/icons/map-pin";
import Repeat from "lucide-react-native/icons/repeat";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { View } from "react-native";

import type { EventResponse, ManagedEventResponse } from "~/api/generated";
import { AppText } from "~/components/ui/AppText";
import { Chip } from "~/components/ui/Chip";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { describeEventDays } from "~/utils/agenda-labels";
import { splitDayPeriod } from "~/utils/date-formatter";
import { describeRecurrence } from "~/utils/recurrence";
import { formatReminder } from "~/utils/reminders";

interface EventSummaryProps {
  event: EventResponse;
  managedEvent: ManagedEventResponse | undefined;
}

export function EventSummary({ event, managedEvent }: EventSummaryProps) {
  const formatter = useDateFormatter();
  const { clock, period } = splitDayPeriod(formatter.formatEventTime(event));
  const reminderMinutes = managedEvent?.reminderMinutes ?? [];
  const hasChips =
    Boolean(event.location ?? managedEvent?.recurrence) || reminderMinutes.length > 0;

  return (
    <>
      <View accessible className="gap-1 px-1">
        <AppText variant="title" weight="semibold" tabular>
          {clock}
          {period !== "" && (
            <AppText variant="subheading" tone="secondary" style={{ lineHeight: undefined }}>
              {` ${period}`}
            </AppText>
          )}
        </AppText>
        <AppText variant="subtitle" tone="secondary">
          {describeEventDays(event, formatter)}
        </AppText>
      </View>
      {hasChips && (
        <View className="flex-row flex-wrap gap-2">
          {event.location !== null && <Chip icon={MapPin} label={event.location} />}
          {managedEvent?.recurrence && (
            <Chip icon={Repeat} label={describeRecurrence(managedEvent, formatter)} />
          )}
          {reminderMinutes.map((minutes) => (
            <Chip key={minutes} icon={Bell} label={formatReminder(minutes)} />
          ))}
        </View>
      )}
      {Boolean(managedEvent?.notes) && (
        <InlineMessage icon={StickyNote} className="px-1">
          {managedEvent?.notes}
        </InlineMessage>
      )}
    </>
  );
}
