import { useMutation } from "@tanstack/react-query";

import { deleteEvent, type DeleteEventData } from "~/api/generated";
import { invalidateTags } from "~/api/query-client";
import { playHaptic } from "~/theme/haptics";

export function useDeleteEvent(eventId: string) {
  return useMutation({
    mutationFn: (query: DeleteEventData["query"]) =>
      deleteEvent({ path: { event_id: eventId }, query }),
    onError: () => playHaptic("error"),
    onSettled: () => void invalidateTags("events", "captures"),
  });
}
