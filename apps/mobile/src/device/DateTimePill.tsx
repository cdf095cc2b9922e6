import { Chip } from "~/components/ui/Chip";
import type { DateTimePickerProps } from "./device-services";

interface DateTimePillProps extends Pick<DateTimePickerProps, "valueText" | "accessibilityLabel"> {
  onPress: () => void;
}

/** The control that opens a picker on systems that do not draw one. */
export function DateTimePill({ valueText, accessibilityLabel, onPress }: DateTimePillProps) {
  return (
    <Chip
      label={valueText}
      accessibilityLabel={`${accessibilityLabel}, ${valueText}`}
      onPress={onPress}
    />
  );
}
