import { useMemo } from "react";

import { getAuthorizationHeaders } from "~/api/client";
import type { MediaSource } from "./device-services";
import { useDeviceServices } from "./DeviceServicesContext";

/** Returns an image or audio source for an API `path` that requires the bearer header. */
export function usePayloadSource(path: string): MediaSource {
  const { apiBaseUrl } = useDeviceServices();
  return useMemo(
    () => ({ uri: `${apiBaseUrl}${path}`, headers: getAuthorizationHeaders() }),
    [apiBaseUrl, path],
  );
}
