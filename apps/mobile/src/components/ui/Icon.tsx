import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { sizes, toneColors, type Tone } from "~/theme/tokens";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  /** Replaces `tone`. */
  color?: string;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = sizes.icon,
  tone = "primary",
  color,
  strokeWidth = 2,
}: IconProps) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? toneColors[tone]} strokeWidth={strokeWidth} />
    </View>
  );
}
