import { useQuery } from "@tanstack/react-query";

import type { AccountResponse } from "~/api/generated";
import { useDeviceServices } from "~/device/DeviceServicesContext";

/** Returns the address of `account`, or which phone holds it. */
export function useAccountDescription(account: AccountResponse): string {
  const { getInstallationId } = useDeviceServices();
  const { data: installationId = account.installationId } = useQuery({
    queryKey: ["installationId"],
    queryFn: getInstallationId,
    networkMode: "always",
    staleTime: "static",
    meta: { persist: false },
  });

  if (account.provider !== "device") return account.accountLabel;
  return account.installationId === installationId ? "On this device" : "On another device";
}
