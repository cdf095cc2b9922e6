import { useMutation } from "@tanstack/react-query";

import { deleteSession } from "~/api/generated";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { endSession, useSessionStore } from "~/stores/session-store";
import { queueRevocation } from "~/sync/session-revocations";

/** Always ends the session on this phone. If the server is unreachable, it is revoked later. */
export function useSignOut() {
  const services = useDeviceServices();
  const token = useSessionStore((state) => state.session?.token);
  return useMutation({
    mutationFn: async () => {
      try {
        await deleteSession();
      } catch {
        if (token) await queueRevocation(services, token);
      }
    },
    onSettled: () => endSession(),
  });
}
