import type { RecurrenceRule } from "~/api/generated";
import { createRule } from "~/testing/review-factories";
import { createDateFormatter } from "./date-formatter";
import { parseApiDate } from "./event-times";
import { describeRecurrence, listWeekOrdinals, summarizeRecurrence } from "./recurrence";

const formatter = createDateFormatter({ locale: "en-US", uses24HourClock: false });

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-11T12:00") }));
afterEach(() => jest.useRealTimers());

test.each<[string, Partial<RecurrenceRule>]>([
  ["Every Friday until Jun 1", { until: "2027-06-01" }],
  ["Every Tue and Fri, 8 times", { weekdays: ["TU", "FR"], count: 8 }],
  ["Every weekday", { weekdays: ["MO", "TU", "WE", "TH", "FR"] }],
  ["Every 2 weeks on Friday", { interval: 2 }],
  ["Every 3 days", { frequency: "daily", weekdays: [], interval: 3 }],
  ["Every month on day 15", { frequency: "monthly", weekdays: [] }],
  ["Every month on the third Friday", { frequency: "monthly", weekdays: [], weekOrdinal: 3 }],
  ["Every month on the last Friday", { frequency: "monthly", weekdays: [], weekOrdinal: -1 }],
  ["Every year on Jan 15", { frequency: "yearly", weekdays: [] }],
])("describeRecurrence returns %j", (expectedText, fields) => {
  const schedule = { start: "2027-01-15", recurrence: createRule(fields) };

  expect(describeRecurrence(schedule, formatter)).toBe(expectedText);
});

test.each([
  ["No repeat", null],
  ["Weekly until Jun 1", createRule({ until: "2027-06-01" })],
  ["Every weekday", createRule({ weekdays: ["MO", "TU", "WE", "TH", "FR"] })],
])("summarizeRecurrence returns %j", (expectedText, rule) => {
  expect(summarizeRecurrence(rule, formatter)).toBe(expectedText);
});

test.each([
  ["2027-01-15", [3]],
  ["2027-01-22", [4]],
  ["2027-01-29", [-1]],
  ["2027-02-26", [4, -1]],
])("listWeekOrdinals of %s is %j", (date, expectedOrdinals) => {
  expect(listWeekOrdinals(parseApiDate(date))).toEqual(expectedOrdinals);
});
