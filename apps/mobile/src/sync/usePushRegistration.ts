import { useEffect } from "react";

import { registerDevice } from "~/api/generated";
import type { DeviceServices, PushRegistration } from "~/device/device-services";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useOnForeground } from "~/device/useOnForeground";
import { usePermission } from "~/device/usePermission";

async function sendPushToken(services: DeviceServices, registration?: PushRegistration) {
  try {
    await registerDevice({ body: registration ?? (await services.notifications.registerDevice()) });
  } catch {
    // The Inbox shows every result without a push, and the next foreground registers again.
  }
}

/** Keeps the server's push token current while notifications are allowed. */
export function usePushRegistration(): void {
  const services = useDeviceServices();
  const isGranted = usePermission("notifications").status === "granted";

  useEffect(() => {
    if (!isGranted) return;
    void sendPushToken(services);
    return services.notifications.addTokenListener(
      (registration) => void sendPushToken(services, registration),
    );
  }, [isGranted, services]);

  useOnForeground(() => {
    if (isGranted) void sendPushToken(services);
  });
}
