import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import type { DeviceCheckResponse, DeviceWriteResponse } from "~/api/generated";

const KEY_PREFIX = "calendar-journal:v1:";

const attemptSchema = z.object({
  title: z.string(),
  starts: z.array(z.string()),
  /** Events that had this title and one of these starts before the attempt. */
  existingIds: z.array(z.string()),
});

const entrySchema = z.object({
  /** The version of the write that the calendar holds in full. */
  appliedVersion: z.number().nullable(),
  eventIds: z.array(z.string()),
  /** Where to start searching for the events. */
  start: z.string().nullable(),
  /** Set from just before events are created until their ids are recorded. */
  attempt: attemptSchema.nullable(),
});

/** What this phone has done for one of the server's writes. It may be ahead of the server. */
export type JournalEntry = z.infer<typeof entrySchema>;
export type WorkItem = DeviceWriteResponse | DeviceCheckResponse;

/** Falls back to the server's record, which is all that remains after a reinstall. */
export async function readJournalEntry(item: WorkItem): Promise<JournalEntry> {
  const json = await AsyncStorage.getItem(KEY_PREFIX + item.id);
  if (json !== null) return entrySchema.parse(JSON.parse(json));
  const start = "content" in item ? item.content?.start : undefined;
  return { appliedVersion: null, eventIds: item.eventIds, start: start ?? null, attempt: null };
}

export function writeJournalEntry({ id }: WorkItem, entry: JournalEntry): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + id, JSON.stringify(entry));
}

export function deleteJournalEntry({ id }: WorkItem): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + id);
}
