import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { StatusBadge } from "~/components/ui/StatusBadge";

export function ConflictBadge({ className }: { className?: string }) {
  return (
    <View className={className}>
      <StatusBadge label="Conflict" tone="warning" icon={TriangleAlert} />
    </View>
  );
}
