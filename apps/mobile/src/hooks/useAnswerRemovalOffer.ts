import { useMutation } from "@tanstack/react-query";

import { answerRemovalOffer } from "~/api/generated";
import { invalidateTags } from "~/api/query-client";
import { playHaptic } from "~/theme/haptics";

export function useAnswerRemovalOffer(offerId: string) {
  return useMutation({
    mutationFn: (accept: boolean) =>
      answerRemovalOffer({ path: { offer_id: offerId }, body: { accept } }),
    onSuccess: () => invalidateTags("events"),
    onError: () => playHaptic("error"),
  });
}
