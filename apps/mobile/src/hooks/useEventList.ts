import { useMutation, useQuery } from "@tanstack/react-query";

import { listEvents, refreshEvents, type EventListResponse } from "~/api/generated";
import { invalidateTags, queryClient } from "~/api/query-client";
import { includesDate, type DateRange } from "~/utils/date-ranges";
import { parseApiDate } from "~/utils/event-times";

const KEY_PREFIX = { name: "eventList", tags: ["events"] };
const POLL_INTERVAL_MS = 5000;

interface EventList extends EventListResponse {
  range: DateRange;
  fetchedAt: number;
}

/** Sends instants, because the server would read a plain date in the account's time zone. */
function buildRangeQuery({ start, end }: DateRange) {
  return { from: parseApiDate(start).toISOString(), to: parseApiDate(end).toISOString() };
}

function findLongestCachedList(date: string): EventList | undefined {
  return queryClient
    .getQueriesData<EventList>({ queryKey: [KEY_PREFIX] })
    .flatMap(([, list]) => (list && includesDate(list.range, date) ? [list] : []))
    .sort((first, second) => second.range.end.localeCompare(first.range.end))[0];
}

/**
 * Until `range` has loaded, `list` is another cached list that includes `range.start`, such as
 * yesterday's after an offline restart. `list.range` can therefore end before `range` does.
 */
export function useEventList(range: DateRange, { isPersisted = false } = {}) {
  const query = useQuery({
    queryKey: [KEY_PREFIX, range, { isPersisted }],
    queryFn: async ({ signal }): Promise<EventList> => {
      const { data } = await listEvents({ query: buildRangeQuery(range), signal });
      // The key changes every day, so earlier lists would accumulate in storage.
      if (isPersisted) queryClient.removeQueries({ queryKey: [KEY_PREFIX], type: "inactive" });
      return { ...data, range, fetchedAt: Date.now() };
    },
    // A network that blocks the WebSocket would otherwise leave the skeleton on screen.
    refetchInterval: ({ state }) => (state.data?.isLoading ? POLL_INTERVAL_MS : false),
    meta: { persist: isPersisted },
  });

  const refresh = useMutation({
    mutationFn: () => refreshEvents({ query: buildRangeQuery(range) }),
    onSuccess: () => invalidateTags("events", "accounts", "captures"),
  });

  return { list: query.data ?? findLongestCachedList(range.start), query, refresh };
}
