import Svg, { Circle } from "react-native-svg";

import { colors } from "~/theme/tokens";

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  trackColor?: string;
}

export function ProgressRing({ size, strokeWidth, progress, trackColor }: ProgressRingProps) {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: "none" };

  return (
    <Svg width={size} height={size}>
      {trackColor !== undefined && <Circle {...circleProps} stroke={trackColor} />}
      {progress > 0 && (
        <Circle
          {...circleProps}
          stroke={colors.brand.solid}
          strokeLinecap="round"
          strokeDasharray={[progress * circumference, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      )}
    </Svg>
  );
}
