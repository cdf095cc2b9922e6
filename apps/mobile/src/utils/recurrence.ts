import { getDaysInMonth } from "date-fns/getDaysInMonth";

import type { Frequency, RecurrenceRule } from "~/api/generated";
import type { DateFormatter } from "./date-formatter";
import { parseApiDate } from "./event-times";
import { formatCount, formatList } from "./text";
import { convertToDayIndexes, convertToWeekdayCodes, isMondayToFriday } from "./weekdays";

export const FREQUENCY_TEXTS = {
  daily: { label: "Daily", unit: "day" },
  weekly: { label: "Weekly", unit: "week" },
  monthly: { label: "Monthly", unit: "month" },
  yearly: { label: "Yearly", unit: "year" },
} as const satisfies Record<Frequency, { label: string; unit: string }>;

const LAST_WEEK_ORDINAL = -1;
const WEEK_ORDINAL_NAMES = ["first", "second", "third", "fourth"];
const DAYS_PER_WEEK = 7;

/** `Weekly until 1 Jun`, for a chip. Names the days only where the start date does not imply them. */
export function summarizeRecurrence(rule: RecurrenceRule | null, formatter: DateFormatter): string {
  if (!rule) return "No repeat";
  const days = convertToDayIndexes(rule.weekdays);
  const pattern =
    days.length > 1 ? describeWeeklyPattern(rule, days, formatter) : formatFrequency(rule);
  return pattern + describeEnd(rule, formatter);
}

/** `Weekly` or `Every 2 weeks` */
export function formatFrequency(rule: RecurrenceRule): string {
  return rule.interval === 1 ? FREQUENCY_TEXTS[rule.frequency].label : describeInterval(rule);
}

/** `Every Tuesday until 1 Jun` */
export function describeRecurrence(
  { start, recurrence }: { start: string; recurrence: RecurrenceRule | null },
  formatter: DateFormatter,
): string {
  if (!recurrence) return "Doesn’t repeat";
  const pattern = describePattern(recurrence, parseApiDate(start), formatter);
  return pattern + describeEnd(recurrence, formatter);
}

/** The day of a monthly or yearly rule: `day 15`, `15 Jan` or `the third Friday`. */
export function describeRuleDay(
  rule: RecurrenceRule,
  start: Date,
  formatter: DateFormatter,
): string {
  const isYearly = rule.frequency === "yearly";
  if (rule.weekOrdinal === null) {
    return isYearly
      ? `${formatter.formatMonth(start)} ${start.getDate()}`
      : `day ${start.getDate()}`;
  }
  const ordinalName = WEEK_ORDINAL_NAMES[rule.weekOrdinal - 1] ?? "last";
  const day = `the ${ordinalName} ${formatter.formatWeekday(start, "long")}`;
  return isYearly ? `${day} of ${formatter.formatMonth(start)}` : day;
}

/** Returns the values of `weekOrdinal` for which `start` is an occurrence. */
export function listWeekOrdinals(start: Date): number[] {
  const ordinal = Math.ceil(start.getDate() / DAYS_PER_WEEK);
  const ordinals = ordinal <= WEEK_ORDINAL_NAMES.length ? [ordinal] : [];
  const isLast = start.getDate() + DAYS_PER_WEEK > getDaysInMonth(start);
  return isLast ? [...ordinals, LAST_WEEK_ORDINAL] : ordinals;
}

/** Returns the plainest rule with `frequency` that keeps the end of `previousRule`. */
export function changeFrequency(
  previousRule: RecurrenceRule | null,
  frequency: Frequency,
  start: Date,
): RecurrenceRule {
  if (previousRule?.frequency === frequency) return previousRule;
  return {
    frequency,
    interval: 1,
    weekdays: frequency === "weekly" ? convertToWeekdayCodes([start.getDay()]) : [],
    weekOrdinal: null,
    until: previousRule?.until ?? null,
    count: previousRule?.count ?? null,
  };
}

function describeInterval({ frequency, interval }: RecurrenceRule): string {
  const { unit } = FREQUENCY_TEXTS[frequency];
  return `Every ${interval === 1 ? unit : formatCount(interval, unit)}`;
}

function describePattern(rule: RecurrenceRule, start: Date, formatter: DateFormatter): string {
  if (rule.frequency === "daily") return describeInterval(rule);
  if (rule.frequency !== "weekly") {
    return `${describeInterval(rule)} on ${describeRuleDay(rule, start, formatter)}`;
  }
  const days = rule.weekdays.length > 0 ? convertToDayIndexes(rule.weekdays) : [start.getDay()];
  return describeWeeklyPattern(rule, days, formatter);
}

function describeWeeklyPattern(
  rule: RecurrenceRule,
  days: number[],
  formatter: DateFormatter,
): string {
  const width = days.length > 1 ? "short" : "long";
  const dayNames = formatList(days.map((day) => formatter.formatWeekday(day, width)));
  if (rule.interval > 1) return `${describeInterval(rule)} on ${dayNames}`;
  if (days.length === DAYS_PER_WEEK) return "Every day";
  return isMondayToFriday(days) ? "Every weekday" : `Every ${dayNames}`;
}

function describeEnd({ until, count }: RecurrenceRule, formatter: DateFormatter): string {
  if (until !== null) return ` until ${formatter.formatDayMonth(parseApiDate(until))}`;
  return count === null ? "" : `, ${formatCount(count, "time")}`;
}
