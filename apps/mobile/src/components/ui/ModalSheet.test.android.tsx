import { BackHandler, DeviceEventEmitter } from "react-native";

import { renderWithProviders } from "~/testing/render-with-providers";
import { ModalSheet } from "./ModalSheet";

test("the back action closes an open sheet instead of the screen", () => {
  const closeScreen = jest.fn(() => true);
  const closeSheet = jest.fn();
  BackHandler.addEventListener("hardwareBackPress", closeScreen);
  renderWithProviders(<ModalSheet title="Repeat" onClose={closeSheet} />);

  DeviceEventEmitter.emit("hardwareBackPress");

  expect(closeSheet).toHaveBeenCalledTimes(1);
  expect(closeScreen).not.toHaveBeenCalled();
});

test("the back action reaches the screen when the sheet is closed", () => {
  const closeScreen = jest.fn(() => true);
  BackHandler.addEventListener("hardwareBackPress", closeScreen);
  renderWithProviders(<ModalSheet title="Repeat" isOpen={false} onClose={jest.fn()} />);

  DeviceEventEmitter.emit("hardwareBackPress");

  expect(closeScreen).toHaveBeenCalledTimes(1);
});
