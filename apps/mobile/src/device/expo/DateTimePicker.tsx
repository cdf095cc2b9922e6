import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

import { colors } from "~/theme/tokens";
import { DateTimePill } from "../DateTimePill";
import type { DateTimePickerProps } from "../device-services";
import { getLocaleSettings } from "./locale";

/** iOS draws its own pill and popover. Android has only a dialog, which is opened imperatively. */
export function DateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, accessibilityLabel, onChange } = props;
  const options = {
    mode,
    value,
    minimumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };

  if (Platform.OS === "ios") {
    return (
      <NativePicker
        {...options}
        display="compact"
        themeVariant="dark"
        accentColor={colors.brand.solid}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  const openDialog = () =>
    DateTimePickerAndroid.open({ ...options, is24Hour: getLocaleSettings().uses24HourClock });
  return <DateTimePill {...props} onPress={openDialog} />;
}
