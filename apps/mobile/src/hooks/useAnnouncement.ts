import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver read each new `text`, because `aria-live` works on Android only. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
