import type { DeviceContentResponse, DeviceEventRequest } from "~/api/generated";
import type { DeviceEvent, DeviceEventInput, Span } from "~/device/calendar-types";

/** The API gives an all-day span as dates, which `Date` parses as UTC midnights. */
function parseApiSpan({ start, end }: Span): Span {
  return { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
}

export function formatApiSpan({ start, end, allDay }: DeviceEvent): Span & { allDay: boolean } {
  const length = allDay ? "YYYY-MM-DD".length : undefined;
  return { start: start.slice(0, length), end: end.slice(0, length), allDay };
}

export function buildEventRequest(event: DeviceEvent): DeviceEventRequest {
  const { id: eventId, title, location, isBusy, isPrivate, idempotencyKey } = event;
  return { ...formatApiSpan(event), eventId, title, location, isBusy, isPrivate, idempotencyKey };
}

export function buildEventInput(
  { series, ...content }: DeviceContentResponse,
  idempotencyKey: string,
): DeviceEventInput {
  const recurrence = series && {
    frequency: series.recurrence.frequency,
    interval: series.recurrence.interval,
    weekOrdinal: series.recurrence.weekOrdinal,
    lastStart: series.lastOccurrence && parseApiSpan(series.lastOccurrence).start,
    occurrences: series.occurrences.map((occurrence) => ({
      ...parseApiSpan(occurrence),
      date: occurrence.occurrenceDate,
      isExcluded: occurrence.isExcluded,
    })),
  };
  return { ...content, ...parseApiSpan(content), idempotencyKey, recurrence };
}
