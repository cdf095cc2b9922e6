import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRefreshControl } from "~/hooks/useRefreshControl";
import { sizes } from "~/theme/tokens";
import { ScreenBackdrop } from "./ScreenBackdrop";
import { StickyFooter, useBottomPadding } from "./StickyFooter";

const FOOTER_KEYBOARD_GAP = 12;

interface ScreenFrameProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Gives the footer a fill and a top line. Scrolling content sets this itself when it overflows. */
  isFooterRaised?: boolean;
  /** Pass false when `children` is a virtualized list, which then gets no padding. */
  scrollable?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  contentClassName?: string;
  children: ReactNode;
}

export function ScreenFrame({
  header,
  footer,
  isFooterRaised = false,
  scrollable = true,
  onRefresh,
  contentClassName,
  children,
}: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow = scrollable && contentHeight > viewportHeight + sizes.gutter;

  return (
    <View
      className="flex-1 bg-canvas"
      style={{
        paddingTop: Math.max(insets.top, 8),
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <ScreenBackdrop />
      {header}
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + sizes.gutter}
          // A hardware keyboard can then scroll content that has no enabled control.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={onRefresh !== undefined}
          indicatorStyle="white"
          refreshControl={refreshControl}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          style={{ flex: 1 }}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View
            onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
            className={clsx("grow px-4 pt-1", contentClassName)}
            style={{ paddingBottom: footer ? sizes.gutter : bottomPadding + sizes.gutter }}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View className={clsx("flex-1", contentClassName)}>{children}</View>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottomPadding - FOOTER_KEYBOARD_GAP }}>
          <StickyFooter
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            className={clsx(
              "border-t",
              isFooterRaised || hasOverflow
                ? "border-subtle bg-sheet"
                : "border-transparent bg-canvas",
            )}
          >
            {footer}
          </StickyFooter>
        </KeyboardStickyView>
      )}
    </View>
  );
}
