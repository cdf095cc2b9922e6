import { useQuery } from "@tanstack/react-query";

import { countCapturesOptions } from "~/api/generated/@tanstack/react-query.gen";

export function useCaptureCounts() {
  return useQuery(countCapturesOptions());
}
