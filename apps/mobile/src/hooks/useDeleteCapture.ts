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
      const path = { capture_id: captureId };
      const queuedCapture = findQueuedCapture(captureId);
      if (!queuedCapture) {
        await deleteCapture({ path });
        return;
      }
      await discardCapture(captureId);
      // A failed upload may have lost only its response. Otherwise this request answers 404.
      if (queuedCapture.failureCount > 0) deleteCapture({ path }).catch(() => undefined);
    },
    // Invalidating the `captures` tag would also refetch the deleted capture.
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: listCapturesQueryKey() });
      void queryClient.invalidateQueries({ queryKey: countCapturesQueryKey() });
    },
  });
}
