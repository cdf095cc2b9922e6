import { useMutation } from "@tanstack/react-query";

import { updateEvent, type ManagedEventChanges } from "~/api/generated";
import { getEventOptions } from "~/api/generated/@tanstack/react-query.gen";
import { invalidateTags, queryClient } from "~/api/query-client";
import { playHaptic } from "~/theme/haptics";

export function useUpdateEvent(eventId: string) {
  return useMutation({
    mutationFn: (body: ManagedEventChanges) => updateEvent({ path: { event_id: eventId }, body }),
    onSuccess: ({ data: event }) =>
      queryClient.setQueryData(getEventOptions({ path: { event_id: event.id } }).queryKey, event),
    onSettled: (response) => {
      playHaptic(response ? "success" : "error");
      void invalidateTags("events", "captures");
    },
  });
}
