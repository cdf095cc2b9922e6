import { View } from "react-native";

import { AppText } from "~/components/ui/AppText";
import { MAX_RECORDING_MS } from "~/device/device-services";
import { formatTimer } from "~/utils/durations";
import { Waveform } from "./LevelMeter";
import { PreviewFrame } from "./PreviewFrame";

export function RecordingPreview({ durationMs, levels }: { durationMs: number; levels: number[] }) {
  return (
    <PreviewFrame>
      <View className="grow items-center justify-center gap-3 px-6 py-3">
        <Waveform levels={levels} />
        <AppText variant="title" weight="semibold" tabular>
          {formatTimer(Math.min(durationMs, MAX_RECORDING_MS))}
        </AppText>
      </View>
    </PreviewFrame>
  );
}
