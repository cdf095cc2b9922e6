import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { Image } from "expo-image";

import { useSessionStore } from "~/stores/session-store";
import { queryClient } from "./query-client";

const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "query-cache",
  // An ApiError does not survive JSON, so a query whose refetch failed is stored as a success.
  serialize: ({ clientState, ...metadata }) =>
    JSON.stringify({
      ...metadata,
      clientState: {
        mutations: [],
        queries: clientState.queries.map((query) => ({
          ...query,
          state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
        })),
      },
    }),
});

function shouldPersistQuery({ meta, state }: Query): boolean {
  return (
    meta?.persist !== false &&
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < MAX_AGE_MS
  );
}

function persistUserCache(userId: string) {
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: MAX_AGE_MS,
    // A cache written for another user or app version is discarded.
    buster: `${userId}:${Constants.expoConfig?.version}`,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });
  // The library discards an unreadable cache and then rejects.
  return { unsubscribe, restoration: restoration.catch(() => undefined) };
}

/** Restores the signed-in user's cache, keeps it saved, and erases it when the session ends. */
export async function startQueryPersistence(): Promise<void> {
  const { session: initialSession } = useSessionStore.getState();
  let persistence = initialSession && persistUserCache(initialSession.userId);

  useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (session?.userId === previousSession?.userId) return;
    if (persistence) {
      // Clearing first replaces any throttled write that is still pending with an empty cache.
      queryClient.clear();
      persistence.unsubscribe();
      void persister.removeClient();
      // expo-image keeps the thumbnails and photos of captures on disk.
      void Image.clearDiskCache();
    }
    persistence = session && persistUserCache(session.userId);
  });

  await persistence?.restoration;
}
