import { useMutation } from "@tanstack/react-query";

import { useCaptureQueue } from "~/sync/useCaptureQueue";
import { playHaptic } from "~/theme/haptics";

/** Saves input to the upload queue. `data` is the capture's id, and `variables` keeps the input. */
export function useSubmitCapture() {
  const { enqueueCapture } = useCaptureQueue();
  return useMutation({ mutationFn: enqueueCapture, onError: () => playHaptic("error") });
}
