import { useQuery } from "@tanstack/react-query";

import { previewInvite } from "~/api/generated";

export function useInvitePreview(inviteCode: string) {
  return useQuery({
    queryKey: ["invitePreview", inviteCode],
    queryFn: async ({ signal }) => (await previewInvite({ body: { inviteCode }, signal })).data,
    // Each request counts against the hourly limit of invite attempts.
    staleTime: Infinity,
    refetchOnWindowFocus: false,
    gcTime: 0,
    meta: { persist: false },
  });
}
