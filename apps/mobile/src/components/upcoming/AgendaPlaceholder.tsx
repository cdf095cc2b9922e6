import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { View } from "react-native";

import { ActionButton } from "~/components/ui/ActionButton";
import { SkeletonBlock, SkeletonGroup } from "~/components/ui/SkeletonRow";
import { StateMessage } from "~/components/ui/StateMessage";
import type { Agenda } from "~/hooks/useAgenda";
import { openCaptureSheet } from "~/stores/capture-sheet-store";
import { countDays } from "~/utils/date-ranges";

const SKELETON_ROW_COUNTS = [3, 4];

interface AgendaPlaceholderProps {
  agenda: Agenda;
  onOpenMonthPicker: () => void;
}

/** Takes the place of the day groups while there is no event to list. */
export function AgendaPlaceholder({ agenda, onOpenMonthPicker }: AgendaPlaceholderProps) {
  if (agenda.isLoading) {
    return SKELETON_ROW_COUNTS.map((rowCount) => (
      <View key={rowCount} className="gap-2 py-2">
        <View className="px-1 py-[3px]">
          <SkeletonBlock width={132} height={16} />
        </View>
        <SkeletonGroup rowCount={rowCount} leading="time" />
      </View>
    ));
  }
  if (!agenda.isComplete) {
    return (
      <StateMessage
        icon={CalendarClock}
        tone="warning"
        title="Can’t show these days yet"
        message="Your events are safe in your calendars, and you can still capture new ones."
      />
    );
  }
  return (
    <StateMessage
      icon={CalendarCheck}
      title={`Nothing in ${agenda.startsToday ? "the next" : "these"} ${countDays(agenda.range)} days`}
      message="Events from your calendars, and any that you capture, show up here."
    >
      <ActionButton label="Capture an event" variant="secondary" onPress={openCaptureSheet} />
      <ActionButton label="Look further ahead" variant="brandText" onPress={onOpenMonthPicker} />
    </StateMessage>
  );
}
