import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { useRef, useState, type ReactNode } from "react";
import { TextInput, View, type HostInstance } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { useStore, type StoreApi } from "zustand";

import { useReduceMotion } from "~/hooks/useReduceMotion";
import { AppText } from "./AppText";
import { CalendarDot } from "./CalendarDot";
import { IconButton } from "./IconButton";
import { StickyFooter, useBottomPadding } from "./StickyFooter";

/** Keeps the label of a field visible above its input. */
const LABEL_CLEARANCE = 32;
/** The sheet resets its scroll position while it moves. */
const LAYOUT_DEBOUNCE_MS = 250;

export interface SheetBodyProps {
  /** Called when the user closes the sheet, never when the parent does. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  subtitleDotColor?: string;
  /** Buttons that stay at the bottom while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetBody({ store }: { store: StoreApi<SheetBodyProps> }) {
  const { footer, children, ...headerProps } = useStore(store);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = useBottomPadding();
  const animated = !useReduceMotion();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  // A tall sheet shrinks to fit above the keyboard, and its footer then covers the lower inputs.
  const scrollToFocusedInput = useDebouncedCallback(() => {
    if (!contentRef.current) return;
    // React Native's type omits the null that it returns while no input has focus.
    const input = TextInput.State.currentlyFocusedInput() as HostInstance | null;
    input?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - LABEL_CLEARANCE, animated }),
    );
  }, LAYOUT_DEBOUNCE_MS);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={headerProps.title}
      onAccessibilityEscape={headerProps.onClose}
      onLayout={scrollToFocusedInput}
      className="flex-1"
    >
      <BottomSheetScrollView
        ref={scrollViewRef}
        stickyHeaderIndices={[0]}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
      >
        <SheetTitleBar {...headerProps} />
        <View
          ref={contentRef}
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

function SheetTitleBar({
  title,
  subtitle,
  subtitleDotColor,
  onClose,
}: Omit<SheetBodyProps, "footer" | "children">) {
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
