import { useMutation } from "@tanstack/react-query";

import { deleteRoutine } from "~/api/generated";
import { invalidateTags } from "~/api/query-client";
import { playHaptic } from "~/theme/haptics";

export function useDeleteRoutine(routineId: string) {
  return useMutation({
    mutationFn: () => deleteRoutine({ path: { routine_id: routineId } }),
    onError: () => playHaptic("error"),
    onSettled: () => void invalidateTags("routines"),
  });
}
