import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { EnterView } from "~/components/ui/EnterView";
import { useIsLargeText } from "~/hooks/useIsLargeText";

/** Two columns, or one at large font scales. */
export function CardGrid({ children }: { children: ReactNode }) {
  const width = useIsLargeText() ? "100%" : "50%";
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (card, index) => (
        <EnterView index={index} style={{ width, padding: 4 }}>
          {card}
        </EnterView>
      ))}
    </View>
  );
}
