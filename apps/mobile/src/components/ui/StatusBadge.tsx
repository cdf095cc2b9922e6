import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { statusColors, type StatusTone } from "~/theme/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface StatusBadgeProps {
  label: string;
  tone?: StatusTone;
  icon?: LucideIcon;
  /** Shows a dot before the label. */
  dot?: boolean;
}

export function StatusBadge({ label, tone = "neutral", icon, dot = false }: StatusBadgeProps) {
  const { solid, tint } = statusColors[tone];
  return (
    <View
      className="min-h-badge flex-row items-center gap-1 rounded-pill px-2"
      style={{ backgroundColor: tint }}
    >
      {dot && <View className="size-[7px] rounded-pill" style={{ backgroundColor: solid }} />}
      {icon && <Icon icon={icon} size={12} color={solid} strokeWidth={2.25} />}
      <AppText variant="badge" maxFontSizeMultiplier={1.4} style={{ color: solid }}>
        {label}
      </AppText>
    </View>
  );
}
