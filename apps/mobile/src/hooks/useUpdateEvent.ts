import { useMutation } from "@tanstack/react-query";

import { updateEvent, type ManagedEventChanges } from "~/api/generated";
import { invalidateTags } from "~/api/query-client";
import { playHaptic } from "~/theme/haptics";

export function useUpdateEvent(eventId: string) {
  return useMutation({
    mutationFn: (body: ManagedEventChanges) => updateEvent({ path: { event_id: eventId }, body }),
    onSettled: (response) => {
      playHaptic(response ? "success" : "error");
      void invalidateTags("events", "captures");
    },
  });
}
