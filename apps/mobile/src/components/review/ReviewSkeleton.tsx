import { View } from "react-native";

import { Card } from "~/components/ui/ListGroup";
import { SkeletonBlock } from "~/components/ui/SkeletonRow";
import { radii, sizes } from "~/theme/tokens";

const TITLE_WIDTHS = ["55%", "75%", "45%"] as const;

export function ReviewSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      <View className="gap-3 px-1 pb-2 pt-1">
        <SkeletonBlock width={160} height={20} />
        <SkeletonBlock width={210} />
      </View>
      {TITLE_WIDTHS.map((titleWidth) => (
        <Card key={titleWidth} className="gap-2 p-4">
          <View className="flex-row items-center gap-3 pb-2">
            <SkeletonBlock width={24} height={24} radius={radii.checkbox} />
            <View className="flex-1 gap-2">
              <SkeletonBlock width={titleWidth} height={14} />
              <SkeletonBlock width="35%" height={10} />
            </View>
          </View>
          <View className="flex-row gap-2">
            <SkeletonBlock width="56%" height={sizes.chip} />
            <SkeletonBlock width="26%" height={sizes.chip} />
          </View>
          <View className="flex-row gap-2">
            <SkeletonBlock width="34%" height={sizes.chip} />
            <SkeletonBlock width="40%" height={sizes.chip} />
          </View>
        </Card>
      ))}
    </View>
  );
}
