import type { ReactNode } from "react";
import { View } from "react-native";

/** The outlined area of a draft card that asks for a decision. */
export function WarningPanel({ children }: { children: ReactNode }) {
  return (
    <View className="mt-1.5 gap-3 rounded-field border border-warning-line bg-canvas p-3">
      {children}
    </View>
  );
}
