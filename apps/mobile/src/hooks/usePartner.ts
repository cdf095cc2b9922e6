import { useQuery } from "@tanstack/react-query";

import { getPartnerOptions } from "~/api/generated/@tanstack/react-query.gen";

export function usePartner() {
  return useQuery(getPartnerOptions());
}
