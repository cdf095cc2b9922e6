import { useQuery } from "@tanstack/react-query";

import { getPartnerOptions } from "~/api/generated/@tanstack/react-query.gen";

export function usePartner() {
  // Adding an event changes `recentEvents` without a live update on the partner topic.
  return useQuery({ ...getPartnerOptions(), staleTime: 0 });
}
