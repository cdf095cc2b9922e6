import Info from "lucide-react-native/icons/info";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { Icon } from "~/components/ui/Icon";
import { IconButton } from "~/components/ui/IconButton";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { Section } from "~/components/ui/SectionHeading";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import type { ScheduleCheck } from "~/hooks/useScheduleCheck";
import { formatApiDate, parseApiDate } from "~/utils/event-times";

interface ExcludedDateFieldsProps {
  excludedDates: readonly string[];
  /** The start of the series. */
  start: Date;
  check: ScheduleCheck;
  onChange: (excludedDates: string[]) => void;
}

export function ExcludedDateFields({
  excludedDates,
  start,
  check: { result, isChecking },
  onChange,
}: ExcludedDateFieldsProps) {
  const { formatDate } = useDateFormatter();

  /** The server drops a date that is no occurrence, or that precedes the first one. */
  function describeDroppedDate(date: string): string | undefined {
    if (!result || isChecking || result.excludedDates.includes(date)) return undefined;
    const firstDate = parseApiDate(result.start);
    return parseApiDate(date) < firstDate
      ? `It starts on ${formatDate(firstDate)}`
      : "It doesn’t repeat on this day";
  }

  function appendDate() {
    const secondOccurrence = result?.occurrences[1];
    const date = secondOccurrence ? parseApiDate(secondOccurrence.start) : start;
    onChange([...excludedDates, formatApiDate(date)]);
  }

  function replaceDate(index: number, newDates: string[]) {
    onChange([...excludedDates.slice(0, index), ...newDates, ...excludedDates.slice(index + 1)]);
  }

  return (
    <Section title="Except">
      <ListGroup>
        {excludedDates.map((date, index) => (
          // A key made of the date would close the system picker at each change.
          <ExcludedDateRow
            key={index}
            date={parseApiDate(date)}
            note={describeDroppedDate(date)}
            onChange={(newDate) => replaceDate(index, [formatApiDate(newDate)])}
            onRemove={() => replaceDate(index, [])}
          />
        ))}
        <ListRow
          title="Skip a date"
          titleTone="brand"
          leading={<Icon icon={Plus} size={24} tone="brand" />}
          onPress={appendDate}
        />
      </ListGroup>
    </Section>
  );
}

interface ExcludedDateRowProps {
  date: Date;
  note: string | undefined;
  onChange: (date: Date) => void;
  onRemove: () => void;
}

function ExcludedDateRow({ date, note, onChange, onRemove }: ExcludedDateRowProps) {
  const { DateTimePicker } = useDeviceServices();
  const dateText = useDateFormatter().formatDate(date);

  return (
    <View>
      <View className="min-h-row flex-row items-center justify-between pl-4 pr-2">
        <DateTimePicker
          mode="date"
          value={date}
          valueText={dateText}
          accessibilityLabel="Date to skip"
          onChange={onChange}
        />
        <IconButton icon={X} variant="plain" label={`Don’t skip ${dateText}`} onPress={onRemove} />
      </View>
      {note !== undefined && (
        <InlineMessage icon={Info} tone="warning" className="px-4 pb-3">
          {note}
        </InlineMessage>
      )}
    </View>
  );
}
