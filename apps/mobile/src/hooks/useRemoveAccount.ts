import { useMutation } from "@tanstack/react-query";

import { removeAccount } from "~/api/generated";
import { invalidateAccountData } from "~/api/invalidate-account-data";

export function useRemoveAccount(accountId: string) {
  return useMutation({
    mutationFn: () => removeAccount({ path: { account_id: accountId } }),
    onSuccess: invalidateAccountData,
  });
}
