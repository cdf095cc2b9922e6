import { useQuery } from "@tanstack/react-query";

import { getEventOptions } from "~/api/generated/@tanstack/react-query.gen";

/** Sends no request when `eventId` is null, as for an event that Daycatch did not add. */
export function useManagedEvent(eventId: string | null) {
  return useQuery({
    ...getEventOptions({ path: { event_id: eventId ?? "" } }),
    enabled: eventId !== null,
  });
}
