/** Android's speech recognizer reads mono audio at this rate. */
export const SAMPLE_RATE_HZ = 16_000;

export const METER_INTERVAL_MS = 100;

const SILENCE_DBFS = -55;

/** Maps a level in dBFS to the range from 0 (silence) to 1 (full scale). */
export function normalizeDecibels(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DBFS));
}
