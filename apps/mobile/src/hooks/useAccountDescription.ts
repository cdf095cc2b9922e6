import type { AccountResponse } from "~/api/generated";
import { useInstallationId } from "./useInstallationId";

/** Returns the address of `account`, or which phone holds it. */
export function useAccountDescription(account: AccountResponse): string {
  const installationId = useInstallationId() ?? account.installationId;
  if (account.provider !== "device") return account.accountLabel;
  return account.installationId === installationId ? "On this device" : "On another device";
}
