import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useIsLargeText } from "~/hooks/useIsLargeText";
import { ActionButton, type ActionButtonProps } from "./ActionButton";
import { AppPressable } from "./AppPressable";
import { AppText, TextSpan } from "./AppText";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";

const TONES = {
  neutral: { container: "border-transparent bg-control", accent: "primary", button: "primary" },
  brand: { container: "border-subtle bg-panel", accent: "brand", button: "secondary" },
  warning: { container: "border-warning-line bg-panel", accent: "warning", button: "warning" },
  danger: { container: "border-danger-line bg-panel", accent: "danger", button: "secondary" },
} as const;

export interface StatusBannerProps {
  title: string;
  /** Continues the title's line, after a dot. */
  detail?: string;
  /** A second line. */
  message?: string;
  tone?: keyof typeof TONES;
  icon: LucideIcon | "spinner";
  /** A button at the end of the banner. */
  action?: Omit<ActionButtonProps, "size">;
  /** A label with a chevron. The whole banner becomes its press target. */
  link?: { label: string; onPress: () => void };
  className?: string;
  /** Replaces `action`, for a button that is its own component. */
  children?: ReactNode;
}

export function StatusBanner({
  title,
  detail,
  message,
  tone = "neutral",
  icon,
  action,
  link,
  className,
  children,
}: StatusBannerProps) {
  const isLargeText = useIsLargeText();
  useAnnouncement(tone === "danger" ? [title, message].filter(Boolean).join(". ") : undefined);
  const { container, accent, button } = TONES[tone];
  const containerClassName = clsx(
    "min-h-target gap-2.5 rounded-field border py-2.5 pl-3.5 pr-2.5",
    !isLargeText && "flex-row items-center",
    container,
    className,
  );
  const content = (
    <>
      <View
        accessible={!link}
        role={tone === "danger" ? "alert" : undefined}
        aria-live="polite"
        className={clsx("flex-row items-center gap-2.5", !isLargeText && "flex-1")}
      >
        {icon === "spinner" ? <Spinner size={18} /> : <Icon icon={icon} size={18} tone={accent} />}
        <View className="flex-1">
          <AppText variant="label">
            {title}
            {detail !== undefined && (
              <TextSpan tone="secondary" weight="regular">{` · ${detail}`}</TextSpan>
            )}
          </AppText>
          {message !== undefined && (
            <AppText variant="detail" tone="secondary">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && <ActionButton size="compact" variant={button} {...action} />}
      {children}
    </>
  );

  if (!link) return <View className={containerClassName}>{content}</View>;

  return (
    <AppPressable onPress={link.onPress} className={containerClassName}>
      {content}
      <View className="flex-row items-center gap-1 pr-1">
        <AppText variant="label" tone={accent}>
          {link.label}
        </AppText>
        <Icon icon={ChevronRight} size={16} tone={accent} />
      </View>
    </AppPressable>
  );
}
