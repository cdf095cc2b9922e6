import type { DeviceCheckResponse, DeviceCheckResult } from "~/api/generated";
import type { DeviceCalendarService, DeviceEvent } from "~/device/calendar-types";
import { formatApiSpan } from "./api-conversions";
import { findWrittenOccurrences, listWrittenOccurrences } from "./event-search";
import { readJournalEntry } from "./write-journal";

/** Reads where a written event is now. Rejects, instead of reporting a deletion, if a read fails. */
export async function executeCheck(
  calendars: DeviceCalendarService,
  check: DeviceCheckResponse,
): Promise<DeviceCheckResult> {
  const buildResult = (exists: boolean, events: DeviceEvent[]) => ({
    version: check.version,
    exists,
    occurrences: events.map((event) => ({
      ...formatApiSpan(event),
      originalStart: event.originalStart,
    })),
  });

  const entry = await readJournalEntry(check);
  const window = { start: check.windowStart, end: check.windowEnd };
  const eventsInWindow = await listWrittenOccurrences(calendars, check, entry, window);
  if (eventsInWindow.length > 0) return buildResult(true, eventsInWindow);

  // A single event is reported at any date, and a series only within the window.
  const events = await findWrittenOccurrences(calendars, check, entry);
  return buildResult(events.length > 0, events.length === 1 ? events : []);
}
