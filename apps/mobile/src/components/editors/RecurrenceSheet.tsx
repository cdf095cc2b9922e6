import Repeat from "lucide-react-native/icons/repeat";
import { useState } from "react";

import type { Frequency, RecurrenceRule, ScheduleCheckResponse } from "~/api/generated";
import { zFrequency } from "~/api/generated/zod.gen";
import { ErrorText, InlineMessage } from "~/components/ui/InlineMessage";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { SegmentedControl } from "~/components/ui/SegmentedControl";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useScheduleCheck, type ScheduleSubject } from "~/hooks/useScheduleCheck";
import { parseApiDate, type EventTimes } from "~/utils/event-times";
import { changeFrequency, describeRecurrence, FREQUENCY_TEXTS } from "~/utils/recurrence";
import { isSameSpan } from "~/utils/spans";
import { formatCount } from "~/utils/text";
import type { EditorSheetProps } from "./editor-sheet-props";
import { EditorFooter } from "./EditorFooter";
import { ExcludedDateFields } from "./ExcludedDateFields";
import { RecurrenceEndFields } from "./RecurrenceEndFields";
import { RecurrencePatternFields } from "./RecurrencePatternFields";

const FREQUENCY_OPTIONS: { value: Frequency | "never"; label: string }[] = [
  { value: "never", label: "Never" },
  ...zFrequency.options.map((value) => ({ value, label: FREQUENCY_TEXTS[value].label })),
];

interface RecurrenceValues {
  recurrence: RecurrenceRule | null;
  excludedDates: string[];
}

interface RecurrenceSheetProps extends EditorSheetProps<RecurrenceValues> {
  subject: ScheduleSubject;
  eventTitle: string;
  schedule: EventTimes & RecurrenceValues;
}

export function RecurrenceSheet({
  subject,
  eventTitle,
  schedule,
  onSave,
  onClose,
  isSaving,
  error,
  children,
}: RecurrenceSheetProps) {
  const [rule, setRule] = useState(schedule.recurrence);
  const [excludedDates, setExcludedDates] = useState(schedule.excludedDates);
  const start = parseApiDate(schedule.start);
  const values = { recurrence: rule, excludedDates: rule ? excludedDates : [] };
  const isChanged = rule !== schedule.recurrence || excludedDates !== schedule.excludedDates;

  const hasNoWeekday = rule?.frequency === "weekly" && rule.weekdays.length === 0;
  const check = useScheduleCheck(subject, values, { enabled: rule !== null && !hasNoWeekday });
  const preview = check.isChecking ? undefined : check.result;
  const validationMessage = hasNoWeekday ? "Pick at least one day." : check.validationMessage;

  return (
    <ModalSheet
      title="Repeat"
      subtitle={eventTitle}
      onClose={onClose}
      footer={
        <>
          {validationMessage ? (
            <ErrorText>{validationMessage}</ErrorText>
          ) : (
            <RecurrenceSummary span={schedule} rule={rule} preview={preview} />
          )}
          <EditorFooter
            disabled={validationMessage !== undefined}
            isSaving={isSaving}
            error={error}
            onPress={() => (isChanged ? onSave(values) : onClose())}
          />
        </>
      }
    >
      {children}
      <SegmentedControl
        label="Repeat"
        options={FREQUENCY_OPTIONS}
        value={rule?.frequency ?? "never"}
        onChange={(frequency) =>
          setRule(frequency === "never" ? null : changeFrequency(rule, frequency, start))
        }
      />
      {rule && (
        <>
          <RecurrencePatternFields rule={rule} start={start} onChange={setRule} />
          <RecurrenceEndFields rule={rule} start={start} onChange={setRule} />
          <ExcludedDateFields
            excludedDates={excludedDates}
            start={start}
            check={check}
            onChange={setExcludedDates}
          />
        </>
      )}
    </ModalSheet>
  );
}

interface RecurrenceSummaryProps {
  span: EventTimes;
  rule: RecurrenceRule | null;
  preview: ScheduleCheckResponse | undefined;
}

function RecurrenceSummary({ span, rule, preview }: RecurrenceSummaryProps) {
  const formatter = useDateFormatter();
  const parts = [describeRecurrence({ start: span.start, recurrence: rule }, formatter)];
  if (preview && !isSameSpan(preview, span)) {
    parts.push(`from ${formatter.formatDayMonth(parseApiDate(preview.start))}`);
  }
  if (preview?.occurrenceCount && rule?.until)
    parts.push(formatCount(preview.occurrenceCount, "time"));

  return (
    <InlineMessage icon={Repeat} className="justify-center px-1 pb-1.5">
      {parts.join(" · ")}
    </InlineMessage>
  );
}
