import ArrowLeft from "lucide-react-native/icons/arrow-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useGoBack } from "~/hooks/useGoBack";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface StackHeaderProps {
  title?: string;
  /** Replaces `title`. */
  center?: ReactNode;
  leading?: "back" | "close";
  /** Defaults to going back. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function StackHeader({
  title,
  center,
  leading = "back",
  onBack,
  trailing,
}: StackHeaderProps) {
  const goBack = useGoBack();
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-4 pb-2 pt-1">
      <View className="min-w-target">
        {leading === "back" && (
          <IconButton icon={ArrowLeft} label="Back" onPress={onBack ?? goBack} />
        )}
        {leading === "close" && <IconButton icon={X} label="Close" onPress={onBack ?? goBack} />}
      </View>
      <View className="flex-1 items-center">
        {center}
        {title !== undefined && (
          <AppText role="heading" variant="subheading" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      <View className="min-w-target items-end">{trailing}</View>
    </View>
  );
}
