import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { pulseAnimation } from "~/theme/animations";
import { AppText } from "./AppText";
import { ErrorText } from "./InlineMessage";
import { AppTextInput, getFieldBorderColor } from "./TextField";

// iOS sends no touches, and so shows no Paste menu, to a view whose opacity is 0.01 or less.
const HIDDEN_INPUT_OPACITY = 0.02;

interface CodeFieldProps {
  /** The accessible name. */
  label: string;
  digitCount: number;
  value: string;
  /** Receives digits only, so a pasted `481 902` is accepted. */
  onChange: (value: string) => void;
  error?: string;
}

/** One invisible input covers the boxes, so that paste and code autofill work. */
export function CodeField({ label, digitCount, value, onChange, error }: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className="gap-3">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: digitCount }, (_, index) => {
            const isActive = isFocused && index === value.length;
            return (
              <View
                key={index}
                className="h-16 flex-1 items-center justify-center rounded-field border bg-panel"
                style={{ borderColor: getFieldBorderColor(isActive, Boolean(error)) }}
              >
                {isActive ? (
                  <Animated.View style={pulseAnimation}>
                    <View className="h-7 w-0.5 bg-brand-solid" />
                  </Animated.View>
                ) : (
                  <AppText variant="title" weight="semibold" tabular>
                    {value[index]}
                  </AppText>
                )}
              </View>
            );
          })}
        </View>
        <AppTextInput
          aria-label={label}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, digitCount))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, { color: "transparent", opacity: HIDDEN_INPUT_OPACITY }]}
        />
      </View>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}
