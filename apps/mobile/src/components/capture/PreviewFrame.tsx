import type { ReactNode } from "react";
import { View } from "react-native";

/** The panel that takes the free height of a capture screen, and centers its content. */
export function PreviewFrame({ children }: { children: ReactNode }) {
  return (
    <View className="min-h-32 grow justify-center overflow-hidden rounded-card border border-subtle bg-sheet">
      {children}
    </View>
  );
}
