import { formatCount } from "./text";

export const MINUTES_PER_UNIT = { minute: 1, hour: 60, day: 1440, week: 10_080 } as const;

/** `45 min`, `1 hour`, `1 hr 30 min` or `2 days`. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_UNIT.hour);
  const minutes = totalMinutes % MINUTES_PER_UNIT.hour;
  if (hours === 0) return `${minutes} min`;
  if (minutes > 0) return `${hours} hr ${minutes} min`;
  if (totalMinutes % MINUTES_PER_UNIT.day > 0) return formatCount(hours, "hour");
  return formatCount(totalMinutes / MINUTES_PER_UNIT.day, "day");
}

/** `0:14` */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}
