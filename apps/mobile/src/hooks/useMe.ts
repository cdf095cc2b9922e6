import { useQuery } from "@tanstack/react-query";

import { getMeOptions } from "~/api/generated/@tanstack/react-query.gen";
import { useSessionStore } from "~/stores/session-store";

export function useMe() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return useQuery({ ...getMeOptions(), enabled: isSignedIn });
}
