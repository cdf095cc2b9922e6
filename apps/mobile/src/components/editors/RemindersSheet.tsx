import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { subMinutes } from "date-fns/subMinutes";
import Info from "lucide-react-native/icons/info";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import { AppText } from "~/components/ui/AppText";
import { Icon } from "~/components/ui/Icon";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { CheckRow } from "~/components/ui/SelectionRows";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import type { DateFormatter } from "~/utils/date-formatter";
import { parseApiDate, type EventTimes } from "~/utils/event-times";
import { describeReminderOffset, MAX_REMINDER_COUNT } from "~/utils/reminders";
import { CustomReminderSheet } from "./CustomReminderSheet";
import type { EditorSheetProps } from "./editor-sheet-props";
import { EditorFooter } from "./EditorFooter";
import { SingleReminderNotice } from "./SingleReminderNotice";

const TIMED_PRESET_OFFSETS = [0, 10, 30, 60, 1440, 2880];
/** Counted from midnight: 18:00 the day before, and 9:00 one, two and seven days before. */
const ALL_DAY_PRESET_OFFSETS = [360, 900, 2340, 9540];
const MAX_WEEKDAY_LABEL_DAY_COUNT = 6;

interface RemindersSheetProps extends EditorSheetProps<number[]> {
  eventTitle: string;
  span: EventTimes;
  reminderMinutes: readonly number[];
  /** True for an event on an Outlook calendar. */
  keepsOneReminder?: boolean;
}

export function RemindersSheet({
  eventTitle,
  span,
  reminderMinutes,
  keepsOneReminder = false,
  onSave,
  onClose,
  isSaving,
  error,
  children,
}: RemindersSheetProps) {
  const formatter = useDateFormatter();
  const presetOffsets = span.allDay ? ALL_DAY_PRESET_OFFSETS : TIMED_PRESET_OFFSETS;
  const [offsets, setOffsets] = useState(() => sortOffsets(reminderMinutes));
  const [listedOffsets, setListedOffsets] = useState(() =>
    sortOffsets([...presetOffsets, ...reminderMinutes]),
  );
  const [isCustomSheetOpen, setIsCustomSheetOpen] = useState(false);
  const isFull = offsets.length >= MAX_REMINDER_COUNT;
  const isChanged = offsets.join() !== sortOffsets(reminderMinutes).join();

  function addOffset(offset: number) {
    setOffsets(sortOffsets([...offsets, offset]));
    setListedOffsets(sortOffsets([...listedOffsets, offset]));
    setIsCustomSheetOpen(false);
  }

  function removeOffset(offset: number) {
    setOffsets(offsets.filter((other) => other !== offset));
  }

  return (
    <>
      <ModalSheet
        title="Reminders"
        subtitle={`${eventTitle} · ${offsets.length} of ${MAX_REMINDER_COUNT} used`}
        onClose={onClose}
        footer={
          <EditorFooter
            isSaving={isSaving}
            error={error}
            onPress={() => (isChanged ? onSave(offsets) : onClose())}
          />
        }
      >
        {children}
        {offsets.length === 0 && (
          <InlineMessage icon={Info}>
            With none picked, your calendar’s default applies.
          </InlineMessage>
        )}
        {keepsOneReminder && <SingleReminderNotice reminderMinutes={offsets} />}
        <ListGroup>
          {listedOffsets.map((offset) => {
            const isChecked = offsets.includes(offset);
            return (
              <CheckRow
                key={offset}
                title={describeReminderOffset(offset)}
                checked={isChecked}
                disabled={isFull && !isChecked}
                onChange={() => (isChecked ? removeOffset(offset) : addOffset(offset))}
                trailing={
                  <AppText variant="detail" tone={isChecked ? "primary" : "tertiary"} tabular>
                    {formatAlertTime(parseApiDate(span.start), offset, formatter)}
                  </AppText>
                }
              />
            );
          })}
          <ListRow
            title="Custom reminder"
            titleTone="brand"
            leading={<Icon icon={Plus} size={24} tone={isFull ? "tertiary" : "brand"} />}
            trailing={
              <AppText variant="detail" tone="tertiary">
                Up to 4 weeks
              </AppText>
            }
            disabled={isFull}
            onPress={() => setIsCustomSheetOpen(true)}
          />
        </ListGroup>
      </ModalSheet>
      {isCustomSheetOpen && (
        <CustomReminderSheet onAdd={addOffset} onClose={() => setIsCustomSheetOpen(false)} />
      )}
    </>
  );
}

function sortOffsets(offsets: readonly number[]): number[] {
  return [...new Set(offsets)].sort((first, second) => first - second);
}

function formatAlertTime(start: Date, offsetMinutes: number, formatter: DateFormatter): string {
  const alertTime = subMinutes(start, offsetMinutes);
  const dayCount = differenceInCalendarDays(start, alertTime);
  if (dayCount === 0) return formatter.formatTime(alertTime);
  if (dayCount > MAX_WEEKDAY_LABEL_DAY_COUNT) return formatter.formatDate(alertTime);
  return `${formatter.formatWeekday(alertTime)} ${formatter.formatTime(alertTime)}`;
}
