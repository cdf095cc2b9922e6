import { useQuery } from "@tanstack/react-query";

import { createInvite } from "~/api/generated";

/** Returns the user's open invite. The request creates one only if there is none. */
export function useInvite() {
  return useQuery({
    queryKey: ["invite"],
    queryFn: async ({ signal }) => (await createInvite({ signal })).data,
    // A cached code may have been used or have expired.
    gcTime: 0,
    meta: { persist: false },
  });
}
