import { getMeQueryKey, listAccountsQueryKey } from "./generated/@tanstack/react-query.gen";
import { queryClient } from "./query-client";

/**
 * Events, conflicts and targets all depend on the accounts, so every query is refetched.
 * Resolves once the accounts and the user are current.
 */
export async function invalidateAccountData(): Promise<void> {
  void queryClient.invalidateQueries();
  await Promise.all(
    [listAccountsQueryKey(), getMeQueryKey()].map((queryKey) =>
      queryClient.refetchQueries({ queryKey, type: "active" }, { cancelRefetch: false }),
    ),
  );
}
