import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { View } from "react-native";

import { IconButton } from "~/components/ui/IconButton";
import { ProgressRing } from "~/components/ui/ProgressRing";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { usePayloadSource } from "~/device/usePayloadSource";
import { useIsOnline } from "~/hooks/useIsOnline";
import { sizes } from "~/theme/tokens";

export function PlaybackButton({ captureId }: { captureId: string }) {
  const { useAudioPlayer } = useDeviceServices();
  const source = usePayloadSource(`/captures/${captureId}/files/0`);
  const { isPlaying, positionMs, durationMs, play, pause } = useAudioPlayer(source);
  const isOnline = useIsOnline();
  const isLoaded = durationMs > 0;

  return (
    <View>
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? "Pause voice note" : "Play voice note"}
        variant="brand"
        disabled={!isOnline && !isLoaded}
        onPress={isPlaying ? pause : play}
      />
      {isLoaded && positionMs > 0 && positionMs < durationMs && (
        <View aria-hidden style={{ position: "absolute", pointerEvents: "none" }}>
          <ProgressRing size={sizes.target} strokeWidth={2} progress={positionMs / durationMs} />
        </View>
      )}
    </View>
  );
}
