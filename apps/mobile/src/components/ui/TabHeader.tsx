import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useMe } from "~/hooks/useMe";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";
import { InitialsAvatar } from "./InitialsAvatar";

interface TabHeaderProps {
  title: string;
  /** The line above the title. */
  caption?: string;
  /** Placed before the avatar. */
  action?: ReactNode;
}

export function TabHeader({ title, caption, action }: TabHeaderProps) {
  const router = useRouter();
  const { data: me } = useMe();

  return (
    <View className="flex-row items-center gap-2 pb-2 pl-5 pr-4 pt-1">
      <View className="flex-1">
        <AppText variant="detail" tone="secondary" numberOfLines={1} className="min-h-[18px]">
          {caption}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </View>
      {action}
      <AppPressable aria-label="Settings" onPress={() => router.push("/settings")}>
        <InitialsAvatar name={me?.displayName ?? ""} />
      </AppPressable>
    </View>
  );
}
