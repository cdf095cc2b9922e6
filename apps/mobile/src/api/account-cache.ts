import { refreshAccounts } from "./generated";
import { invalidateTags } from "./query-client";

/** Refetches everything that depends on calendars. Resolves once accounts and user are current. */
export async function invalidateAccountData(): Promise<void> {
  void invalidateTags("captures", "events", "partner", "routines");
  await invalidateTags("accounts", "users");
}

/** Asks the providers for new calendars and revoked access. */
export async function syncAccounts(): Promise<void> {
  // The stored list remains usable, and the refetch reports a server that is unavailable.
  await refreshAccounts({ throwOnError: false });
  await invalidateTags("accounts");
}
