import { useMutation, useQueryClient } from "@tanstack/react-query";

import { deleteCapture } from "~/api/generated";
import {
  countCapturesQueryKey,
  listCapturesQueryKey,
} from "~/api/generated/@tanstack/react-query.gen";
import { findQueuedCapture } from "~/sync/capture-queue-store";
import { useCaptureQueue } from "~/sync/useCaptureQueue";

/** Deletes a capture from the upload queue or, once it is uploaded, from the server. */
export function useDeleteCapture(captureId: string) {
  const queryClient = useQueryClient();
  const { discardCapture } = useCaptureQueue();

  return useMutation({
    mutationFn: async () => {
      if (findQueuedCapture(captureId)) await discardCapture(captureId);
      else await deleteCapture({ path: { capture_id: captureId } });
    },
    // Invalidating the `captures` tag would also refetch the deleted capture.
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: listCapturesQueryKey() });
      void queryClient.invalidateQueries({ queryKey: countCapturesQueryKey() });
    },
  });
}
