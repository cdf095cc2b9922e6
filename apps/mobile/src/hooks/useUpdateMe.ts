import { useMutation, useQueryClient } from "@tanstack/react-query";

import { invalidateAccountData } from "~/api/account-cache";
import { updateMe, type UserChanges, type UserResponse } from "~/api/generated";
import { getMeOptions } from "~/api/generated/@tanstack/react-query.gen";
import { playHaptic } from "~/theme/haptics";

const MUTATION_ID = "updateMe";

type UserSettings = Pick<UserResponse, keyof UserChanges>;

/** Applies the changes at once, and reverts them if the request fails. */
export function useUpdateMe() {
  const queryClient = useQueryClient();
  const { queryKey } = getMeOptions();

  return useMutation({
    mutationKey: [MUTATION_ID],
    // The scope sends quick successive changes in order.
    scope: { id: MUTATION_ID },
    mutationFn: async (changes: Partial<UserSettings>) => (await updateMe({ body: changes })).data,
    onMutate: async (changes) => {
      await queryClient.cancelQueries({ queryKey });
      const previousUser = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, previousUser && { ...previousUser, ...changes });
      return previousUser;
    },
    onError: (_error, _changes, previousUser) => {
      playHaptic("error");
      queryClient.setQueryData(queryKey, previousUser);
    },
    onSettled: () => {
      // An earlier refetch would undo the changes that are still waiting to be sent.
      const isLastChange = queryClient.isMutating({ mutationKey: [MUTATION_ID] }) === 1;
      if (isLastChange) void invalidateAccountData();
    },
  });
}
