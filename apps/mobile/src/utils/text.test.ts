import { extractInitials, formatCount, formatList } from "./text";

test.each([
  [0, "0 events"],
  [1, "1 event"],
  [20_000, "20,000 events"],
])("formats a count of %i as %s", (count, expectedText) => {
  expect(formatCount(count, "event")).toBe(expectedText);
});

test.each([
  [["Work"], "Work"],
  [["Work", "Family"], "Work and Family"],
  [["Work", "Family", "School"], "Work, Family and School"],
])("joins %j as %s", (items, expectedText) => {
  expect(formatList(items)).toBe(expectedText);
});

test.each([
  ["Dana Whitlock", "DW"],
  ["  élodie  van der Berg ", "ÉB"],
  ["Sam", "S"],
  ["", ""],
])("the initials of %j are %j", (name, expectedInitials) => {
  expect(extractInitials(name)).toBe(expectedInitials);
});
