import { useMutation, useQueryClient } from "@tanstack/react-query";

import { updatePartner, type PartnerChanges, type PartnerLinkResponse } from "~/api/generated";
import { getPartnerOptions } from "~/api/generated/@tanstack/react-query.gen";
import { invalidateTags } from "~/api/query-client";
import { playHaptic } from "~/theme/haptics";

const MUTATION_ID = "updatePartner";

type SharingSettings = Pick<PartnerLinkResponse, keyof PartnerChanges>;

/** Applies the changes at once, and reverts them if the request fails. */
export function useUpdatePartner() {
  const queryClient = useQueryClient();
  const { queryKey } = getPartnerOptions();

  return useMutation({
    mutationKey: [MUTATION_ID],
    scope: { id: MUTATION_ID },
    mutationFn: (changes: Partial<SharingSettings>) => updatePartner({ body: changes }),
    onMutate: async (changes) => {
      await queryClient.cancelQueries({ queryKey });
      const previousPartner = queryClient.getQueryData(queryKey);
      if (previousPartner?.link) {
        queryClient.setQueryData(queryKey, { link: { ...previousPartner.link, ...changes } });
      }
      return previousPartner;
    },
    onError: (_error, _changes, previousPartner) => {
      playHaptic("error");
      queryClient.setQueryData(queryKey, previousPartner);
    },
    onSettled: () => {
      const isLastChange = queryClient.isMutating({ mutationKey: [MUTATION_ID] }) === 1;
      if (isLastChange) void invalidateTags("partner", "captures");
    },
  });
}
