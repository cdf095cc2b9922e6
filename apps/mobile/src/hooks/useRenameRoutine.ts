import { useMutation } from "@tanstack/react-query";

import { renameRoutine } from "~/api/generated";
import { invalidateTags } from "~/api/query-client";
import { playHaptic } from "~/theme/haptics";

export function useRenameRoutine(routineId: string) {
  return useMutation({
    mutationFn: (name: string) =>
      renameRoutine({ path: { routine_id: routineId }, body: { name } }),
    onSuccess: () => void invalidateTags("routines"),
    onError: () => playHaptic("error"),
  });
}
