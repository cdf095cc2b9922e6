import { useState } from "react";
import { View } from "react-native";

import { CalendarSelectSheet } from "~/components/calendars/CalendarSelectSheet";
import { AppText } from "~/components/ui/AppText";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { SegmentedControl } from "~/components/ui/SegmentedControl";
import { TextField } from "~/components/ui/TextField";
import { useCalendars } from "~/hooks/useCalendars";
import {
  MAX_GENERIC_TITLE_LENGTH,
  validateGenericTitle,
  type WorkBlockValues,
} from "~/utils/work-blocks";
import { WorkHoursSheet } from "./WorkHoursSheet";

const PRIVACY_OPTIONS = [
  { value: "full", label: "Full details" },
  { value: "private", label: "Private" },
  { value: "generic", label: "Generic" },
] as const;

interface WorkBlockControlsProps {
  /** `genericTitle` is the text as typed, so it can be invalid. */
  values: WorkBlockValues;
  onChange: (changes: Partial<Omit<WorkBlockValues, "genericTitle">>) => void;
  onTitleChange: (genericTitle: string) => void;
  onTitleBlur?: () => void;
  disabled?: boolean;
}

export function WorkBlockControls({
  values,
  onChange,
  onTitleChange,
  onTitleBlur,
  disabled = false,
}: WorkBlockControlsProps) {
  const [openSheet, setOpenSheet] = useState<"calendar" | "hours" | null>(null);
  const workCalendar = useCalendars().getCalendar(values.workCalendarId);
  const isBlocking = values.workCalendarId !== null;
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ListGroup>
        <ListRow
          title="Work calendar"
          value={isBlocking ? workCalendar?.label : "None"}
          valueDotColor={workCalendar?.color}
          chevron
          disabled={disabled}
          onPress={() => setOpenSheet("calendar")}
        />
        {isBlocking && (
          <View className="px-3 py-2.5">
            <SegmentedControl
              label="Work privacy"
              options={PRIVACY_OPTIONS}
              value={values.workPrivacy}
              disabled={disabled}
              onChange={(workPrivacy) => onChange({ workPrivacy })}
            />
          </View>
        )}
        {isBlocking && values.workPrivacy === "generic" && (
          <View className="flex-row gap-3 py-2 pl-4 pr-3">
            <AppText variant="item" className="w-[32%] pt-3">
              Show as
            </AppText>
            <TextField
              label="Show as"
              isLabelHidden
              size="compact"
              enterKeyHint="done"
              readOnly={disabled}
              characterLimit={MAX_GENERIC_TITLE_LENGTH}
              value={values.genericTitle}
              error={validateGenericTitle(values.genericTitle)}
              onChangeText={onTitleChange}
              onBlur={onTitleBlur}
              className="flex-1"
            />
          </View>
        )}
        {isBlocking && (
          <ListRow
            title="When"
            value={values.workHoursOnly ? "Work hours only" : "Any time"}
            chevron
            disabled={disabled}
            onPress={() => setOpenSheet("hours")}
          />
        )}
      </ListGroup>
      <CalendarSelectSheet
        isOpen={openSheet === "calendar"}
        title="Work calendar"
        subtitle="Where we hold time for personal events"
        selectedId={values.workCalendarId}
        onSelect={(workCalendarId) => onChange({ workCalendarId })}
        onClear={() => onChange({ workCalendarId: null })}
        onClose={closeSheet}
      />
      {openSheet === "hours" && (
        <WorkHoursSheet initialValues={values} onSave={onChange} onClose={closeSheet} />
      )}
    </>
  );
}
