import { View, type DimensionValue } from "react-native";
import Animated from "react-native-reanimated";

import { pulseAnimation } from "~/theme/animations";
import { colors, radii, sizes } from "~/theme/tokens";
import { ListGroup } from "./ListGroup";

const TITLE_WIDTH_PERCENTAGES = [64, 80, 54];

interface SkeletonBlockProps {
  width: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({ width, height = 12, radius = radii.pill }: SkeletonBlockProps) {
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.background.control },
        pulseAnimation,
      ]}
    />
  );
}

interface SkeletonRowProps {
  leading?: "tile" | "time" | "none";
  /** Varies the widths from row to row. */
  index?: number;
}

export function SkeletonRow({ leading = "tile", index = 0 }: SkeletonRowProps) {
  const titleWidth = TITLE_WIDTH_PERCENTAGES[index % TITLE_WIDTH_PERCENTAGES.length] ?? 0;
  return (
    <View className="h-row-tall flex-row items-center gap-3 px-4">
      {leading === "tile" && (
        <SkeletonBlock width={sizes.tile} height={sizes.tile} radius={radii.tile} />
      )}
      {leading === "time" && (
        <>
          <View className="w-[60px] items-end gap-2">
            <SkeletonBlock width={52} />
            <SkeletonBlock width={40} height={10} />
          </View>
          <SkeletonBlock width={4} height={36} />
        </>
      )}
      <View className="flex-1 gap-2">
        <SkeletonBlock width={`${titleWidth}%`} />
        <SkeletonBlock width={`${titleWidth * 0.6}%`} height={10} />
      </View>
    </View>
  );
}

export function SkeletonGroup({
  rowCount = 3,
  leading,
}: { rowCount?: number } & Pick<SkeletonRowProps, "leading">) {
  return (
    <ListGroup accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} index={index} leading={leading} />
      ))}
    </ListGroup>
  );
}
