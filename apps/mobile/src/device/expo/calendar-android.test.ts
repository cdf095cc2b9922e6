import type { ExpoCalendar } from "expo-calendar";

import {
  ALL_DAY_INPUT,
  createEventInput,
  createOccurrence,
  createSeriesInput,
  MONDAY_TO_FRIDAY,
} from "../testing/calendar-factories";
import { listCreatedDetails, nativeCalendar } from "../testing/expo-calendar-mock";
import { androidCalendarPlatform } from "./calendar-android";

jest.mock(
  "expo-calendar",
  () =>
    jest.requireActual<{ expoCalendarModule: object }>("../testing/expo-calendar-mock")
      .expoCalendarModule,
);

const { createEvent } = androidCalendarPlatform;
const calendar = nativeCalendar as unknown as ExpoCalendar;

function getStart(date: string): Date {
  return new Date(createOccurrence(date).start);
}

test("writes an all-day event as UTC midnights with an exclusive end", async () => {
  await createEvent(calendar, ALL_DAY_INPUT);

  expect(listCreatedDetails()).toMatchObject([
    {
      allDay: true,
      startDate: new Date("2027-06-01T00:00:00Z"),
      endDate: new Date("2027-06-02T00:00:00Z"),
      timeZone: "UTC",
    },
  ]);
});

test("writes Monday to Friday as one weekly series per weekday", async () => {
  const lastStart = "2027-01-19T22:00:00.000Z";

  await createEvent(calendar, createSeriesInput(MONDAY_TO_FRIDAY, { lastStart }));

  expect(listCreatedDetails()).toMatchObject(
    MONDAY_TO_FRIDAY.slice(0, 5).map(({ date }) => ({
      startDate: getStart(date),
      timeZone: "America/New_York",
      recurrenceRule: { frequency: "weekly", interval: 1, endDate: new Date(lastStart) },
    })),
  );
});

test("returns the id of each series that it wrote", async () => {
  const eventIds = await createEvent(calendar, createSeriesInput(MONDAY_TO_FRIDAY.slice(0, 2)));

  expect(eventIds).toEqual(["event-1", "event-2"]);
});

test("ends a series before excluded dates and resumes it after them", async () => {
  const occurrences = [
    createOccurrence("2027-01-11"),
    createOccurrence("2027-01-18"),
    createOccurrence("2027-01-25", true),
    createOccurrence("2027-02-01", true),
    createOccurrence("2027-02-08"),
  ];

  await createEvent(calendar, createSeriesInput(occurrences));

  expect(listCreatedDetails()).toMatchObject([
    { startDate: getStart("2027-01-11"), recurrenceRule: { endDate: getStart("2027-01-18") } },
    { startDate: getStart("2027-02-08"), recurrenceRule: { endDate: undefined } },
  ]);
});

test("writes the last Friday of the month as single events", async () => {
  const occurrences = [createOccurrence("2027-01-29"), createOccurrence("2027-02-26")];

  await createEvent(
    calendar,
    createSeriesInput(occurrences, { frequency: "monthly", weekOrdinal: -1 }),
  );

  expect(listCreatedDetails()).toMatchObject([
    { startDate: getStart("2027-01-29"), recurrenceRule: undefined },
    { startDate: getStart("2027-02-26"), recurrenceRule: undefined },
  ]);
});

test("writes a private event with private visibility", async () => {
  await createEvent(calendar, createEventInput({ isPrivate: true }));

  expect(listCreatedDetails()).toMatchObject([{ accessLevel: "private" }]);
});
