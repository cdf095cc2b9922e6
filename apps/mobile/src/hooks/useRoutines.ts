import { useQuery } from "@tanstack/react-query";

import { listRoutinesOptions } from "~/api/generated/@tanstack/react-query.gen";

export function useRoutines() {
  return useQuery(listRoutinesOptions());
}
