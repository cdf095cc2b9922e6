import { useMutation, useQueryClient } from "@tanstack/react-query";

import { invalidateAccountData } from "~/api/account-cache";
import { updateCalendar } from "~/api/generated";
import { listAccountsOptions } from "~/api/generated/@tanstack/react-query.gen";
import { playHaptic } from "~/theme/haptics";

const MUTATION_ID = "setConflictCheck";

interface ConflictCheckChange {
  calendarId: string;
  includeInConflicts: boolean;
}

/** Applies the change at once, and reverts it if the request fails. */
export function useSetConflictCheck() {
  const queryClient = useQueryClient();
  const { queryKey } = listAccountsOptions();

  function writeChange({ calendarId, includeInConflicts }: ConflictCheckChange) {
    queryClient.setQueryData(queryKey, (accounts) =>
      accounts?.map((account) => ({
        ...account,
        calendars: account.calendars.map((calendar) =>
          calendar.id === calendarId ? { ...calendar, includeInConflicts } : calendar,
        ),
      })),
    );
  }

  return useMutation({
    mutationKey: [MUTATION_ID],
    scope: { id: MUTATION_ID },
    mutationFn: ({ calendarId, includeInConflicts }: ConflictCheckChange) =>
      updateCalendar({ path: { calendar_id: calendarId }, body: { includeInConflicts } }),
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey });
      writeChange(change);
    },
    onError: (_error, change) => {
      playHaptic("error");
      writeChange({ ...change, includeInConflicts: !change.includeInConflicts });
    },
    onSettled: () => {
      const isLastChange = queryClient.isMutating({ mutationKey: [MUTATION_ID] }) === 1;
      if (isLastChange) void invalidateAccountData();
    },
  });
}
