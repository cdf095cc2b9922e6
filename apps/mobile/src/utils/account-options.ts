import type { AccountResponse } from "~/api/generated";

export const ACCOUNT_OPTIONS = {
  google: { provider: "google", description: "Personal or Workspace", accountKind: null },
  outlookPersonal: { provider: "microsoft", description: "Personal", accountKind: "personal" },
  outlookWork: { provider: "microsoft", description: "Work or school", accountKind: "work" },
  device: { provider: "device", description: "On this device", accountKind: null },
} as const;

export type AccountOptionId = keyof typeof ACCOUNT_OPTIONS;

export const ACCOUNT_OPTION_IDS = Object.keys(ACCOUNT_OPTIONS) as AccountOptionId[];

export function getAccountOptionId({ provider, kind }: AccountResponse): AccountOptionId {
  if (provider !== "microsoft") return provider;
  return kind === "work" ? "outlookWork" : "outlookPersonal";
}

export function listConnectedAccounts(
  accounts: readonly AccountResponse[],
  optionId: AccountOptionId,
): AccountResponse[] {
  return accounts.filter(
    (account) => account.status === "active" && getAccountOptionId(account) === optionId,
  );
}
