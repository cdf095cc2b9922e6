import { addMonths } from "date-fns/addMonths";

import { ListGroup } from "~/components/ui/ListGroup";
import { Section } from "~/components/ui/SectionHeading";
import { RadioRow } from "~/components/ui/SelectionRows";
import { Stepper } from "~/components/ui/Stepper";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { formatApiDate, parseApiDate } from "~/utils/event-times";
import { formatCount } from "~/utils/text";
import type { RecurrenceFieldsProps } from "./RecurrencePatternFields";

const DEFAULT_COUNT = 10;
const MAX_COUNT = 730;
const DEFAULT_MONTH_COUNTS = { daily: 1, weekly: 3, monthly: 12, yearly: 60 };

export function RecurrenceEndFields({ rule, start, onChange }: RecurrenceFieldsProps) {
  const { DateTimePicker } = useDeviceServices();
  const { formatDate } = useDateFormatter();
  const { until, count } = rule;
  const untilDate = until
    ? parseApiDate(until)
    : addMonths(start, DEFAULT_MONTH_COUNTS[rule.frequency]);
  const setUntil = (date: Date) => onChange({ ...rule, until: formatApiDate(date), count: null });
  const setCount = (newCount: number | null) => onChange({ ...rule, until: null, count: newCount });

  return (
    <Section title="Ends">
      <ListGroup role="radiogroup" aria-label="Ends">
        <RadioRow
          title="Never"
          checked={until === null && count === null}
          onPress={() => setCount(null)}
        />
        <RadioRow
          title="On a date"
          checked={until !== null}
          onPress={() => setUntil(untilDate)}
          action={
            until !== null && (
              <DateTimePicker
                mode="date"
                value={untilDate}
                valueText={formatDate(untilDate)}
                accessibilityLabel="Last date"
                minimumDate={start}
                onChange={setUntil}
              />
            )
          }
        />
        <RadioRow
          title={count === null ? "After a number of times" : "After"}
          checked={count !== null}
          onPress={() => setCount(count ?? DEFAULT_COUNT)}
          action={
            count !== null && (
              <Stepper
                label="number of times"
                value={count}
                valueText={formatCount(count, "time")}
                min={1}
                max={MAX_COUNT}
                onChange={setCount}
              />
            )
          }
        />
      </ListGroup>
    </Section>
  );
}
