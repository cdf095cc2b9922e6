import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { AppText } from "~/components/ui/AppText";
import { IconTile } from "~/components/ui/IconTile";
import { Card } from "~/components/ui/ListGroup";
import type { StatusTone } from "~/theme/tokens";

interface NoticeCardProps {
  icon: LucideIcon;
  tone?: StatusTone;
  title: string;
  message: string;
}

export function NoticeCard({ icon, tone, title, message }: NoticeCardProps) {
  return (
    <Card
      accessible
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      className="flex-row gap-3 p-4"
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <AppText variant="item">{title}</AppText>
        <AppText variant="detail" tone="secondary">
          {message}
        </AppText>
      </View>
    </Card>
  );
}
