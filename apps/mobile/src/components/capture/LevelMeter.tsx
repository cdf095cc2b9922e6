import type { ReactNode } from "react";
import { View } from "react-native";

const SLOT_COUNT = 37;
const LIVE_BAR_COUNT = 28;
const MIN_BAR_OPACITY = 0.3;

interface LevelsProps {
  /** Input levels from 0 to 1, oldest first. */
  levels: number[];
}

function LevelBar({ level, opacity }: { level: number; opacity?: number }) {
  // `level` is logarithmic, so squaring it separates speech from background noise.
  return (
    <View
      className="min-h-1 w-1 rounded-pill bg-brand-solid"
      style={{ height: `${level ** 2 * 100}%`, opacity }}
    />
  );
}

function SlotRow({ renderSlot }: { renderSlot: (index: number) => ReactNode }) {
  return (
    <View aria-hidden className="max-h-36 min-h-10 w-full max-w-[332px] grow">
      <View className="absolute inset-0 flex-row items-center justify-between">
        {Array.from({ length: SLOT_COUNT }, (_, index) => renderSlot(index))}
      </View>
    </View>
  );
}

/** Draws the latest `levels` as bars that fade with age, and fills the remaining slots with dots. */
export function LevelMeter({ levels }: LevelsProps) {
  const recentLevels = levels.slice(-LIVE_BAR_COUNT);
  return (
    <SlotRow
      renderSlot={(index) => {
        const level = recentLevels[index];
        if (level === undefined)
          return <View key={index} className="size-1 rounded-pill bg-input" />;
        const age = (recentLevels.length - 1 - index) / LIVE_BAR_COUNT;
        return (
          <LevelBar key={index} level={level} opacity={Math.max(MIN_BAR_OPACITY, 1 - age ** 3)} />
        );
      }}
    />
  );
}

/** Draws a whole recording. Each bar is the peak of its share of `levels`. */
export function Waveform({ levels }: LevelsProps) {
  const levelsPerSlot = levels.length / SLOT_COUNT;
  return (
    <SlotRow
      renderSlot={(index) => {
        const slotLevels = levels.slice(
          Math.floor(index * levelsPerSlot),
          Math.ceil((index + 1) * levelsPerSlot),
        );
        return <LevelBar key={index} level={Math.max(0, ...slotLevels)} />;
      }}
    />
  );
}
