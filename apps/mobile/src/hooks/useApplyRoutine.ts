import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";

import { applyRoutine, type ApplyRoutineRequest } from "~/api/generated";
import { getCaptureOptions } from "~/api/generated/@tanstack/react-query.gen";
import { invalidateTags } from "~/api/query-client";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { playHaptic } from "~/theme/haptics";
import type { RoutineEvent } from "~/utils/routine-descriptions";

/** Resolves to the capture that holds the routine's drafts. */
export function useApplyRoutine(routineId: string) {
  const queryClient = useQueryClient();
  const { createUuid } = useDeviceServices();
  const bodyRef = useRef<ApplyRoutineRequest>(null);

  return useMutation({
    mutationFn: async (fields: RoutineEvent[]) => {
      // A retry with the same `fields` reuses `captureId`, so a lost response makes one capture.
      if (bodyRef.current?.fields !== fields) bodyRef.current = { fields, captureId: createUuid() };
      return (await applyRoutine({ path: { routine_id: routineId }, body: bodyRef.current })).data;
    },
    onSuccess: (capture) => {
      const { queryKey } = getCaptureOptions({ path: { capture_id: capture.id } });
      queryClient.setQueryData(queryKey, capture);
      void invalidateTags("captures");
    },
    onError: () => playHaptic("error"),
  });
}
