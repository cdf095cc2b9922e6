import type { RecurrenceRule } from "~/api/generated";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { RadioRow } from "~/components/ui/SelectionRows";
import { Stepper } from "~/components/ui/Stepper";
import { WeekdaySelector } from "~/components/ui/WeekdaySelector";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { describeRuleDay, FREQUENCY_TEXTS, listWeekOrdinals } from "~/utils/recurrence";
import { formatCount } from "~/utils/text";
import { convertToDayIndexes, convertToWeekdayCodes } from "~/utils/weekdays";

const MAX_INTERVAL = 99;

export interface RecurrenceFieldsProps {
  rule: RecurrenceRule;
  /** The start of the series. */
  start: Date;
  onChange: (rule: RecurrenceRule) => void;
}

export function RecurrencePatternFields({ rule, start, onChange }: RecurrenceFieldsProps) {
  const formatter = useDateFormatter();
  const hasDayOptions = rule.frequency === "monthly" || rule.frequency === "yearly";

  return (
    <>
      {rule.frequency === "weekly" && (
        <WeekdaySelector
          value={convertToDayIndexes(rule.weekdays)}
          onChange={(days) => onChange({ ...rule, weekdays: convertToWeekdayCodes(days) })}
        />
      )}
      <ListGroup>
        <ListRow
          title="Every"
          action={
            <Stepper
              label="interval"
              value={rule.interval}
              valueText={formatCount(rule.interval, FREQUENCY_TEXTS[rule.frequency].unit)}
              min={1}
              max={MAX_INTERVAL}
              onChange={(interval) => onChange({ ...rule, interval })}
            />
          }
        />
        {hasDayOptions &&
          [null, ...listWeekOrdinals(start)].map((weekOrdinal) => (
            <RadioRow
              key={String(weekOrdinal)}
              title={`On ${describeRuleDay({ ...rule, weekOrdinal }, start, formatter)}`}
              checked={rule.weekOrdinal === weekOrdinal}
              onPress={() => onChange({ ...rule, weekOrdinal })}
            />
          ))}
      </ListGroup>
    </>
  );
}
