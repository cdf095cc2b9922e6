import { useMutation, useQueryClient, type UseMutationOptions } from "@tanstack/react-query";

import type { CaptureSummaryResponse } from "~/api/generated";
import { getCaptureOptions } from "~/api/generated/@tanstack/react-query.gen";
import { invalidateTags } from "~/api/query-client";
import { playHaptic } from "~/theme/haptics";

type CaptureActionOptions<Variables> = Omit<
  UseMutationOptions<{ data: CaptureSummaryResponse }, Error, Variables>,
  "scope" | "onSettled"
>;

/** A request that answers with the changed capture. A capture's actions are sent one at a time. */
export function useCaptureAction<Variables = void>(
  captureId: string,
  options: CaptureActionOptions<Variables>,
) {
  const queryClient = useQueryClient();
  const { queryKey } = getCaptureOptions({ path: { capture_id: captureId } });

  return useMutation({
    ...options,
    scope: { id: `capture:${captureId}` },
    onSettled: (response) => {
      if (!response) playHaptic("error");
      queryClient.setQueryData(queryKey, (capture) => capture && { ...capture, ...response?.data });
      // A worker can change the capture before the response arrives, so it is refetched too.
      void invalidateTags("captures");
    },
  });
}
