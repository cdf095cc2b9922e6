import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { View } from "react-native";

import type { ScheduleCheckResponse } from "~/api/generated";
import { ActionButton } from "~/components/ui/ActionButton";
import { Icon } from "~/components/ui/Icon";
import { IconButton } from "~/components/ui/IconButton";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { Section } from "~/components/ui/SectionHeading";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { formatApiDate, parseApiDate } from "~/utils/event-times";

interface ExcludedDateFieldsProps {
  excludedDates: readonly string[];
  /** The start of the series. */
  start: Date;
  /** The series as the server would save it, without the dates that are no occurrences. */
  preview: ScheduleCheckResponse | undefined;
  onChange: (excludedDates: string[]) => void;
}

export function ExcludedDateFields({
  excludedDates,
  start,
  preview,
  onChange,
}: ExcludedDateFieldsProps) {
  const { DateTimePicker } = useDeviceServices();
  const { formatDate } = useDateFormatter();
  const [pickedDate, setPickedDate] = useState<Date>();

  function excludeDate(date: Date) {
    onChange([...new Set([...excludedDates, formatApiDate(date)])].sort());
    setPickedDate(undefined);
  }

  function describeUnusedDate(date: string): string | undefined {
    if (!preview || preview.excludedDates.includes(date)) return undefined;
    const firstDate = parseApiDate(preview.start);
    return parseApiDate(date) < firstDate
      ? `It starts on ${formatDate(firstDate)}`
      : "It doesn’t repeat on this day";
  }

  function openPicker() {
    const secondOccurrence = preview?.occurrences[1];
    setPickedDate(secondOccurrence ? parseApiDate(secondOccurrence.start) : start);
  }

  return (
    <Section title="Except">
      <ListGroup>
        {excludedDates.map((date) => (
          <ListRow
            key={date}
            title={formatDate(parseApiDate(date))}
            subtitle={describeUnusedDate(date)}
            subtitleTone="warning"
            action={
              <IconButton
                icon={X}
                variant="plain"
                label={`Don’t skip ${formatDate(parseApiDate(date))}`}
                onPress={() => onChange(excludedDates.filter((other) => other !== date))}
              />
            }
          />
        ))}
        {pickedDate ? (
          <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-2">
            <DateTimePicker
              mode="date"
              value={pickedDate}
              valueText={formatDate(pickedDate)}
              accessibilityLabel="Date to skip"
              minimumDate={start}
              onChange={setPickedDate}
            />
            <ActionButton
              label="Skip this date"
              variant="secondary"
              size="compact"
              onPress={() => excludeDate(pickedDate)}
            />
          </View>
        ) : (
          <ListRow
            title="Skip a date"
            titleTone="brand"
            leading={<Icon icon={Plus} size={24} tone="brand" />}
            onPress={openPicker}
          />
        )}
      </ListGroup>
    </Section>
  );
}
