import type { AccountResponse, CalendarResponse } from "~/api/generated";

export interface AccountCalendar extends CalendarResponse {
  account: AccountResponse;
  /** Such as `Work (Outlook)`. */
  label: string;
}

export const PROVIDER_NAMES = { google: "Google", microsoft: "Outlook" } as const;
export const DEVICE_CALENDAR_NAMES = { ios: "Apple Calendar", android: "Phone calendars" } as const;

export function getProviderName(account: AccountResponse): string {
  return account.provider === "device" ? account.accountLabel : PROVIDER_NAMES[account.provider];
}

export function listCalendars(accounts: readonly AccountResponse[]): AccountCalendar[] {
  return accounts.flatMap((account) =>
    account.calendars.map((calendar) => ({
      ...calendar,
      account,
      label: `${calendar.name} (${getProviderName(account)})`,
    })),
  );
}

export function needsReconnect(account: AccountResponse): boolean {
  return account.status === "needs_reauth";
}
