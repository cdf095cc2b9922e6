import { useQuery } from "@tanstack/react-query";

import { getTimeZonesOptions } from "~/api/generated/@tanstack/react-query.gen";
import { sortTimeZones } from "~/utils/time-zones";

export function useTimeZones() {
  return useQuery({ ...getTimeZonesOptions(), select: sortTimeZones });
}
