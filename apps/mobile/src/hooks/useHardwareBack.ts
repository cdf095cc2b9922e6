import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Consumes Android's back action while mounted. The most recently mounted caller receives it. */
export function useHardwareBack(callback: () => void): void {
  const onBack = useEffectEvent(callback);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
