import { createSpan } from "~/testing/review-factories";
import { formatClockTime } from "./event-times";
import { createTimedSpan } from "./spans";
import { createTimelineAxis } from "./timeline";

test("the ticks surround both events", () => {
  const axis = createTimelineAxis(createSpan("15:30", "16:30"), [createSpan("15:00", "16:00")]);

  expect(axis?.ticks.map(formatClockTime)).toEqual([
    "14:30",
    "15:00",
    "15:30",
    "16:00",
    "16:30",
    "17:00",
  ]);
});

test("a range is a percentage of the axis", () => {
  const span = createSpan("15:30", "16:30");

  expect(createTimelineAxis(span, [createSpan("15:00", "16:00")])?.getRange(span)).toEqual({
    start: 40,
    end: 80,
  });
});

test("a much longer event is clipped to the axis", () => {
  const workday = createSpan("06:00", "22:00");

  expect(createTimelineAxis(createSpan("15:00", "15:30"), [workday])?.getRange(workday)).toEqual({
    start: 0,
    end: 100,
  });
});

test("a span of several days has no axis", () => {
  const camp = createTimedSpan(new Date("2027-01-15T09:00"), new Date("2027-01-17T17:00"));

  expect(createTimelineAxis(camp, [createSpan()])).toBeNull();
});
