import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface WarningNoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons below the message. */
  children?: ReactNode;
}

export function WarningNotice({ icon, title, message, children }: WarningNoticeProps) {
  return (
    <View className="gap-3 rounded-card border border-warning-line bg-canvas p-4">
      <View accessible aria-live="polite" className="flex-row gap-3">
        <Icon icon={icon} size={22} tone="warning" />
        <View className="flex-1 gap-0.5">
          <AppText variant="item">{title}</AppText>
          <AppText variant="detail" tone="secondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}
