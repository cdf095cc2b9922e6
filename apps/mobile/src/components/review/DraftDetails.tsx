import Bell from "lucide-react-native/icons/bell";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Repeat from "lucide-react-native/icons/repeat";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { View } from "react-native";

import type { DraftResponse } from "~/api/generated";
import { SingleReminderNotice } from "~/components/editors/SingleReminderNotice";
import { AppText } from "~/components/ui/AppText";
import { Chip } from "~/components/ui/Chip";
import { Icon } from "~/components/ui/Icon";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { useCalendars } from "~/hooks/useCalendars";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useIsOnline } from "~/hooks/useIsOnline";
import { splitDayPeriod } from "~/utils/date-formatter";
import { parseApiDate } from "~/utils/event-times";
import { summarizeRecurrence } from "~/utils/recurrence";
import { summarizeReminders } from "~/utils/reminders";
import { formatList } from "~/utils/text";
import type { DraftEditorName } from "./DraftEditor";
import { SourceQuote } from "./SourceQuote";

interface DraftDetailsProps {
  draft: DraftResponse;
  onOpenEditor: (name: DraftEditorName) => void;
}

export function DraftDetails({ draft, onOpenEditor }: DraftDetailsProps) {
  const formatter = useDateFormatter();
  const isOnline = useIsOnline();
  const calendar = useCalendars().getCalendar(draft.targetCalendarId);
  const excludedDates = draft.excludedDates.map((date) =>
    formatter.formatDayMonth(parseApiDate(date)),
  );

  const getChipProps = (name: DraftEditorName, fieldLabel: string, label: string) => ({
    label,
    accessibilityLabel: `${fieldLabel}: ${label}`,
    onPress: () => onOpenEditor(name),
  });

  return (
    <View className="gap-3 px-4 pb-2">
      {draft.sourceQuote !== null && <SourceQuote quote={draft.sourceQuote} />}
      <View className="flex-row flex-wrap gap-2">
        <Chip
          icon={Clock}
          {...getChipProps("time", "Time", omitZeroMinutes(formatter.formatEventDateTime(draft)))}
        />
        {calendar && (
          <Chip
            variant="outlined"
            dotColor={calendar.color}
            {...getChipProps("calendar", "Calendar", calendar.name)}
          />
        )}
        <Chip
          variant="outlined"
          icon={Repeat}
          {...getChipProps(
            "recurrence",
            "Repeat",
            summarizeRecurrence(draft.recurrence, formatter),
          )}
        />
        <Chip
          variant="outlined"
          icon={Bell}
          {...getChipProps("reminders", "Reminders", summarizeReminders(draft.reminderMinutes))}
        />
      </View>
      {excludedDates.length > 0 && (
        <InlineMessage icon={CalendarOff}>Except {formatList(excludedDates)}</InlineMessage>
      )}
      {draft.notes !== null && (
        <View className="flex-row gap-2">
          <Icon icon={StickyNote} size={16} tone="secondary" />
          <AppText variant="detail" tone="secondary" numberOfLines={2} className="shrink">
            {draft.notes}
          </AppText>
        </View>
      )}
      {calendar?.account.provider === "microsoft" && (
        <SingleReminderNotice reminderMinutes={draft.reminderMinutes} />
      )}
      {!isOnline && !draft.check && !draft.duplicate && (
        <InlineMessage icon={CloudOff}>Not checked for conflicts yet</InlineMessage>
      )}
    </View>
  );
}

/** Shortens `5:00 – 6:00 PM` to `5 – 6 PM`. Leaves 24-hour times and ranges with minutes alone. */
function omitZeroMinutes(timeText: string): string {
  const shortText = timeText.replaceAll(":00", "");
  return splitDayPeriod(timeText).period && !shortText.includes(":") ? shortText : timeText;
}
