import Mic from "lucide-react-native/icons/mic";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { AppPressable } from "~/components/ui/AppPressable";
import { AppText } from "~/components/ui/AppText";
import { Icon } from "~/components/ui/Icon";
import { colors, shadows } from "~/theme/tokens";

const RING_SIZE = 116;
const RING_WIDTH = 4;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = RING_CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: RING_CENTER,
  cy: RING_CENTER,
  r: RING_RADIUS,
  strokeWidth: RING_WIDTH,
  fill: "none",
};

interface RecordButtonProps {
  isRecording: boolean;
  /** The fraction of the duration limit that is used, from 0 to 1. */
  progress: number;
  disabled: boolean;
  onPress: () => void;
}

export function RecordButton({ isRecording, progress, disabled, onPress }: RecordButtonProps) {
  return (
    <AppPressable
      haptic="impactMedium"
      disabled={disabled}
      onPress={onPress}
      className="items-center gap-3"
    >
      <View aria-hidden className="items-center justify-center">
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...RING_PROPS} stroke={colors.border.subtle} />
          {progress > 0 && (
            <Circle
              {...RING_PROPS}
              stroke={colors.brand.solid}
              strokeLinecap="round"
              strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
              transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
            />
          )}
        </Svg>
        <View
          className="absolute size-[88px] items-center justify-center rounded-pill bg-brand-solid"
          style={{ boxShadow: shadows.fabGlow }}
        >
          {isRecording ? (
            <View
              className="size-7 rounded-checkbox"
              style={{ backgroundColor: colors.text.inverse }}
            />
          ) : (
            <Icon icon={Mic} size={34} tone="inverse" />
          )}
        </View>
      </View>
      <AppText variant="subtitle" weight="medium">
        {isRecording ? "Stop and review" : "Start recording"}
      </AppText>
    </AppPressable>
  );
}
