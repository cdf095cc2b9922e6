import { useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { z } from "zod";

import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useAuthStatus } from "~/hooks/useAuthStatus";
import { setPendingLink } from "~/stores/pending-link-store";

const notificationPathSchema = z.union([
  z.object({ captureId: z.guid() }).transform(({ captureId }) => `/review/${captureId}`),
  z.object({ screen: z.literal("partner") }).transform(() => "/partner"),
  z.object({ screen: z.literal("upcoming") }).transform(() => "/"),
]);

/** Opens the screen that a tapped notification is about, after sign-in if necessary. */
export function useNotificationTaps(): void {
  const { notifications } = useDeviceServices();
  const router = useRouter();
  const authStatus = useAuthStatus();

  const openNotification = useEffectEvent((data: unknown) => {
    const path = notificationPathSchema.safeParse(data).data;
    if (path === undefined) return;
    if (authStatus !== "ready") return setPendingLink(path);
    // From a screen above the tabs, `navigate` would push a second tab navigator.
    if (path === "/" && router.canDismiss()) router.dismissTo(path);
    else router.navigate(path);
  });

  useEffect(() => notifications.addTapListener((data) => openNotification(data)), [notifications]);
}
