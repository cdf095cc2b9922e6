import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateTimePicker } from "./DateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("./locale", () => ({ getLocaleSettings: () => ({ uses24HourClock: true }) }));

const VALUE = new Date(2027, 0, 15, 16);

function renderPicker(onChange = jest.fn()) {
  render(
    <DateTimePicker
      mode="time"
      value={VALUE}
      valueText="16:00"
      accessibilityLabel="Start time"
      onChange={onChange}
    />,
  );
}

async function openNativePicker() {
  if (Platform.OS === "ios") return jest.mocked(NativePicker).mock.lastCall?.[0];
  await userEvent.press(screen.getByRole("button", { name: "Start time, 16:00" }));
  return jest.mocked(DateTimePickerAndroid).open.mock.lastCall?.[0];
}

test("reports the value chosen in the system picker", async () => {
  const onChange = jest.fn();
  const chosenDate = new Date(2027, 0, 15, 17, 30);
  renderPicker(onChange);

  const options = await openNativePicker();
  options?.onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, chosenDate);

  expect(onChange).toHaveBeenCalledWith(chosenDate);
});

test("mounts the native component on iOS only, since on Android it opens a dialog", () => {
  renderPicker();

  expect(NativePicker).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});
