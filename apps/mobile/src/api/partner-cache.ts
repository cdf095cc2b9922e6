import type { PartnerResponse } from "./generated";
import { getPartnerOptions } from "./generated/@tanstack/react-query.gen";
import { invalidateTags, queryClient } from "./query-client";

/** Stores the result of linking or unlinking, and refetches the data that names the partner. */
export async function storePartner(partner: PartnerResponse): Promise<void> {
  const { queryKey } = getPartnerOptions();
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, partner);
  void invalidateTags("users", "captures", "events");
}
