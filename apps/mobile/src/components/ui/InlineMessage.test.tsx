import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { ErrorText } from "./InlineMessage";

test("VoiceOver reads a field error when it appears", () => {
  const announceText = jest.spyOn(AccessibilityInfo, "announceForAccessibility");

  render(<ErrorText>Give it a title.</ErrorText>);

  expect(announceText).toHaveBeenCalledWith("Give it a title.");
});
