import { invalidateTags, queryClient } from "~/api/query-client";
import { coalesceRuns } from "./coalesce-runs";

/** A burst of updates, such as 25 confirmed writes, causes two refetches instead of 25. */
function createTagRefetcher(tag: string): () => Promise<void> {
  return coalesceRuns(async () => {
    // Invalidation does not restart a query's first fetch, whose response may predate the update.
    const isLoading = queryClient.isFetching({
      queryKey: [{ tags: [tag] }],
      predicate: ({ state }) => state.data === undefined,
    });
    await invalidateTags(tag);
    if (isLoading) await invalidateTags(tag);
  });
}

// `ready` refetches everything, because updates are not replayed after a reconnection.
const SUBSCRIPTIONS = [
  { tag: "accounts", topics: ["ready", "accounts"] },
  { tag: "captures", topics: ["ready", "captures"] },
  { tag: "conflicts", topics: ["ready", "accounts"] },
  { tag: "events", topics: ["ready", "events"] },
  { tag: "partner", topics: ["ready", "accounts", "events", "partner"] },
  { tag: "users", topics: ["ready", "accounts", "partner"] },
].map(({ tag, topics }) => ({ topics, refetchTag: createTagRefetcher(tag) }));

export function refetchTopic(topic: string): void {
  for (const { topics, refetchTag } of SUBSCRIPTIONS) {
    if (topics.includes(topic)) void refetchTag();
  }
}
