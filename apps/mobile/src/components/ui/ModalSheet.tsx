import { BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStore, useStore, type StoreApi } from "zustand";

import { useHardwareBack } from "~/hooks/useHardwareBack";
import { registerOpenSheet } from "~/stores/open-sheet-store";
import { motion } from "~/theme/tokens";
import { AppText } from "./AppText";
import { CalendarDot } from "./CalendarDot";
import { IconButton } from "./IconButton";
import { IsInSheetContext } from "./IsInSheetContext";
import { BlockingBackdrop, DismissingBackdrop, SheetBackground, SheetHandle } from "./SheetChrome";
import { StickyFooter, useBottomPadding } from "./StickyFooter";

const TOP_MARGIN = 12;

export interface ModalSheetProps {
  /** Defaults to true, so a sheet can also be opened by mounting it. */
  isOpen?: boolean;
  /** Called when the user closes the sheet, never when the parent does. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  subtitleDotColor?: string;
  /** Buttons that stay at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** Pass false while a swipe or a tap outside would discard input. */
  isDismissible?: boolean;
  children?: ReactNode;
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
        <SheetContent store={contentStore} />
      </IsInSheetContext>
    </BottomSheetModal>
  );
}

function SheetContent({
  store,
}: {
  store: StoreApi<Omit<ModalSheetProps, "isOpen" | "isDismissible">>;
}) {
  const { footer, children, ...headerProps } = useStore(store);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = useBottomPadding();

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={headerProps.title}
      onAccessibilityEscape={headerProps.onClose}
      className="flex-1"
    >
      <BottomSheetScrollView
        stickyHeaderIndices={[0]}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
      >
        <SheetHeader {...headerProps} />
        <View
          className="gap-4 px-4 pt-1"
          style={{ paddingBottom: footer ? footerHeight + 4 : bottomPadding }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
      {Boolean(footer) && (
        <StickyFooter
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          className="absolute inset-x-0 bottom-0 bg-sheet"
        >
          {footer}
        </StickyFooter>
      )}
    </View>
  );
}

function SheetHeader({
  title,
  subtitle,
  subtitleDotColor,
  onClose,
}: Pick<ModalSheetProps, "title" | "subtitle" | "subtitleDotColor" | "onClose">) {
  return (
    <View className="flex-row items-center gap-3 bg-sheet pb-3 pl-5 pr-4">
      <View className="flex-1">
        <AppText role="heading" variant="heading" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <View className="flex-row items-center gap-1.5 pt-0.5">
            {subtitleDotColor !== undefined && <CalendarDot color={subtitleDotColor} />}
            <AppText variant="subtitle" tone="secondary" numberOfLines={3} className="shrink">
              {subtitle}
            </AppText>
          </View>
        )}
      </View>
      <View className="self-start">
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
    </View>
  );
}
