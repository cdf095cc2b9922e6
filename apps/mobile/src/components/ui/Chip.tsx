import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { colors, sizes, type Tone } from "~/theme/tokens";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";
import { CalendarDot } from "./CalendarDot";
import { Icon } from "./Icon";

const VARIANTS = {
  filled: { fill: colors.background.control, line: "transparent", tone: "primary" },
  outlined: { fill: "transparent", line: colors.border.raised, tone: "secondary" },
  brand: { fill: colors.brand.tint, line: "transparent", tone: "brand" },
  selected: { fill: colors.brand.tint, line: colors.brand.solid, tone: "brand" },
} satisfies Record<string, { fill: string; line: string; tone: Tone }>;

interface ChipProps {
  label: string;
  /** Without it, the chip is a static label. */
  onPress?: () => void;
  variant?: Exclude<keyof typeof VARIANTS, "selected">;
  /** When defined, the chip is one option of a radio group. */
  selected?: boolean;
  icon?: LucideIcon;
  dotColor?: string;
  disabled?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  className?: string;
}

export function Chip({
  label,
  onPress,
  variant = "filled",
  selected,
  icon,
  dotColor,
  disabled,
  accessibilityLabel,
  className,
}: ChipProps) {
  const { fill, line, tone } = VARIANTS[selected ? "selected" : variant];
  const containerProps = {
    className: clsx(
      "min-h-chip max-w-full flex-row items-center justify-center gap-1.5 rounded-pill border px-[11px] py-1",
      className,
    ),
    style: { backgroundColor: fill, borderColor: line },
  };
  const content = (
    <>
      {icon && <Icon icon={icon} size={15} tone={tone === "primary" ? "secondary" : tone} />}
      {dotColor !== undefined && <CalendarDot color={dotColor} />}
      <AppText variant="label" tone={disabled ? "secondary" : tone} className="shrink">
        {label}
      </AppText>
    </>
  );

  if (!onPress) return <View {...containerProps}>{content}</View>;

  return (
    <AppPressable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      aria-label={accessibilityLabel ?? label}
      disabled={disabled}
      haptic="selection"
      hitSlop={(sizes.target - sizes.chip) / 2}
      onPress={onPress}
      {...containerProps}
    >
      {content}
    </AppPressable>
  );
}
