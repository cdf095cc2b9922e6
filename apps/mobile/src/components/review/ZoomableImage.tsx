import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { ActionButton } from "~/components/ui/ActionButton";
import { Spinner } from "~/components/ui/Spinner";
import { StateMessage } from "~/components/ui/StateMessage";
import { usePayloadSource } from "~/device/usePayloadSource";
import { useZoomGesture } from "~/hooks/useZoomGesture";

export function ZoomableImage({ path }: { path: string }) {
  const source = usePayloadSource(path);
  const { gesture, contentStyle, onLayout } = useZoomGesture();
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");

  if (status === "failed") {
    return (
      <StateMessage
        icon={ImageOff}
        tone="warning"
        title="Couldn’t load the photo"
        message="Check your connection and try again."
      >
        <ActionButton label="Retry" variant="secondary" onPress={() => setStatus("loading")} />
      </StateMessage>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={onLayout}
        className="flex-1 items-center justify-center overflow-hidden"
      >
        {status === "loading" && <Spinner size={28} label="Loading the photo" />}
        <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: "none" }, contentStyle]}>
          <Image
            accessibilityLabel="The original photo"
            source={source}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={() => setStatus("loaded")}
            onError={() => setStatus("failed")}
            style={{ flex: 1 }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
