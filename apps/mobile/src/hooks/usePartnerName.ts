import { useMe } from "./useMe";

/** Returns the partner's first name, or a neutral phrase once they are unlinked. */
export function usePartnerName(): string {
  return useMe().data?.partnerFirstName ?? "your partner";
}
