import type { CalendarSummary, ConflictCheckResponse, ConflictResponse } from "~/api/generated";
import { PROVIDER_NAMES } from "./accounts";
import { formatDuration } from "./durations";
import { formatCount, formatList } from "./text";

/** The overlaps of a series with one other event or series. */
export type ConflictGroup = [ConflictResponse, ...ConflictResponse[]];

/** `Work (Outlook)` */
export function formatCalendarName({ name, provider }: CalendarSummary): string {
  return provider === "device" ? name : `${name} (${PROVIDER_NAMES[provider]})`;
}

export function groupConflicts(conflicts: readonly ConflictResponse[]): ConflictGroup[] {
  const groups: ConflictGroup[] = [];
  for (const conflict of conflicts) {
    const group = groups.find((members) => members.every((member) => isRepeatOf(conflict, member)));
    if (group) group.push(conflict);
    else groups.push([conflict]);
  }
  return groups;
}

function isRepeatOf(conflict: ConflictResponse, other: ConflictResponse): boolean {
  return (
    conflict.title === other.title &&
    conflict.calendar?.id === other.calendar?.id &&
    conflict.overlapMinutes === other.overlapMinutes &&
    conflict.ownSpan.start !== other.ownSpan.start
  );
}

/** `Overlaps 30 min`, or `Overlaps 2 events` */
export function formatConflictHeading(groups: readonly ConflictGroup[]): string {
  const [firstGroup] = groups;
  if (!firstGroup || groups.length > 1) return `Overlaps ${formatCount(groups.length, "event")}`;
  return `Overlaps ${formatDuration(firstGroup[0].overlapMinutes)}`;
}

/** Returns undefined when every calendar was checked. */
export function describeUnverifiedCalendars({
  calendars,
}: Pick<ConflictCheckResponse, "calendars">): string | undefined {
  const names = calendars
    .filter(({ status }) => status === "unverified")
    .map(({ calendar }) => formatCalendarName(calendar));
  if (names.length === 0) return undefined;
  return `Couldn’t check ${formatList([...new Set(names)])} for conflicts`;
}

export function hasCheckWarning({ conflicts, calendars }: ConflictCheckResponse): boolean {
  return conflicts.length > 0 || calendars.some(({ status }) => status === "unverified");
}
