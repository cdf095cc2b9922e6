import { Text, type TextProps } from "react-native";

import {
  fontFamilies,
  toneColors,
  typography,
  type FontWeight,
  type TextVariant,
  type Tone,
} from "~/theme/tokens";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Replaces the weight of `variant`. */
  weight?: FontWeight;
  /** Gives digits equal widths, for times and counters. */
  tabular?: boolean;
}

export function AppText({
  variant = "body",
  tone = "primary",
  weight,
  tabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const type = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={type.maxScale}
      style={[
        {
          color: toneColors[tone],
          fontFamily: fontFamilies[weight ?? type.weight],
          fontSize: type.size,
          lineHeight: type.lineHeight,
          letterSpacing: type.tracking,
        },
        tabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...textProps}
    />
  );
}

/** A run inside `AppText` that inherits everything except `tone` and `weight`. */
export function TextSpan({
  tone,
  weight,
  children,
}: Pick<AppTextProps, "tone" | "weight" | "children">) {
  return (
    <Text
      style={[tone && { color: toneColors[tone] }, weight && { fontFamily: fontFamilies[weight] }]}
    >
      {children}
    </Text>
  );
}
