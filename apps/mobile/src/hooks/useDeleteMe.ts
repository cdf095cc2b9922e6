import { useMutation } from "@tanstack/react-query";

import { deleteMe } from "~/api/generated";
import { endSession } from "~/stores/session-store";
import { setUnsentText } from "~/stores/unsent-text-store";
import { useCaptureQueue } from "~/sync/useCaptureQueue";
import { useQueuedCaptures } from "~/sync/useQueuedCaptures";
import { playHaptic } from "~/theme/haptics";

/** Deletes the user on the server, then the local data that a sign-out would keep. */
export function useDeleteMe() {
  const queuedCaptures = useQueuedCaptures();
  const { discardCapture } = useCaptureQueue();

  return useMutation({
    mutationFn: async () => {
      await deleteMe();
      // The user no longer exists, so a storage error must not keep the session open.
      await Promise.allSettled(queuedCaptures.map(({ id }) => discardCapture(id)));
      setUnsentText("");
    },
    onSuccess: () => endSession(),
    onError: () => playHaptic("error"),
  });
}
