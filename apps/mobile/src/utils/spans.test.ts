import { createSpan } from "~/testing/review-factories";
import { parseApiDate } from "./event-times";
import {
  convertToAllDay,
  convertToTimed,
  createTimedSpan,
  isSameSpan,
  moveSpan,
  setSpanEnd,
} from "./spans";

const WEEKEND = { start: "2027-01-16", end: "2027-01-18", allDay: true };

test("moveSpan keeps the duration of a timed span", () => {
  expect(moveSpan(createSpan("15:00", "15:45"), new Date("2027-01-15T17:30"))).toEqual(
    createSpan("17:30", "18:15"),
  );
});

test("moveSpan keeps the day count across a daylight saving change", () => {
  expect(moveSpan(WEEKEND, parseApiDate("2027-11-06"))).toMatchObject({
    start: "2027-11-06",
    end: "2027-11-08",
  });
});

test("setSpanEnd includes the last day of an all-day span", () => {
  expect(setSpanEnd(WEEKEND, parseApiDate("2027-01-20")).end).toBe("2027-01-21");
});

test("convertToAllDay leaves out a day that the span only touches at midnight", () => {
  const span = createTimedSpan(new Date("2027-01-15T22:00"), new Date("2027-01-16T00:00"));

  expect(convertToAllDay(span)).toMatchObject({ start: "2027-01-15", end: "2027-01-16" });
});

test("convertToTimed defaults to one hour from 9:00", () => {
  expect(convertToTimed(WEEKEND, WEEKEND)).toEqual(createSpan("09:00", "10:00", "2027-01-16"));
});

test("isSameSpan ignores how an instant is written", () => {
  const span = { start: "2027-01-15T15:30:00-05:00", end: "2027-01-15T21:30:00Z", allDay: false };

  expect(isSameSpan(span, createSpan("15:30", "16:30"))).toBe(true);
});
