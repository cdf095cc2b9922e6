import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import { AppPressable } from "~/components/ui/AppPressable";
import { Icon } from "~/components/ui/Icon";
import { usePayloadSource } from "~/device/usePayloadSource";
import { getSourceIcon } from "~/utils/capture-sources";
import { listImageFileIndexes } from "~/utils/review-summary";
import type { ReviewViewProps } from "./review-view-props";

/** Renders nothing for a capture without a thumbnail. */
export function SourceThumbnail({
  capture,
  onOpenSheet,
}: Pick<ReviewViewProps, "capture" | "onOpenSheet">) {
  const source = usePayloadSource(`/captures/${capture.id}/thumbnail`);
  if (!capture.hasThumbnail) return null;
  const hasImage = listImageFileIndexes(capture).length > 0;

  return (
    <AppPressable
      aria-label="View the original"
      onPress={() => onOpenSheet(hasImage ? "original" : "sourceText")}
      className="h-[76px] w-16 items-center justify-center overflow-hidden rounded-tile bg-control"
    >
      <Icon icon={getSourceIcon(capture.source)} tone="secondary" />
      <Image
        accessibilityLabel=""
        source={source}
        contentPosition="top left"
        style={StyleSheet.absoluteFill}
      />
    </AppPressable>
  );
}
