import { View } from "react-native";

import { SkeletonBlock, SkeletonGroup } from "~/components/ui/SkeletonRow";
import { PartnerAvatars } from "./PartnerAvatars";

export function PartnerSkeleton() {
  return (
    <View className="gap-6 pt-3">
      <PartnerAvatars />
      <View className="items-center gap-3.5 pb-1">
        <SkeletonBlock width="66%" height={20} />
        <SkeletonBlock width="40%" height={14} />
      </View>
      <SkeletonGroup rowCount={2} leading="none" />
    </View>
  );
}
