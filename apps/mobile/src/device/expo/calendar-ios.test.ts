import type { ExpoCalendar, ExpoCalendarEvent } from "expo-calendar";

import {
  ALL_DAY_INPUT,
  createEventInput,
  createOccurrence,
  createSeriesInput,
  MONDAY_TO_FRIDAY,
} from "../testing/calendar-factories";
import {
  createNativeEvent,
  listCreatedDetails,
  nativeCalendar,
} from "../testing/expo-calendar-mock";
import { iosCalendarPlatform } from "./calendar-ios";

jest.mock(
  "expo-calendar",
  () =>
    jest.requireActual<{ expoCalendarModule: object }>("../testing/expo-calendar-mock")
      .expoCalendarModule,
);

const { createEvent, deleteEvent, readAllDaySpan, readIdempotencyKey } = iosCalendarPlatform;
const calendar = nativeCalendar as unknown as ExpoCalendar;

test("writes an all-day event from local midnight to the last second of its day", async () => {
  await createEvent(calendar, ALL_DAY_INPUT);

  expect(listCreatedDetails()).toMatchObject([
    {
      allDay: true,
      startDate: new Date(2027, 5, 1),
      endDate: new Date(2027, 5, 1, 23, 59, 59),
      timeZone: undefined,
    },
  ]);
});

test.each([
  ["the last second of its day", new Date(2027, 5, 1, 23, 59, 59)],
  ["the next midnight", new Date(2027, 5, 2)],
  ["its start", new Date(2027, 5, 1)],
])("reads an all-day event that ends at %s as one day", (_description, endDate) => {
  const event = { startDate: new Date(2027, 5, 1), endDate } as ExpoCalendarEvent;

  expect(readAllDaySpan(event)).toEqual({ start: ALL_DAY_INPUT.start, end: ALL_DAY_INPUT.end });
});

test("writes Monday to Friday as one series, in the native module's weekday numbers", async () => {
  const lastStart = "2027-01-19T22:00:00.000Z";

  await createEvent(calendar, createSeriesInput(MONDAY_TO_FRIDAY, { lastStart }));

  expect(listCreatedDetails()).toMatchObject([
    {
      timeZone: "America/New_York",
      recurrenceRule: {
        frequency: "weekly",
        daysOfTheWeek: [1, 2, 3, 4, 5].map((dayOfTheWeek) => ({ dayOfTheWeek, weekNumber: 0 })),
        endDate: new Date(lastStart),
      },
    },
  ]);
});

test("writes the last Friday of the month as an ordinal weekday", async () => {
  const occurrences = [createOccurrence("2027-01-29"), createOccurrence("2027-02-26")];

  await createEvent(
    calendar,
    createSeriesInput(occurrences, { frequency: "monthly", weekOrdinal: -1 }),
  );

  expect(listCreatedDetails()[0]?.recurrenceRule).toEqual({
    frequency: "monthly",
    interval: 1,
    daysOfTheWeek: [{ dayOfTheWeek: 5, weekNumber: -1 }],
  });
});

test("includes the last day of an all-day series", async () => {
  const { recurrence } = createSeriesInput([], {
    frequency: "daily",
    lastStart: "2027-06-04T00:00:00.000Z",
  });

  await createEvent(calendar, { ...ALL_DAY_INPUT, recurrence });

  expect(listCreatedDetails()[0]?.recurrenceRule?.endDate).toEqual(
    new Date(2027, 5, 4, 23, 59, 59),
  );
});

test("deletes an excluded occurrence, and not another event at the same time", async () => {
  const excluded = createOccurrence("2027-01-18", true);
  const otherEvent = createNativeEvent({ id: "other-event", startDate: excluded.start });
  const occurrence = createNativeEvent({ startDate: excluded.start });
  nativeCalendar.listEvents.mockResolvedValue([otherEvent, occurrence]);

  await createEvent(calendar, createSeriesInput([createOccurrence("2027-01-11"), excluded]));

  expect(occurrence.delete).toHaveBeenCalled();
  expect(otherEvent.delete).not.toHaveBeenCalled();
});

test("reads back the idempotency key that it wrote", async () => {
  await createEvent(calendar, createEventInput({ idempotencyKey: "f00d" }));

  expect(readIdempotencyKey(listCreatedDetails()[0] as ExpoCalendarEvent)).toBe("f00d");
});

test("deletes a series from its first occurrence onward", async () => {
  const firstOccurrence = createNativeEvent();
  nativeCalendar.listEvents.mockResolvedValue([firstOccurrence]);

  await deleteEvent(calendar, {
    ...createEventInput(),
    id: firstOccurrence.id,
    originalStart: null,
  });

  expect(firstOccurrence.getOccurrenceSync).toHaveBeenCalledWith({ futureEvents: true });
  expect(firstOccurrence.deleteSeries).toHaveBeenCalled();
});
