import { useQuery } from "@tanstack/react-query";

import { listAccountsOptions } from "~/api/generated/@tanstack/react-query.gen";

export function useAccounts() {
  return useQuery(listAccountsOptions());
}
