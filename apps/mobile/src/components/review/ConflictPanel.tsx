import CalendarOff from "lucide-react-native/icons/calendar-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { ConflictSummary } from "~/components/editors/ConflictSummary";
import { ConflictTimeline } from "~/components/editors/ConflictTimeline";
import { FreeTimeChips } from "~/components/editors/FreeTimeChips";
import { ActionButton } from "~/components/ui/ActionButton";
import { Chip } from "~/components/ui/Chip";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { useCalendars } from "~/hooks/useCalendars";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { hasUnacceptedConflict, listConflicts } from "~/utils/drafts";
import { formatApiDate, parseApiDate } from "~/utils/event-times";
import { isSameSpan } from "~/utils/spans";
import { formatList } from "~/utils/text";
import type { DraftControlProps } from "./DraftEditor";
import { WarningPanel } from "./WarningPanel";

const MAX_EXCLUDED_DATE_COUNT = 3;
const ACTION_PROPS = { variant: "secondary", size: "compact", className: "grow !px-2" } as const;

/** Renders nothing for a draft without conflicts, and one line once the user has accepted them. */
export function ConflictPanel({
  draft,
  onChange,
  onChangeTime,
}: DraftControlProps & { onChangeTime: () => void }) {
  const calendar = useCalendars().getCalendar(draft.targetCalendarId);
  const conflicts = listConflicts(draft);
  const firstOccurrence = conflicts[0]?.ownSpan;
  const isSeries = draft.recurrence !== null;
  if (!firstOccurrence) return null;

  if (!hasUnacceptedConflict(draft)) {
    const titles = [...new Set(conflicts.map(({ title }) => title))];
    return (
      <View className="mt-1.5 flex-row items-center rounded-field bg-canvas pl-3">
        <InlineMessage icon={TriangleAlert} className="flex-1 py-2.5">
          Adding anyway. It overlaps {formatList(titles)}.
        </InlineMessage>
        <ActionButton
          label="Change"
          variant="brandText"
          size="compact"
          onPress={() => onChange({ acceptedConflictIds: [] })}
        />
      </View>
    );
  }

  return (
    <>
      <WarningPanel>
        <ConflictSummary conflicts={conflicts} isSeries={isSeries} />
        <ConflictTimeline
          title={draft.title}
          span={firstOccurrence}
          color={calendar?.color}
          otherEvents={conflicts.filter(({ ownSpan }) => isSameSpan(ownSpan, firstOccurrence))}
        />
        {isSeries && <ExcludeDatesChip draft={draft} onChange={onChange} />}
        <FreeTimeChips
          freeTimes={draft.check?.freeTimes ?? []}
          isSeries={isSeries}
          onSelect={(span) => onChange({ span })}
        />
      </WarningPanel>
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          label="Add anyway"
          onPress={() => onChange({ acceptedConflictIds: conflicts.map(({ id }) => id) })}
          {...ACTION_PROPS}
        />
        <ActionButton label="Change time" onPress={onChangeTime} {...ACTION_PROPS} />
        <ActionButton
          label="Skip"
          onPress={() => onChange({ selected: false })}
          {...ACTION_PROPS}
        />
      </View>
    </>
  );
}

/** Renders nothing for a series that overlaps on more than a few dates. */
function ExcludeDatesChip({ draft, onChange }: DraftControlProps) {
  const { formatDayMonth } = useDateFormatter();
  const starts = listConflicts(draft).map(({ ownSpan }) => parseApiDate(ownSpan.start));
  const dates = [...new Set(starts.map(formatApiDate))];
  if (dates.length > MAX_EXCLUDED_DATE_COUNT) return null;

  return (
    <Chip
      label={`Leave out ${formatList(dates.map(parseApiDate).map(formatDayMonth))}`}
      icon={CalendarOff}
      variant="brand"
      onPress={() => onChange({ excludedDates: [...draft.excludedDates, ...dates] })}
    />
  );
}
