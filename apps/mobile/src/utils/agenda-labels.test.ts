import { createSpan } from "~/testing/review-factories";
import { formatCountdown, getTimeLabels } from "./agenda-labels";
import { createDateFormatter } from "./date-formatter";
import type { EventTimes } from "./event-times";

const formatter = createDateFormatter({ locale: "en-US", uses24HourClock: true });

function listTimeLabels(event: EventTimes, date: string) {
  return getTimeLabels(event, date, formatter).map((label) => label?.clock);
}

test.each([
  ["2027-01-15", ["18:00", "to Jan 17"]],
  ["2027-01-16", ["All day", "2 of 3"]],
  ["2027-01-17", ["Until", "09:00"]],
])("labels the part of a three-day timed event on %s", (date, expectedLabels) => {
  const event = { start: "2027-01-15T23:00:00Z", end: "2027-01-17T14:00:00Z", allDay: false };

  expect(listTimeLabels(event, date)).toEqual(expectedLabels);
});

test("gives a one-day all-day event a single label", () => {
  const event = { start: "2027-01-15", end: "2027-01-16", allDay: true };

  expect(listTimeLabels(event, "2027-01-15")).toEqual(["All day", undefined]);
});

test.each([
  ["14:30:00", undefined],
  ["15:11:00", "in 19 min"],
  ["15:29:30", "in 1 min"],
  ["15:30:00", "now"],
  ["16:30:00", undefined],
])("at %s, the countdown to a 15:30 event is %s", (time, expectedText) => {
  const now = new Date(`2027-01-15T${time}`);

  expect(formatCountdown(createSpan(), "2027-01-15", now)).toBe(expectedText);
});
