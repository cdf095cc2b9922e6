import { useMemo } from "react";

import { listCalendars } from "~/utils/accounts";
import { useAccounts } from "./useAccounts";

/** Lists the calendars of all accounts. The list is empty until the accounts have loaded. */
export function useCalendars() {
  const { data: accounts } = useAccounts();

  return useMemo(() => {
    const calendars = listCalendars(accounts ?? []);
    const getCalendar = (calendarId: string | null | undefined) =>
      calendars.find((calendar) => calendar.id === calendarId);
    return { calendars, getCalendar };
  }, [accounts]);
}
