import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { colors, type Tone } from "~/theme/tokens";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";

const VARIANTS = {
  primary: { fill: colors.brand.solid, tone: "inverse" },
  secondary: { fill: colors.background.control, tone: "primary" },
  light: { fill: colors.text.primary, tone: "inverse" },
  warning: { fill: colors.warning.solid, tone: "inverse" },
  danger: { fill: colors.danger.solid, tone: "inverse" },
  dangerTint: { fill: colors.danger.tint, tone: "danger" },
  text: { fill: undefined, tone: "secondary" },
  brandText: { fill: undefined, tone: "brand" },
  dangerText: { fill: undefined, tone: "danger" },
} satisfies Record<string, { fill: string | undefined; tone: Tone }>;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: "regular" | "compact";
  icon?: LucideIcon;
  /** Replaces `icon`, for a mark that is not a Lucide icon. */
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  leading,
  trailingIcon,
  loading = false,
  disabled = false,
  accessibilityLabel,
  className,
}: ActionButtonProps) {
  const { fill, tone: enabledTone } = VARIANTS[variant];
  const tone = disabled ? "tertiary" : enabledTone;
  const isCompact = size === "compact";
  const iconSize = isCompact ? 16 : 18;
  const leadingMark = leading ?? (icon && <Icon icon={icon} size={iconSize} tone={tone} />);

  return (
    <AppPressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      className={clsx(
        "flex-row items-center justify-center rounded-pill py-1.5",
        isCompact ? "min-h-target gap-1.5 px-4" : "min-h-button gap-2 px-4",
        className,
      )}
      style={{ backgroundColor: disabled && fill ? colors.background.disabled : fill }}
    >
      {loading ? <Spinner size={iconSize} tone={tone} /> : leadingMark}
      <AppText
        variant={isCompact ? "label" : "item"}
        weight="semibold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={iconSize} tone={tone} />}
    </AppPressable>
  );
}
