import { MINUTES_PER_UNIT } from "./durations";
import { formatCount } from "./text";

export const MAX_REMINDER_COUNT = 5;
export const MAX_REMINDER_MINUTES = 4 * MINUTES_PER_UNIT.week;

/** `At the start`, `90 minutes before`, `1 day 15 hours before` or `1 week before` */
export function describeReminderOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return "At the start";
  const remainderMinutes = offsetMinutes % MINUTES_PER_UNIT.day;
  const parts = [offsetMinutes - remainderMinutes, remainderMinutes].filter(
    (minutes) => minutes > 0,
  );
  return `${parts.map(formatInLargestUnit).join(" ")} before`;
}

function formatInLargestUnit(minutes: number): string {
  const largeUnits = ["week", "day", "hour"] as const;
  const unit = largeUnits.find((name) => minutes % MINUTES_PER_UNIT[name] === 0) ?? "minute";
  return formatCount(minutes / MINUTES_PER_UNIT[unit], unit);
}

/** An event without reminders gets its calendar's default. */
export function summarizeReminders(reminderMinutes: readonly number[]): string {
  const [firstOffset] = reminderMinutes;
  if (firstOffset === undefined) return "Default reminder";
  if (reminderMinutes.length === 1) return describeReminderOffset(firstOffset);
  return formatCount(reminderMinutes.length, "reminder");
}
