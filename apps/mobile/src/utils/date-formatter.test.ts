import { createDateFormatter, splitDayPeriod } from "./date-formatter";
import { createTimedSpan } from "./spans";

const usFormatter = createDateFormatter({ locale: "en-US", uses24HourClock: false });
const ukFormatter = createDateFormatter({ locale: "en-GB", uses24HourClock: true });

function createJanuaryDate(day: number, hour = 0, minute = 0) {
  return new Date(2027, 0, day, hour, minute);
}

beforeAll(() => jest.useFakeTimers({ now: createJanuaryDate(11, 9, 41) }));

test("orders the day and month by locale", () => {
  expect(usFormatter.formatDayMonth(createJanuaryDate(15))).toBe("Jan 15");
  expect(ukFormatter.formatDayMonth(createJanuaryDate(15))).toBe("15 Jan");
});

test("adds the year to a date in another year", () => {
  expect(usFormatter.formatDate(new Date(2028, 0, 15))).toBe("Sat, Jan 15, 2028");
});

test("the 24-hour setting overrides the locale's clock", () => {
  const formatter = createDateFormatter({ locale: "en-US", uses24HourClock: true });

  expect(formatter.formatTime(createJanuaryDate(15, 0, 5))).toBe("00:05");
});

test.each([
  [createJanuaryDate(15, 14, 30), createJanuaryDate(15, 15, 15), "2:30 – 3:15 PM"],
  [createJanuaryDate(15, 10), createJanuaryDate(15, 12), "10:00 AM – 12:00 PM"],
  [createJanuaryDate(15, 14), createJanuaryDate(16, 15), "2:00 PM – 3:00 PM"],
])("formats the range from %s to %s as %s", (start, end, expectedText) => {
  expect(usFormatter.formatTimeRange(start, end)).toBe(expectedText);
});

test("an all-day event keeps its date west of UTC", () => {
  const event = { start: "2027-01-15", end: "2027-01-16", allDay: true };

  expect(usFormatter.formatEventDateTime(event)).toBe("Fri, Jan 15, all day");
});

test("a multi-day event ends on the day before its exclusive end", () => {
  const event = { start: "2027-03-12", end: "2027-03-15", allDay: true };

  expect(usFormatter.formatEventDates(event)).toBe("Fri, Mar 12 – Sun, Mar 14");
});

test("an event that ends at midnight has one date", () => {
  const event = createTimedSpan(createJanuaryDate(15, 22), createJanuaryDate(16));

  expect(usFormatter.formatEventDateTime(event)).toBe("Fri, Jan 15, 10:00 PM – 12:00 AM");
});

test("an overnight event has both dates", () => {
  const event = createTimedSpan(createJanuaryDate(15, 18), createJanuaryDate(16, 10));

  expect(usFormatter.formatEventDateTime(event)).toBe(
    "Fri, Jan 15, 6:00 PM – Sat, Jan 16, 10:00 AM",
  );
});

test.each([
  [10, "Yesterday"],
  [11, "Today"],
  [12, "Tomorrow"],
  [13, "Wed, Jan 13"],
])("on 11 January, day %i is %s", (day, expectedText) => {
  expect(usFormatter.formatRelativeDate(createJanuaryDate(day))).toBe(expectedText);
});

test("day index 0 is Sunday", () => {
  expect(ukFormatter.formatWeekday(0, "long")).toBe("Sunday");
});

test.each([
  ["2:30 – 3:15 PM", "2:30 – 3:15", "PM"],
  ["2:30 p. m.", "2:30", "p. m."],
  ["14:30", "14:30", ""],
])("splits %s into %s and %s", (text, clock, period) => {
  expect(splitDayPeriod(text)).toEqual({ clock, period });
});
