import { useState } from "react";
import { View } from "react-native";

import { EditorFooter } from "~/components/editors/EditorFooter";
import { Chip } from "~/components/ui/Chip";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { SwitchRow } from "~/components/ui/SelectionRows";
import { Stepper } from "~/components/ui/Stepper";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { formatDuration } from "~/utils/durations";
import { formatClockTime, parseClockTime } from "~/utils/event-times";
import { formatStartTime, type RoutineEvent } from "~/utils/routine-descriptions";
import type { RoutineSheetProps } from "./routine-sheet-props";

const DEFAULT_TIME = { startTime: "09:00", durationMin: 60 };
const DURATION_STEP_MINUTES = 5;
const MAX_DURATION_MINUTES = 24 * 60;
const PRESET_DURATIONS_MINUTES = [15, 30, 60, 120];

export function RoutineTimeSheet({ event, onChange, onClose }: RoutineSheetProps) {
  const { DateTimePicker } = useDeviceServices();
  const formatter = useDateFormatter();
  const { startTime, durationMin } = event;
  // Switching All day off again restores this time.
  const [previousTime, setPreviousTime] = useState<Partial<RoutineEvent>>(DEFAULT_TIME);

  function setAllDay(isAllDay: boolean) {
    if (isAllDay) setPreviousTime({ startTime, durationMin });
    onChange(isAllDay ? { startTime: null } : previousTime);
  }

  return (
    <ModalSheet
      title="Time"
      subtitle={event.titlePattern}
      onClose={onClose}
      footer={<EditorFooter onPress={onClose} />}
    >
      <ListGroup>
        <SwitchRow title="All day" checked={startTime === null} onChange={setAllDay} />
        {startTime !== null && (
          <ListRow
            title="Starts"
            action={
              <DateTimePicker
                mode="time"
                value={parseClockTime(startTime)}
                valueText={formatStartTime(event, formatter)}
                accessibilityLabel="Start time"
                onChange={(time) => onChange({ startTime: formatClockTime(time) })}
              />
            }
          />
        )}
        {startTime !== null && (
          <ListRow
            title="Lasts"
            action={
              <Stepper
                label="duration"
                value={durationMin}
                valueText={formatDuration(durationMin)}
                min={DURATION_STEP_MINUTES}
                max={MAX_DURATION_MINUTES}
                step={DURATION_STEP_MINUTES}
                onChange={(minutes) => onChange({ durationMin: minutes })}
              />
            }
          />
        )}
      </ListGroup>
      {startTime !== null && (
        <View role="radiogroup" aria-label="Duration" className="flex-row flex-wrap gap-1.5">
          {PRESET_DURATIONS_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              label={formatDuration(minutes)}
              selected={minutes === durationMin}
              onPress={() => onChange({ durationMin: minutes })}
              className="grow"
            />
          ))}
        </View>
      )}
    </ModalSheet>
  );
}
