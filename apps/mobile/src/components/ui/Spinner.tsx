import Animated from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import { useReduceMotion } from "~/hooks/useReduceMotion";
import { pulseAnimation, spinAnimation } from "~/theme/animations";
import { sizes, toneColors, type Tone } from "~/theme/tokens";

interface SpinnerProps {
  size?: number;
  tone?: Tone;
  /** Omit when adjacent text already describes the progress. */
  label?: string;
}

export function Spinner({ size = sizes.icon, tone = "brand", label }: SpinnerProps) {
  const animation = useReduceMotion() ? pulseAnimation : spinAnimation;
  const color = toneColors[tone];

  return (
    <Animated.View
      accessible={label !== undefined}
      role="progressbar"
      aria-label={label}
      aria-hidden={label === undefined}
      style={[{ width: size, height: size }, animation]}
    >
      <Svg width={size} height={size} viewBox="0 0 20 20" fill="none">
        <Circle cx={10} cy={10} r={8.5} stroke={color} strokeOpacity={0.3} strokeWidth={2.5} />
        <Path
          d="M10 1.5a8.5 8.5 0 0 1 8.5 8.5"
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
}
