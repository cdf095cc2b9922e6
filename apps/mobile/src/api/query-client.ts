import { QueryClient, type QueryKey } from "@tanstack/react-query";

import { isTransientError } from "./api-error";

const STALE_TIME_MS = 30_000;
const RETRY_LIMIT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      // Unused queries stay available offline; query-persistence.ts limits their age.
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < RETRY_LIMIT && isTransientError(error),
    },
    // By default an offline mutation pauses and runs later, when the user no longer expects it.
    mutations: { networkMode: "always" },
  },
});

/**
 * Refetches from the start. On its own, `invalidateQueries` accepts the result of a first load
 * that is still in progress, which may predate the change.
 */
async function restartQueries(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey, type: "active" });
  await queryClient.invalidateQueries({ queryKey });
}

/** Invalidates every query whose route has one of the OpenAPI `tags`. */
export async function invalidateTags(...tags: string[]): Promise<void> {
  await Promise.all(tags.map((tag) => restartQueries([{ tags: [tag] }])));
}
