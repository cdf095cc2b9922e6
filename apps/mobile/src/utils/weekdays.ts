import type { Weekday } from "~/api/generated";

/** By day index, where Sunday is 0. */
const WEEKDAY_CODES: readonly Weekday[] = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];

export function convertToDayIndexes(codes: readonly Weekday[]): number[] {
  return codes.map((code) => WEEKDAY_CODES.indexOf(code));
}

export function convertToWeekdayCodes(dayIndexes: readonly number[]): Weekday[] {
  return WEEKDAY_CODES.filter((_, dayIndex) => dayIndexes.includes(dayIndex));
}

/** `dayIndexes` must be sorted. */
export function isMondayToFriday(dayIndexes: readonly number[]): boolean {
  return dayIndexes.join() === "1,2,3,4,5";
}
