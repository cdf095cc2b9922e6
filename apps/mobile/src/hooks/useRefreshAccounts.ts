import { useCallback } from "react";

import { refreshAccounts } from "~/api/generated";
import { useAccounts } from "./useAccounts";

/** Returns a function that asks the providers for new calendars and revoked access. */
export function useRefreshAccounts(): () => Promise<void> {
  const { refetch } = useAccounts();

  return useCallback(async () => {
    // The stored list remains usable, and the refetch reports a server that is unavailable.
    await refreshAccounts({ throwOnError: false });
    await refetch();
  }, [refetch]);
}
