import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { colors, statusColors, type StatusTone } from "~/theme/tokens";
import { getTintColor } from "~/utils/colors";
import { Icon } from "./Icon";

/** The 40 pt rounded square that leads a row. */
export function Tile({
  fill = colors.background.control,
  children,
}: {
  fill?: string;
  children: ReactNode;
}) {
  return (
    <View
      className="size-tile items-center justify-center overflow-hidden rounded-tile"
      style={{ backgroundColor: fill }}
    >
      {children}
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: StatusTone;
  /** Replaces `tone`, such as a calendar color. */
  color?: string;
}

export function IconTile({ icon, tone = "neutral", color }: IconTileProps) {
  return (
    <Tile fill={color ? getTintColor(color) : statusColors[tone].tint}>
      <Icon icon={icon} tone={tone === "neutral" ? "primary" : tone} color={color} />
    </Tile>
  );
}
