import { useMutation } from "@tanstack/react-query";

import { joinPartner } from "~/api/generated";
import { storePartner } from "~/api/partner-cache";
import { playHaptic } from "~/theme/haptics";

/** Takes the code as typed or a pasted invite link. The server normalizes both. */
export function useJoinPartner() {
  return useMutation({
    mutationFn: async (inviteCode: string) => (await joinPartner({ body: { inviteCode } })).data,
    onSuccess: async (partner) => {
      playHaptic("success");
      await storePartner(partner);
    },
    onError: () => playHaptic("error"),
  });
}
