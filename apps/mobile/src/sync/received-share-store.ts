import { create } from "zustand";

import type { QueuedCapture } from "./capture-queue-store";

export interface ReceivedShare {
  /** The captures as they were queued. `useQueuedCapture` has their current state. */
  captures: QueuedCapture[];
  /** Items of a type that Daycatch cannot read. */
  unsupportedCount: number;
  /** Items that could not be opened or saved. */
  failedCount: number;
}

export const useReceivedShareStore = create<{ share: ReceivedShare | null }>(() => ({
  share: null,
}));

/** Returns the latest share since the app started. */
export function useReceivedShare(): ReceivedShare | null {
  return useReceivedShareStore((state) => state.share);
}
