import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "~/hooks/useAnnouncement";
import type { Tone } from "~/theme/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface InlineMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  className?: string;
  children: ReactNode;
}

/** A footnote with an icon. */
export function InlineMessage({
  icon,
  tone = "secondary",
  className,
  children,
}: InlineMessageProps) {
  return (
    <View className={clsx("flex-row gap-2", className)}>
      <View className="pt-px">
        <Icon icon={icon} size={16} tone={tone} />
      </View>
      <AppText variant="detail" tone={tone} className="shrink">
        {children}
      </AppText>
    </View>
  );
}

/** The error of a field. Renders nothing without `children`. */
export function ErrorText({ children }: { children: ReactNode }) {
  useAnnouncement(typeof children === "string" ? children : undefined);
  if (!children) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="px-1">
      <InlineMessage icon={CircleAlert} tone="danger">
        {children}
      </InlineMessage>
    </View>
  );
}
