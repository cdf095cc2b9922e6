import { BottomSheetModal } from "@gorhom/bottom-sheet";
import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { Keyboard, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStore } from "zustand";

import { useHardwareBack } from "~/hooks/useHardwareBack";
import { registerOpenSheet } from "~/stores/open-sheet-store";
import { motion } from "~/theme/tokens";
import { IsInSheetContext } from "./IsInSheetContext";
import { SheetBody, type SheetBodyProps } from "./SheetBody";
import { BlockingBackdrop, DismissingBackdrop, SheetBackground, SheetHandle } from "./SheetChrome";

const TOP_MARGIN = 12;

export interface ModalSheetProps extends SheetBodyProps {
  /** Defaults to true, so a sheet can also be opened by mounting it. */
  isOpen?: boolean;
  /** Pass false while a swipe or a tap outside would discard input. */
  isDismissible?: boolean;
}

/** Fits its content, up to the height of the screen. The content is mounted only while open. */
export function ModalSheet({ isOpen = true, ...sheetProps }: ModalSheetProps) {
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  isDismissible = true,
  ...contentProps
}: Omit<ModalSheetProps, "isOpen">) {
  const modalRef = useRef<BottomSheetModal>(null);
  const topInset = useSafeAreaInsets().top + TOP_MARGIN;
  const maxHeight = useWindowDimensions().height - topInset;

  // The sheet's portal updates one render late, which makes a controlled input lose keystrokes.
  // The store delivers new props before the input event ends.
  const [contentStore] = useState(() => createStore(() => contentProps));
  useLayoutEffect(() => contentStore.setState(contentProps, true));

  useHardwareBack(contentProps.onClose);
  useEffect(() => registerOpenSheet(), []);
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // The portal keeps the last rendered content until the closing animation ends.
    return () => modal?.dismiss();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // modalRef is null once the parent has unmounted the sheet.
      onDismiss={() => modalRef.current && contentStore.getState().onClose()}
      // By default the sheet is a single accessibility element, which hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={motion.sheet}
      topInset={topInset}
      maxDynamicContentSize={maxHeight}
      enablePanDownToClose={isDismissible}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      backdropComponent={isDismissible ? DismissingBackdrop : BlockingBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <IsInSheetContext value>
        <SheetBody store={contentStore} />
      </IsInSheetContext>
    </BottomSheetModal>
  );
}
