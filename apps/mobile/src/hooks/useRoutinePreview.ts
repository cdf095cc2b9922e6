import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { previewRoutine } from "~/api/generated";
import type { RoutineEvent } from "~/utils/routine-descriptions";

/** Returns the occurrences and conflicts of each of `events`, once each has at least one day. */
export function useRoutinePreview(events: RoutineEvent[]) {
  // The title does not affect the result, so typing it sends no request.
  const fields = events.map((event) => ({ ...event, titlePattern: "Preview" }));

  return useQuery({
    queryKey: [{ name: "routinePreview", tags: ["conflicts"] }, fields],
    queryFn: async ({ signal }) => (await previewRoutine({ body: { fields }, signal })).data,
    enabled: events.every(({ days }) => days.length > 0),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
}
