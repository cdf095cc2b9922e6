import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import type { CaptureSource, CaptureSummaryResponse } from "~/api/generated";
import { Icon } from "~/components/ui/Icon";
import { Tile } from "~/components/ui/IconTile";
import type { MediaSource } from "~/device/device-services";
import { usePayloadSource } from "~/device/usePayloadSource";
import type { QueuedCapture } from "~/sync/capture-queue-store";
import { useQueuedFileUri } from "~/sync/useQueuedCaptures";
import { motion } from "~/theme/tokens";
import { getContentKind, getSourceIcon } from "~/utils/capture-sources";

/** The icon stays visible until `thumbnail` has loaded, and if it fails to load. */
function SourceTile({ source, thumbnail }: { source: CaptureSource; thumbnail?: MediaSource }) {
  return (
    <Tile>
      <Icon icon={getSourceIcon(source)} />
      {thumbnail && (
        <Image
          accessibilityLabel=""
          source={thumbnail}
          transition={motion.toggle.durationMs}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Tile>
  );
}

export function CaptureTile({
  capture,
}: {
  capture: Pick<CaptureSummaryResponse, "id" | "source" | "hasThumbnail">;
}) {
  const thumbnail = usePayloadSource(`/captures/${capture.id}/thumbnail`);
  return (
    <SourceTile source={capture.source} thumbnail={capture.hasThumbnail ? thumbnail : undefined} />
  );
}

export function QueuedCaptureTile({ capture }: { capture: QueuedCapture }) {
  const uri = useQueuedFileUri(capture.id);
  const isPhoto = getContentKind(capture.source) === "photo";
  return <SourceTile source={capture.source} thumbnail={isPhoto && uri ? { uri } : undefined} />;
}
