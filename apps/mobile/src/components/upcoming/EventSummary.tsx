import Bell from "lucide-react-native/icons/bell";
import MapPin from "lucide-react-native/icons/map-pin";
import Repeat from "lucide-react-native/icons/repeat";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { Fragment } from "react";
import { View } from "react-native";

import type { EventResponse, ManagedEventResponse } from "~/api/generated";
import { AppText } from "~/components/ui/AppText";
import { Chip } from "~/components/ui/Chip";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { describeEventDays } from "~/utils/agenda-labels";
import { splitDayPeriod } from "~/utils/date-formatter";
import { describeRecurrence } from "~/utils/recurrence";
import { describeReminderOffset } from "~/utils/reminders";
import { DayPeriod } from "./DayPeriod";

const TIME_SEPARATOR = " – ";
/** A longer location would wrap inside its chip. */
const MAX_CHIP_LENGTH = 32;

interface EventSummaryProps {
  event: EventResponse;
  managedEvent: ManagedEventResponse | undefined;
}

export function EventSummary({ event, managedEvent }: EventSummaryProps) {
  const formatter = useDateFormatter();
  const location = event.location ?? "";
  const isLongLocation = location.length > MAX_CHIP_LENGTH;
  const chips = [
    { icon: MapPin, label: isLongLocation ? "" : location },
    {
      icon: Repeat,
      label: managedEvent?.recurrence ? describeRecurrence(managedEvent, formatter) : "",
    },
    ...(managedEvent?.reminderMinutes ?? []).map((minutes) => ({
      icon: Bell,
      label: describeReminderOffset(minutes),
    })),
  ].filter(({ label }) => label !== "");

  return (
    <>
      <View accessible className="gap-1 px-1">
        <TimeRange text={formatter.formatEventTime(event)} />
        <AppText variant="subtitle" tone="secondary">
          {describeEventDays(event, formatter)}
        </AppText>
      </View>
      {isLongLocation && (
        <InlineMessage icon={MapPin} tone="primary" className="px-1">
          {location}
        </InlineMessage>
      )}
      {chips.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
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

function TimeRange({ text }: { text: string }) {
  const times = text.split(TIME_SEPARATOR).map(splitDayPeriod);
  return (
    <AppText variant="title" weight="semibold" tabular>
      {times.map(({ clock, period }, index) => (
        <Fragment key={index}>
          {index > 0 && TIME_SEPARATOR}
          {clock}
          <DayPeriod text={period} variant="subheading" tone="secondary" />
        </Fragment>
      ))}
    </AppText>
  );
}
