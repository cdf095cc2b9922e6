import type { LucideIcon } from "lucide-react-native";

import type { HapticName } from "~/theme/haptics";
import { colors, type Tone } from "~/theme/tokens";
import { AppPressable } from "./AppPressable";
import { Icon } from "./Icon";

const VARIANTS = {
  filled: { fill: colors.background.control, tone: "primary" },
  plain: { fill: undefined, tone: "secondary" },
  brand: { fill: colors.brand.tint, tone: "brand" },
  danger: { fill: colors.danger.solid, tone: "inverse" },
} satisfies Record<string, { fill: string | undefined; tone: Tone }>;

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  haptic?: HapticName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "filled",
  haptic,
  disabled,
}: IconButtonProps) {
  const { fill, tone } = VARIANTS[variant];
  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      haptic={haptic}
      onPress={onPress}
      className="size-target items-center justify-center rounded-pill"
      style={{ backgroundColor: fill }}
    >
      <Icon icon={icon} tone={tone} color={disabled ? colors.border.input : undefined} />
    </AppPressable>
  );
}
