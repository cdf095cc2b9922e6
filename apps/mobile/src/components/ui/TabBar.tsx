import { clsx } from "clsx";
import { LinearGradient } from "expo-linear-gradient";
import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsNarrow } from "~/hooks/useIsNarrow";
import { colors, sizes } from "~/theme/tokens";
import { setOpacity } from "~/utils/colors";
import { formatCount } from "~/utils/text";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";
import { CaptureButton } from "./CaptureButton";
import { Icon } from "./Icon";

const FADE_HEIGHT = 28;
const FADE_COLORS = [setOpacity(colors.background.canvas, 0), colors.background.canvas] as const;

interface TabItem {
  label: string;
  icon: LucideIcon;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

/** Takes its own space below the screen, whose last 28 pt it covers with a fade. */
export function TabBar({ tabs, onCapture }: { tabs: TabItem[]; onCapture: () => void }) {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();

  return (
    <View
      className={clsx(
        "flex-row items-center bg-canvas pt-1.5",
        isNarrow ? "gap-1.5 px-2" : "gap-2 px-3",
      )}
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <LinearGradient
        colors={FADE_COLORS}
        style={{
          position: "absolute",
          top: -FADE_HEIGHT,
          left: 0,
          right: 0,
          height: FADE_HEIGHT,
          pointerEvents: "none",
        }}
      />
      <View
        role="tablist"
        className="h-fab flex-1 flex-row rounded-pill border border-raised bg-sheet p-1"
      >
        {tabs.map((tab) => (
          <TabButton key={tab.label} isNarrow={isNarrow} {...tab} />
        ))}
      </View>
      <CaptureButton size={isNarrow ? sizes.button : sizes.fab} onPress={onCapture} />
    </View>
  );
}

function TabButton({
  label,
  icon,
  badgeCount,
  isSelected,
  isNarrow,
  onPress,
}: TabItem & { isNarrow: boolean }) {
  const tone = isSelected ? "brand" : "secondary";
  return (
    <AppPressable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? `${label}, ${formatCount(badgeCount, "needs", "need")} a look` : label
      }
      haptic="selection"
      onPress={onPress}
      className={clsx(
        "min-w-target items-center justify-center gap-0.5 rounded-pill",
        isNarrow ? "grow" : "flex-1",
        isSelected ? "bg-brand-tint" : "bg-sheet",
      )}
    >
      <View>
        <Icon icon={icon} size={22} tone={tone} strokeWidth={1.75} />
        {badgeCount > 0 && (
          <View
            className="absolute -top-2 left-4 h-5 min-w-5 items-center justify-center rounded-pill border-2 bg-warning-solid"
            style={{ borderColor: colors.background.sheet }}
          >
            <AppText variant="micro" weight="bold" tone="inverse" allowFontScaling={false}>
              {badgeCount > 9 ? "9+" : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="micro" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
    </AppPressable>
  );
}
