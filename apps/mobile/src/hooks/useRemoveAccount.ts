import { useMutation } from "@tanstack/react-query";

import { invalidateAccountData } from "~/api/account-cache";
import { removeAccount } from "~/api/generated";

export function useRemoveAccount(accountId: string) {
  return useMutation({
    mutationFn: () => removeAccount({ path: { account_id: accountId } }),
    onSuccess: invalidateAccountData,
  });
}
