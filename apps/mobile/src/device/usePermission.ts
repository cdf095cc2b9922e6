import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import type { PermissionName, PermissionStatus } from "./device-services";
import { useDeviceServices } from "./DeviceServicesContext";
import { useOnForeground } from "./useOnForeground";

interface Permission {
  /** Undefined until the first read completes. */
  status: PermissionStatus | undefined;
  request: () => Promise<PermissionStatus>;
}

/** Shares one status between all callers, and reads it again when the user returns from Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useDeviceServices();
  const queryClient = useQueryClient();

  const { data: status, refetch } = useQuery({
    queryKey: ["permission", name],
    queryFn: () => permissions.getStatus(name),
    networkMode: "always",
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
  useOnForeground(() => void refetch());

  const request = useCallback(async () => {
    const requestedStatus = await permissions.request(name);
    await queryClient.cancelQueries({ queryKey: ["permission", name] });
    queryClient.setQueryData(["permission", name], requestedStatus);
    return requestedStatus;
  }, [name, permissions, queryClient]);

  return { status, request };
}
