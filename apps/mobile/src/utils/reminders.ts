import { formatCount } from "./text";

export const MAX_REMINDER_COUNT = 5;
export const MINUTES_PER_UNIT = { minute: 1, hour: 60, day: 1440, week: 10_080 } as const;
export const MAX_REMINDER_MINUTES = 4 * MINUTES_PER_UNIT.week;

/** `At the start`, `90 minutes before` or `1 week before` */
export function formatReminder(offsetMinutes: number): string {
  if (offsetMinutes === 0) return "At the start";
  const largeUnits = ["week", "day", "hour"] as const;
  const unit = largeUnits.find((name) => offsetMinutes % MINUTES_PER_UNIT[name] === 0) ?? "minute";
  return `${formatCount(offsetMinutes / MINUTES_PER_UNIT[unit], unit)} before`;
}

/** An event without reminders gets its calendar's default. */
export function summarizeReminders(reminderMinutes: readonly number[]): string {
  const [firstOffset] = reminderMinutes;
  if (firstOffset === undefined) return "Default";
  if (reminderMinutes.length === 1) return formatReminder(firstOffset);
  return formatCount(reminderMinutes.length, "reminder");
}
