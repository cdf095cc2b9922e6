import { formatDuration, formatTimer } from "./durations";

test.each([
  [45, "45 min"],
  [60, "1 hour"],
  [90, "1 hr 30 min"],
  [1500, "25 hours"],
  [2880, "2 days"],
])("formats %i minutes as %s", (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test.each([
  [9_900, "0:09"],
  [120_000, "2:00"],
])("formats %i ms as the timer %s", (durationMs, expectedText) => {
  expect(formatTimer(durationMs)).toBe(expectedText);
});
