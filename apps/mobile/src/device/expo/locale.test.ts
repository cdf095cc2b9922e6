import { getLocaleSettings } from "./locale";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-US", languageCode: "en", regionCode: "GB" }],
  getCalendars: () => [{ timeZone: "Europe/London", uses24hourClock: true }],
}));

test("combines the phone's language with its region", () => {
  expect(getLocaleSettings()).toEqual({
    locale: "en-GB",
    timeZone: "Europe/London",
    uses24HourClock: true,
  });
});
