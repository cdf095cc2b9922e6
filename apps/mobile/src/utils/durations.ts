import { formatCount } from "./text";

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** `45 min`, `1 hour`, `1 hr 30 min` or `2 days`. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  if (minutes > 0) return `${hours} hr ${minutes} min`;
  if (totalMinutes % MINUTES_PER_DAY > 0) return formatCount(hours, "hour");
  return formatCount(totalMinutes / MINUTES_PER_DAY, "day");
}

/** `0:14` */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}
