import {
  areTimeZonesEquivalent,
  formatZonedTime,
  searchTimeZones,
  sortTimeZones,
} from "./time-zones";

const TIME_ZONES = [
  "America/Argentina/Salta",
  "America/New_York",
  "America/Port-au-Prince",
  "America/Sao_Paulo",
  "America/St_Johns",
  "Europe/London",
];

test.each([
  [" NEW yo ", "America/New_York"],
  ["America/New_York", "America/New_York"],
  ["São Paulo", "America/Sao_Paulo"],
  ["St. John’s", "America/St_Johns"],
  ["port au prince", "America/Port-au-Prince"],
  ["argentina", "America/Argentina/Salta"],
])("searchTimeZones matches %j to %s", (query, expected) => {
  expect(searchTimeZones(TIME_ZONES, query)).toEqual([expected]);
});

test("searchTimeZones keeps every zone for an empty query", () => {
  expect(searchTimeZones(TIME_ZONES, "")).toEqual(TIME_ZONES);
});

test("sortTimeZones sorts by city instead of region", () => {
  expect(sortTimeZones(["Asia/Tokyo", "Europe/London"])).toEqual(["Europe/London", "Asia/Tokyo"]);
});

test.each([
  ["Asia/Calcutta", "Asia/Kolkata", true],
  ["America/Detroit", "America/New_York", true],
  ["America/Phoenix", "America/Denver", false],
  ["Pacific/Honolulu", "Pacific/Kiritimati", false],
  ["Mars/Olympus", "Europe/London", false],
])("areTimeZonesEquivalent(%s, %s) is %s", (firstZone, secondZone, expected) => {
  expect(areTimeZonesEquivalent(firstZone, secondZone)).toBe(expected);
});

test.each([
  ["Asia/Kolkata", "17:30"],
  ["Mars/Olympus", undefined],
])("formatZonedTime formats noon UTC in %s as %s", (timeZone, expected) => {
  const settings = { timeZone, locale: "en-GB", uses24HourClock: true };

  expect(formatZonedTime(new Date("2027-01-11T12:00:00Z"), settings)).toBe(expected);
});
