import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "./AppText";
import { DottedRings, RingTile } from "./DottedRings";
import { EnterView } from "./EnterView";
import { Icon } from "./Icon";

const SHORT_SCREEN_HEIGHT = 700;

interface StateMessageProps {
  icon?: LucideIcon;
  /** Replaces the icon tile at the center of the rings. It should be 88 pt wide. */
  graphic?: ReactNode;
  tone?: "brand" | "warning" | "danger";
  title: string;
  titleVariant?: "heading" | "title";
  message?: ReactNode;
  /** Centered below the message, usually one button. */
  children?: ReactNode;
}

/** An empty, denied, failed or finished state, centered in the available space. */
export function StateMessage({
  icon,
  graphic,
  tone = "brand",
  title,
  titleVariant = "heading",
  message,
  children,
}: StateMessageProps) {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;

  return (
    <EnterView style={{ flexGrow: 1, alignItems: "center", justifyContent: "center" }}>
      <DottedRings tone={tone} size={isShortScreen ? 168 : undefined}>
        <View style={{ transform: [{ scale: isShortScreen ? 0.7 : 1 }] }}>
          {graphic ?? (
            <RingTile>
              {icon && <Icon icon={icon} size={36} tone={tone} strokeWidth={1.75} />}
            </RingTile>
          )}
        </View>
      </DottedRings>
      <View className="max-w-[340px] gap-2 px-2 pt-3">
        <AppText role="heading" variant={titleVariant} className="text-center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText tone="secondary" className="text-center">
            {message}
          </AppText>
        )}
      </View>
      {Boolean(children) && <View className="min-w-48 max-w-full gap-2 py-6">{children}</View>}
    </EnterView>
  );
}
