import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { clsx } from "clsx";
import { use, useState, type ComponentType, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { colors, fontFamilies, sizes, typography } from "~/theme/tokens";
import { countCharacters } from "~/utils/text";
import { AppText } from "./AppText";
import { ErrorText } from "./InlineMessage";
import { IsInSheetContext } from "./IsInSheetContext";

type AppTextInputProps = Omit<TextInputProps, "className"> & { ref?: Ref<TextInput> };

// Its ref type is declared with Gesture Handler's TextInput, which wraps React Native's.
const SheetTextInput = BottomSheetTextInput as ComponentType<AppTextInputProps>;

/** A borderless input with the app's font, colors and keyboard. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      keyboardAppearance="dark"
      cursorColor={colors.brand.solid}
      selectionColor={colors.brand.selection}
      placeholderTextColor={colors.text.tertiary}
      maxFontSizeMultiplier={typography.body.maxScale}
      style={[
        {
          color: colors.text.primary,
          fontFamily: fontFamilies.regular,
          fontSize: typography.body.size,
          textAlignVertical: inputProps.multiline ? "top" : "center",
          // The border of the surrounding field is the focus indicator.
          outlineStyle: "solid",
          outlineWidth: 0,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}

export function getFieldBorderColor(isFocused: boolean, hasError: boolean): string {
  if (hasError) return colors.danger.solid;
  return isFocused ? colors.brand.solid : colors.border.input;
}

interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: ReactNode;
  /** Shows a counter such as `4/40`. Longer input is kept, so that validation can explain it. */
  characterLimit?: number;
  size?: "regular" | "compact";
  /** Placed beside the input, above the error. */
  action?: ReactNode;
  className?: string;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  characterLimit,
  size = "regular",
  action,
  className,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value ?? "");
  const singleLineHeight = size === "compact" ? sizes.target : sizes.button - 2;

  return (
    <View className={clsx("gap-2", className)}>
      {!isLabelHidden && (
        <AppText variant="label" tone="secondary" className="px-1">
          {label}
        </AppText>
      )}
      <View className="flex-row items-center gap-2">
        <View
          className="flex-1 flex-row items-center rounded-field border bg-panel"
          style={{ borderColor: getFieldBorderColor(isFocused, Boolean(error)) }}
        >
          <AppTextInput
            aria-label={label}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              { flex: 1, minWidth: 0, paddingHorizontal: sizes.gutter },
              inputProps.multiline
                ? { minHeight: 96, maxHeight: 180, paddingVertical: 14 }
                : { minHeight: singleLineHeight, paddingVertical: 0 },
              style,
            ]}
            {...inputProps}
          />
          {characterLimit !== undefined && (
            <AppText
              variant="detail"
              tone={characterCount > characterLimit ? "danger" : "tertiary"}
              tabular
              className="pr-4"
            >
              {characterCount}/{characterLimit}
            </AppText>
          )}
        </View>
        {action}
      </View>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}
