import { useMutation } from "@tanstack/react-query";

import type { OAuthStartRequest } from "~/api/generated";
import { runOAuthFlow } from "~/auth/oauth-flow";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { playHaptic } from "~/theme/haptics";

export function useProviderSignIn() {
  const services = useDeviceServices();
  return useMutation({
    mutationFn: (provider: OAuthStartRequest["provider"]) =>
      runOAuthFlow(services, { provider, purpose: "sign_in" }),
    onError: () => playHaptic("error"),
  });
}
