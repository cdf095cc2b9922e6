import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { Modal, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "~/components/ui/AppText";
import { IconButton } from "~/components/ui/IconButton";
import { StackHeader } from "~/components/ui/StackHeader";
import { StickyFooter } from "~/components/ui/StickyFooter";
import { listImageFileIndexes } from "~/utils/review-summary";
import type { ReviewSheetProps } from "./review-view-props";
import { ZoomableImage } from "./ZoomableImage";

export function OriginalViewer({ capture, onClose }: ReviewSheetProps) {
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(0);
  const fileIndexes = listImageFileIndexes(capture);
  const pageCount = fileIndexes.length;

  return (
    <Modal
      aria-label="Original"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View className="flex-1 bg-canvas" style={{ paddingTop: Math.max(insets.top, 8) }}>
          <StackHeader title="Original" leading="close" onBack={onClose} />
          <ZoomableImage
            key={pageIndex}
            path={`/captures/${capture.id}/files/${fileIndexes[pageIndex]}`}
          />
          <StickyFooter className="flex-row items-center justify-center">
            {pageCount > 1 && (
              <IconButton
                icon={ChevronLeft}
                label="Previous photo"
                disabled={pageIndex === 0}
                onPress={() => setPageIndex(pageIndex - 1)}
              />
            )}
            <AppText variant="detail" tone="secondary" tabular className="px-3">
              {pageCount > 1 ? `${pageIndex + 1} of ${pageCount}` : "Pinch or double-tap to zoom"}
            </AppText>
            {pageCount > 1 && (
              <IconButton
                icon={ChevronRight}
                label="Next photo"
                disabled={pageIndex === pageCount - 1}
                onPress={() => setPageIndex(pageIndex + 1)}
              />
            )}
          </StickyFooter>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
