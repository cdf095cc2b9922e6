import { useMutation } from "@tanstack/react-query";

import { invalidateTags } from "~/api/query-client";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { usePermission } from "~/device/usePermission";
import { connectDeviceCalendars } from "./device-calendars/calendar-sync";

/** Resolves to false if the permission is refused. Granting it in Settings later still connects. */
export function useConnectDeviceCalendars() {
  const services = useDeviceServices();
  const permission = usePermission("calendar");

  return useMutation({
    mutationFn: async () => {
      const status = await permission.request();
      await connectDeviceCalendars(services);
      return status === "granted";
    },
    onSettled: () => invalidateTags("accounts", "users", "events"),
  });
}
