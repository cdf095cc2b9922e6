import { invalidateTags } from "~/api/query-client";
import { coalesceRuns } from "./coalesce-runs";

// `ready` refetches everything, because updates are not replayed after a reconnection.
const SUBSCRIPTIONS = [
  { tag: "accounts", topics: ["ready", "accounts"] },
  { tag: "captures", topics: ["ready", "captures"] },
  { tag: "conflicts", topics: ["ready", "accounts"] },
  { tag: "events", topics: ["ready", "events"] },
  { tag: "partner", topics: ["ready", "accounts", "events", "partner"] },
  { tag: "users", topics: ["ready", "accounts", "partner"] },
].map(({ tag, topics }) => ({ topics, refetchTag: coalesceRuns(() => invalidateTags(tag)) }));

/** A burst of updates, such as 25 confirmed writes, causes two refetches instead of 25. */
export function refetchTopic(topic: string): void {
  for (const { topics, refetchTag } of SUBSCRIPTIONS) {
    if (topics.includes(topic)) void refetchTag();
  }
}
