import { useMutation } from "@tanstack/react-query";

import { deleteSession } from "~/api/generated";
import { endSession } from "~/stores/session-store";

/** Erases the session from this phone even when the server cannot be reached to revoke it. */
export function useSignOut() {
  return useMutation({
    mutationFn: async () => {
      await deleteSession();
    },
    onSettled: () => endSession(),
  });
}
