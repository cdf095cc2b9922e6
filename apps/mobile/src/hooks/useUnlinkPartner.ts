import { useMutation } from "@tanstack/react-query";

import { unlinkPartner } from "~/api/generated";
import { storePartner } from "~/api/partner-cache";
import { playHaptic } from "~/theme/haptics";

export function useUnlinkPartner() {
  return useMutation({
    mutationFn: () => unlinkPartner(),
    onSuccess: () => storePartner({ link: null }),
    onError: () => playHaptic("error"),
  });
}
