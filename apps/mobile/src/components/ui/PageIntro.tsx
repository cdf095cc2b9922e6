import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";

/** The large title and explanation at the top of a step or form. */
export function PageIntro({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2 px-1 pt-1">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText tone="secondary">{children}</AppText>
    </View>
  );
}
