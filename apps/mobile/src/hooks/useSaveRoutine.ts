import { useMutation } from "@tanstack/react-query";

import { saveRoutine } from "~/api/generated";
import { invalidateTags } from "~/api/query-client";
import { playHaptic } from "~/theme/haptics";

export function useSaveRoutine(captureId: string) {
  return useMutation({
    mutationFn: async (name: string) => (await saveRoutine({ body: { name, captureId } })).data,
    onSuccess: () => {
      playHaptic("success");
      void invalidateTags("routines");
    },
  });
}
