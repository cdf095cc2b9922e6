import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import Svg, { Line } from "react-native-svg";

import { colors } from "~/theme/tokens";

const GRADIENT_HEIGHT = 300;
const GRID_SIZE = 18;
const DOT_ROW_COUNT = 8;
const TOP_DOT_OPACITY = 0.16;

export const ScreenBackdrop = memo(function ScreenBackdrop() {
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.background.canvasTop, colors.background.canvas]}
      style={{ position: "absolute", top: 0, left: 0, right: 0, height: GRADIENT_HEIGHT }}
    >
      <Svg width="100%" height={DOT_ROW_COUNT * GRID_SIZE}>
        {Array.from({ length: DOT_ROW_COUNT }, (_, rowIndex) => (
          <Line
            key={rowIndex}
            x1={GRID_SIZE / 2}
            x2="100%"
            y1={(rowIndex + 0.5) * GRID_SIZE}
            y2={(rowIndex + 0.5) * GRID_SIZE}
            stroke={colors.brand.solid}
            strokeOpacity={TOP_DOT_OPACITY * (1 - rowIndex / DOT_ROW_COUNT)}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeDasharray={[0.1, GRID_SIZE - 0.1]}
          />
        ))}
      </Svg>
    </LinearGradient>
  );
});
