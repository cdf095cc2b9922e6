import { StyleSheet, View } from "react-native";

import {
  HighlightedSpans,
  type HighlightedTextInputProps,
} from "~/components/capture/HighlightedTextInput";
import { AppText } from "~/components/ui/AppText";
import { AppTextInput } from "~/components/ui/TextField";
import { colors } from "~/theme/tokens";

// react-native-web passes these CSS properties through, but React Native's types lack them.
const SCROLL_STYLE: object = { overflowY: "auto" };
const CARET_ONLY_STYLE: object = { color: "transparent", caretColor: colors.brand.solid };

/** A textarea has one text color, so a transparent one covers a styled copy of its value. */
export function HighlightedTextInput({
  segments,
  style,
  ...inputProps
}: HighlightedTextInputProps) {
  const { maxHeight, ...textStyle } = StyleSheet.flatten(style);
  return (
    <View style={[{ maxHeight }, SCROLL_STYLE]}>
      <View>
        <AppText aria-hidden style={textStyle}>
          <HighlightedSpans segments={segments} />
          {"\n"}
        </AppText>
        <AppTextInput
          value={segments.map(({ text }) => text).join("")}
          style={[textStyle, StyleSheet.absoluteFill, CARET_ONLY_STYLE]}
          {...inputProps}
        />
      </View>
    </View>
  );
}
