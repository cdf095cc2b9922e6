import CalendarCog from "lucide-react-native/icons/calendar-cog";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useState } from "react";
import { View } from "react-native";

import type { DraftResponse } from "~/api/generated";
import { CalendarSelectSheet } from "~/components/calendars/CalendarSelectSheet";
import { Chip } from "~/components/ui/Chip";
import type { DraftEditChanges } from "~/utils/drafts";
import { formatCount } from "~/utils/text";

const MIN_DRAFT_COUNT = 4;

interface BulkEditChipsProps {
  drafts: readonly DraftResponse[];
  onChange: (draftId: string, changes: DraftEditChanges) => void;
}

/** Renders nothing for a list that is short enough to edit card by card. */
export function BulkEditChips({ drafts, onChange }: BulkEditChipsProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (drafts.length < MIN_DRAFT_COUNT) return null;

  const selectedDrafts = drafts.filter(({ selected }) => selected);
  const hasSelection = selectedDrafts.length > 0;
  const calendarIds = [...new Set(selectedDrafts.map(({ targetCalendarId }) => targetCalendarId))];

  function toggleSelection() {
    // Checking a duplicate would add its event a second time.
    const changedDrafts = hasSelection
      ? selectedDrafts
      : drafts.filter(({ duplicate }) => !duplicate);
    for (const { id } of changedDrafts) onChange(id, { selected: !hasSelection });
  }

  function setCalendar(targetCalendarId: string) {
    for (const draft of selectedDrafts) {
      if (draft.targetCalendarId !== targetCalendarId) onChange(draft.id, { targetCalendarId });
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip
        label={hasSelection ? "Uncheck all" : "Check all"}
        variant="outlined"
        icon={ListChecks}
        onPress={toggleSelection}
      />
      {hasSelection && (
        <Chip
          label="Calendar for all"
          variant="outlined"
          icon={CalendarCog}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <CalendarSelectSheet
        isOpen={isSheetOpen}
        title="Calendar"
        subtitle={formatCount(selectedDrafts.length, "checked event")}
        selectedId={calendarIds.length === 1 ? calendarIds[0] : undefined}
        onSelect={setCalendar}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
