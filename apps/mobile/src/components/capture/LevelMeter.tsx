import { View } from "react-native";

const BAR_COUNT = 28;
const DOT_COUNT = 9;
const MIN_BAR_HEIGHT = 4;
const MIN_BAR_OPACITY = 0.3;

interface LevelMeterProps {
  /** Input levels from 0 to 1, oldest first. */
  levels: number[];
  height: number;
}

/** Draws the latest `levels` as bars that fade with age, and fills the remaining slots with dots. */
export function LevelMeter({ levels, height }: LevelMeterProps) {
  const visibleLevels = levels.slice(-BAR_COUNT);

  return (
    <View
      aria-hidden
      className="w-full max-w-[332px] flex-row items-center justify-between"
      style={{ height }}
    >
      {Array.from({ length: BAR_COUNT + DOT_COUNT }, (_, index) => {
        const level = visibleLevels[index];
        if (level === undefined)
          return <View key={index} className="size-1 rounded-pill bg-input" />;
        const age = (visibleLevels.length - 1 - index) / BAR_COUNT;
        return (
          <View
            key={index}
            className="w-1 rounded-pill bg-brand-solid"
            style={{
              // `level` is logarithmic, so squaring it separates speech from background noise.
              height: Math.max(MIN_BAR_HEIGHT, level ** 2 * height),
              opacity: Math.max(MIN_BAR_OPACITY, 1 - age ** 3),
            }}
          />
        );
      })}
    </View>
  );
}
