import { useMutation } from "@tanstack/react-query";

import { signIn } from "~/auth/sign-in";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { playHaptic } from "~/theme/haptics";

export function useEmailSignIn(email: string) {
  const { getLocaleSettings } = useDeviceServices();
  return useMutation({
    mutationFn: (code: string) => signIn({ email, code, timeZone: getLocaleSettings().timeZone }),
    onError: () => playHaptic("error"),
  });
}
