import type { DeviceWriteResponse, DeviceWriteResult } from "~/api/generated";
import type { DeviceCalendarService, DeviceEvent, DeviceEventInput } from "~/device/calendar-types";
import { buildEventInput } from "./api-conversions";
import { findByTitleAndTime, findWrittenOccurrences } from "./event-search";
import {
  deleteJournalEntry,
  readJournalEntry,
  writeJournalEntry,
  type JournalEntry,
} from "./write-journal";

type WriteOutcome = Omit<DeviceWriteResult, "version">;

async function deleteEvents(
  calendars: DeviceCalendarService,
  write: DeviceWriteResponse,
  occurrences: DeviceEvent[],
): Promise<void> {
  const deletedIds = new Set<string>();
  for (const occurrence of occurrences) {
    if (deletedIds.has(occurrence.id)) continue;
    await calendars.deleteEvent(write.providerCalendarId, occurrence);
    deletedIds.add(occurrence.id);
  }
}

/** Deletes what an interrupted attempt created, since that may be only part of a series. */
async function rollBackAttempt(
  calendars: DeviceCalendarService,
  write: DeviceWriteResponse,
): Promise<void> {
  const { attempt, ...entry } = await readJournalEntry(write);
  if (attempt === null) return;
  const matches = await findByTitleAndTime(calendars, write.providerCalendarId, attempt);
  const created = matches.filter(({ id }) => !attempt.existingIds.includes(id));
  await deleteEvents(calendars, write, created);
  await writeJournalEntry(write, { ...entry, attempt: null });
}

/** Both partners can target one shared iCloud calendar, which the server cannot detect. */
async function hasOriginalEvent(
  calendars: DeviceCalendarService,
  write: DeviceWriteResponse,
  { title, start }: DeviceEventInput,
): Promise<boolean> {
  const criteria = { title, starts: [start] };
  const matches = await findByTitleAndTime(calendars, write.providerCalendarId, criteria);
  return matches.length > 0;
}

async function createEvents(
  calendars: DeviceCalendarService,
  write: DeviceWriteResponse,
  entry: JournalEntry,
  input: DeviceEventInput,
): Promise<string[]> {
  const { title, recurrence } = input;
  const starts = (recurrence?.occurrences ?? [input]).map(({ start }) => start);
  const matches = await findByTitleAndTime(calendars, write.providerCalendarId, { title, starts });
  const existingIds = [...new Set(matches.map(({ id }) => id))];
  await writeJournalEntry(write, { ...entry, attempt: { title, starts, existingIds } });
  const eventIds = await calendars.createEvent(write.providerCalendarId, input);
  await writeJournalEntry(write, { ...entry, eventIds: [...entry.eventIds, ...eventIds] });
  return eventIds;
}

/**
 * An update creates the new events and then deletes the old ones, because Android cannot update a
 * series. Each step is journaled, so repeating an interrupted write leaves one copy.
 */
async function applyWrite(
  calendars: DeviceCalendarService,
  write: DeviceWriteResponse,
): Promise<WriteOutcome> {
  await rollBackAttempt(calendars, write);
  const entry = await readJournalEntry(write);
  if (entry.appliedVersion === write.version)
    return { outcome: "applied", eventIds: entry.eventIds };

  const oldOccurrences = await findWrittenOccurrences(calendars, write, entry);
  if (write.content === null) {
    await deleteEvents(calendars, write, oldOccurrences);
    await deleteJournalEntry(write);
    return { outcome: "applied", eventIds: [] };
  }
  if (entry.eventIds.length > 0 && oldOccurrences.length === 0) {
    return { outcome: "deleted_by_user", eventIds: [] };
  }

  const input = buildEventInput(write.content, write.idempotencyKey);
  const isNewCopy = write.isPartnerCopy && oldOccurrences.length === 0;
  if (isNewCopy && (await hasOriginalEvent(calendars, write, input))) {
    // This outcome makes the server drop the copy for good.
    return { outcome: "deleted_by_user", eventIds: [] };
  }

  const eventIds = await createEvents(calendars, write, entry, input);
  await deleteEvents(calendars, write, oldOccurrences);
  await writeJournalEntry(write, {
    appliedVersion: write.version,
    eventIds,
    start: input.start,
    attempt: null,
  });
  return { outcome: "applied", eventIds };
}

/** Makes the calendar match `write`, exactly once however often it is called. */
export async function executeWrite(
  calendars: DeviceCalendarService,
  write: DeviceWriteResponse,
): Promise<DeviceWriteResult> {
  try {
    return { version: write.version, ...(await applyWrite(calendars, write)) };
  } catch {
    // If the rollback fails too, the journal keeps the attempt for the user's retry or undo.
    await rollBackAttempt(calendars, write).catch(() => undefined);
    return { version: write.version, outcome: "failed", eventIds: [] };
  }
}
