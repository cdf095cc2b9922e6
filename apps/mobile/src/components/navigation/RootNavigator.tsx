import { useBottomSheetModal } from "@gorhom/bottom-sheet";
import { Stack, usePathname, useRouter } from "expo-router";
import { useEffect, useRef } from "react";
import { View } from "react-native";

import { useAuthStatus } from "~/hooks/useAuthStatus";
import { useReduceMotion } from "~/hooks/useReduceMotion";
import { useOpenSheetStore } from "~/stores/open-sheet-store";
import { setPendingLink, usePendingLinkStore } from "~/stores/pending-link-store";
import { LaunchScreen } from "./LaunchScreen";

/** The app's only access check. The first route whose guard passes is the fallback. */
export function RootNavigator() {
  const authStatus = useAuthStatus();
  const isMotionReduced = useReduceMotion();
  const hasOpenSheet = useOpenSheetStore((state) => state.sheetCount > 0);
  usePendingLink(authStatus === "ready");
  useDismissSheetsOnNavigation();

  // A native modal presentation would cover the bottom sheets, which render in the root view.
  const modalOptions = {
    animation: isMotionReduced ? "fade" : "slide_from_bottom",
    gestureEnabled: false,
  } as const;

  return (
    <View className="flex-1">
      <View
        // A value of false would override `accessibilityElementsHidden`.
        aria-hidden={authStatus === "loading" ? true : undefined}
        // TalkBack ignores `aria-modal` on a sheet, and VoiceOver hides only that view's siblings.
        accessibilityElementsHidden={hasOpenSheet}
        importantForAccessibility={hasOpenSheet ? "no-hide-descendants" : "auto"}
        collapsable={false}
        className="flex-1"
      >
        <Stack
          screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }}
        >
          <Stack.Protected guard={authStatus === "ready" || authStatus === "loading"}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="capture/text" options={modalOptions} />
            <Stack.Screen name="capture/photo" options={modalOptions} />
            <Stack.Screen name="capture/voice" options={modalOptions} />
            <Stack.Screen name="review/[captureId]" />
            <Stack.Screen name="routine/[routineId]" />
            <Stack.Screen name="settings" />
            <Stack.Screen name="time-zone" />
            <Stack.Screen name="partner" />
          </Stack.Protected>
          <Stack.Protected guard={authStatus === "onboarding"}>
            <Stack.Screen name="onboarding/index" />
            <Stack.Screen name="onboarding/default-calendar" />
            <Stack.Screen name="onboarding/work" />
            <Stack.Screen name="onboarding/notifications" />
          </Stack.Protected>
          <Stack.Protected guard={authStatus === "signedOut"}>
            <Stack.Screen name="sign-in/index" />
            <Stack.Screen name="sign-in/email" />
            <Stack.Screen name="sign-in/code" />
          </Stack.Protected>
          <Stack.Screen name="invite/[code]" />
          <Stack.Screen name="shared" options={modalOptions} />
          <Stack.Screen name="oauth" options={{ animation: "none" }} />
        </Stack>
      </View>
      {authStatus === "loading" && <LaunchScreen />}
    </View>
  );
}

function usePendingLink(isEnabled: boolean): void {
  const router = useRouter();
  const path = usePendingLinkStore((state) => state.path);
  // The link is pushed once the guard has opened Upcoming, so that Back leads there.
  const isOnUpcoming = usePathname() === "/";

  useEffect(() => {
    if (!isEnabled || !isOnUpcoming || path === null) return;
    setPendingLink(null);
    router.push(path);
  }, [isEnabled, isOnUpcoming, path, router]);
}

/** A notification or a share can navigate while a sheet covers the navigator. */
function useDismissSheetsOnNavigation(): void {
  const { dismissAll } = useBottomSheetModal();
  const pathname = usePathname();
  const lastPathnameRef = useRef(pathname);

  useEffect(() => {
    // Android passes through /oauth and back while a sheet waits for the outcome.
    if (pathname === "/oauth" || pathname === lastPathnameRef.current) return;
    lastPathnameRef.current = pathname;
    dismissAll();
  }, [dismissAll, pathname]);
}
