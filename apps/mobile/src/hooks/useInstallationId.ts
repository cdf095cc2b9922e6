import { useQuery } from "@tanstack/react-query";

import { useDeviceServices } from "~/device/DeviceServicesContext";

/** Returns undefined until the id has been read from the keychain. */
export function useInstallationId(): string | undefined {
  const { getInstallationId } = useDeviceServices();
  return useQuery({
    queryKey: ["installationId"],
    queryFn: getInstallationId,
    networkMode: "always",
    staleTime: "static",
    meta: { persist: false },
  }).data;
}
