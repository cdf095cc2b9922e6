import Mic from "lucide-react-native/icons/mic";
import { View } from "react-native";

import { AppPressable } from "~/components/ui/AppPressable";
import { AppText } from "~/components/ui/AppText";
import { Icon } from "~/components/ui/Icon";
import { ProgressRing } from "~/components/ui/ProgressRing";
import { colors, shadows } from "~/theme/tokens";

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
        <ProgressRing
          size={116}
          strokeWidth={4}
          progress={progress}
          trackColor={colors.border.subtle}
        />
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
