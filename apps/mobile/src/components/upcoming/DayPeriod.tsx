import { Text } from "react-native";

import { fontFamilies, toneColors, typography, type TextVariant, type Tone } from "~/theme/tokens";

interface DayPeriodProps {
  /** Such as `PM`. Empty on a 24-hour clock. */
  text: string;
  variant: TextVariant;
  tone: Tone;
}

/** A smaller run inside `AppText`, from which it inherits line height and font scale limit. */
export function DayPeriod({ text, variant, tone }: DayPeriodProps) {
  if (text === "") return null;
  const { size, weight } = typography[variant];
  const style = {
    color: toneColors[tone],
    fontFamily: fontFamilies[weight],
    fontSize: size,
    letterSpacing: 0,
  };
  return <Text style={style}>{` ${text}`}</Text>;
}
