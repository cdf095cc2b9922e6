import AsyncStorage from "@react-native-async-storage/async-storage";

import { endSession, startSession } from "~/stores/session-store";
import { queryClient } from "./query-client";
import { startQueryPersistence } from "./query-persistence";

const mockClearDiskCache = jest.fn<void, []>();

jest.mock("expo-image", () => ({ Image: { clearDiskCache: () => mockClearDiskCache() } }));

const STORAGE_KEY = "query-cache";

function flushWrites() {
  return jest.advanceTimersByTimeAsync(5000);
}

/** Starts a session with the storage that a terminated app would have left. */
async function restartApp(userId: string) {
  await flushWrites();
  const storedCache = await AsyncStorage.getItem(STORAGE_KEY);
  endSession();
  await flushWrites();
  await AsyncStorage.setItem(STORAGE_KEY, storedCache ?? "");
  startSession({ token: "token", userId });
  await flushWrites();
}

beforeAll(async () => {
  jest.useFakeTimers();
  await startQueryPersistence();
});

beforeEach(async () => {
  endSession();
  await flushWrites();
  startSession({ token: "token", userId: "user-1" });
  await flushWrites();
  queryClient.setQueryData(["events"], ["Dentist"]);
});

test("restores the cache of the same user", async () => {
  await restartApp("user-1");

  expect(queryClient.getQueryData(["events"])).toEqual(["Dentist"]);
});

test("restores data whose last refetch failed", async () => {
  const queryFn = () => Promise.reject(new Error("Network request failed"));
  await queryClient.query({ queryKey: ["events"], queryFn, staleTime: 0 }).catch(() => undefined);

  await restartApp("user-1");

  expect(queryClient.getQueryState(["events"])).toMatchObject({ data: ["Dentist"], error: null });
});

test("discards the cache of another user", async () => {
  await restartApp("user-2");

  expect(queryClient.getQueryData(["events"])).toBeUndefined();
});

test("signing out erases data whose write was still pending", async () => {
  queryClient.setQueryData(["events"], ["Dentist", "Swim practice"]);

  endSession();
  await flushWrites();

  expect((await AsyncStorage.getItem(STORAGE_KEY)) ?? "").not.toContain("Dentist");
});

test("signing out erases cached photos", () => {
  mockClearDiskCache.mockClear();

  endSession();

  expect(mockClearDiskCache).toHaveBeenCalledTimes(1);
});
