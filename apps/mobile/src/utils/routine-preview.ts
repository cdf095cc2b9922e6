import { compareAsc } from "date-fns/compareAsc";

import type { ConflictResponse, ScheduleCheckResponse } from "~/api/generated";
import type { DateFormatter } from "./date-formatter";
import { parseApiDate, type EventTimes } from "./event-times";
import { isSameSpan } from "./spans";

export interface PreviewInstance {
  /** The index of the routine's event. */
  eventIndex: number;
  span: EventTimes;
  conflicts: ConflictResponse[];
}

/** Merges the checked occurrences of all of a routine's events, earliest first. */
export function listPreviewInstances(results: ScheduleCheckResponse[]): PreviewInstance[] {
  return results
    .flatMap(({ occurrences, check }, eventIndex) =>
      occurrences.map((span) => ({
        eventIndex,
        span,
        conflicts: check.conflicts.filter(({ ownSpan }) => isSameSpan(ownSpan, span)),
      })),
    )
    .sort((first, second) =>
      compareAsc(parseApiDate(first.span.start), parseApiDate(second.span.start)),
    );
}

/** Returns `Infinity` if any event has no end date. */
export function countInstances(results: ScheduleCheckResponse[]): number {
  return results.reduce((total, result) => total + (result.occurrenceCount ?? Infinity), 0);
}

/** Returns undefined when the `listedCount` instances are all there is. */
export function describeRemainingInstances(
  results: ScheduleCheckResponse[],
  listedCount: number,
  formatter: DateFormatter,
): string | undefined {
  const remainingCount = countInstances(results) - listedCount;
  if (remainingCount <= 0) return undefined;

  const endDates = results.flatMap(({ recurrence }) => recurrence?.until ?? []);
  const lastDate = endDates.sort().at(-1);
  if (remainingCount === Infinity || !lastDate) return "And every week after that";
  return `And ${remainingCount} more, until ${formatter.formatDate(parseApiDate(lastDate))}`;
}
