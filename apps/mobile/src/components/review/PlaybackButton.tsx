import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { IconButton } from "~/components/ui/IconButton";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { usePayloadSource } from "~/device/usePayloadSource";
import { useIsOnline } from "~/hooks/useIsOnline";
import { colors, sizes } from "~/theme/tokens";

const RING_WIDTH = 2;
const RING_CENTER = sizes.target / 2;
const RING_RADIUS = RING_CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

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
        <View
          aria-hidden
          style={{ position: "absolute", pointerEvents: "none", transform: [{ rotate: "-90deg" }] }}
        >
          <Svg width={sizes.target} height={sizes.target}>
            <Circle
              cx={RING_CENTER}
              cy={RING_CENTER}
              r={RING_RADIUS}
              fill="none"
              stroke={colors.brand.solid}
              strokeWidth={RING_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[(RING_LENGTH * positionMs) / durationMs, RING_LENGTH]}
            />
          </Svg>
        </View>
      )}
    </View>
  );
}
