import { useMutation } from "@tanstack/react-query";

import { retryEvent } from "~/api/generated";
import { invalidateTags } from "~/api/query-client";

/** Sends the failed writes of a managed event again, its work block and partner copy included. */
export function useRetryEvent(eventId: string) {
  return useMutation({
    mutationFn: () => retryEvent({ path: { event_id: eventId } }),
    onSettled: () => invalidateTags("events", "captures"),
  });
}
