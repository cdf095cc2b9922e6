import { Image } from "expo-image";
import FileText from "lucide-react-native/icons/file-text";
import { StyleSheet, View } from "react-native";

import { AppText } from "~/components/ui/AppText";
import { RingTile } from "~/components/ui/DottedRings";
import { Icon } from "~/components/ui/Icon";
import type { LocalFile } from "~/device/device-services";
import { motion } from "~/theme/tokens";
import { PreviewFrame } from "./PreviewFrame";
import { ScanLine } from "./ScanLine";

const BACKDROP_BLUR_RADIUS = 40;
const BACKDROP_OPACITY = 0.3;

interface MediaPreviewProps {
  source: "photo" | "file";
  file: LocalFile;
  isScanning: boolean;
}

/** A blurred copy fills the space that the photo's aspect ratio leaves. */
function PhotoPreview({ uri }: { uri: string }) {
  return (
    <>
      <Image
        accessibilityLabel=""
        source={{ uri }}
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={[StyleSheet.absoluteFill, { opacity: BACKDROP_OPACITY }]}
      />
      <Image
        accessible
        accessibilityLabel="Your photo"
        source={{ uri }}
        contentFit="contain"
        transition={motion.enter.durationMs}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

function DocumentPreview({ name }: { name: string }) {
  return (
    <View className="items-center gap-3 px-6 py-3">
      <RingTile size={72}>
        <Icon icon={FileText} size={32} tone="brand" strokeWidth={1.75} />
      </RingTile>
      <AppText variant="item" numberOfLines={2} className="text-center">
        {name}
      </AppText>
    </View>
  );
}

export function MediaPreview({ source, file, isScanning }: MediaPreviewProps) {
  return (
    <PreviewFrame>
      {source === "photo" ? <PhotoPreview uri={file.uri} /> : <DocumentPreview name={file.name} />}
      {isScanning && <ScanLine />}
    </PreviewFrame>
  );
}
