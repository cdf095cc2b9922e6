import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { toneColors, type Tone } from "~/theme/tokens";

const VIEW_BOX_SIZE = 240;
const DOT_COUNT = 48;
const DOT_LENGTH = 0.01;
const RINGS = [
  { radius: 72, dotSize: 3.6, opacity: 0.6 },
  { radius: 88, dotSize: 3, opacity: 0.4 },
  { radius: 104, dotSize: 2.4, opacity: 0.24 },
  { radius: 118, dotSize: 1.8, opacity: 0.12 },
];

interface DottedRingsProps {
  tone?: Tone;
  size?: number;
  children: ReactNode;
}

export function DottedRings({ tone = "brand", size = VIEW_BOX_SIZE, children }: DottedRingsProps) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        {RINGS.map(({ radius, dotSize, opacity }) => (
          <Circle
            key={radius}
            cx={VIEW_BOX_SIZE / 2}
            cy={VIEW_BOX_SIZE / 2}
            r={radius}
            fill="none"
            stroke={toneColors[tone]}
            strokeOpacity={opacity}
            strokeWidth={dotSize}
            strokeLinecap="round"
            strokeDasharray={[DOT_LENGTH, (2 * Math.PI * radius) / DOT_COUNT - DOT_LENGTH]}
          />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}

/** The rounded square at the center of `DottedRings`. */
export function RingTile({ size = 88, children }: { size?: number; children: ReactNode }) {
  return (
    <View
      className="items-center justify-center border border-raised bg-panel"
      style={{ width: size, height: size, borderRadius: size * 0.32 }}
    >
      {children}
    </View>
  );
}
