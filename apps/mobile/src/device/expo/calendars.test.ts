import { Platform } from "react-native";

import {
  ALL_DAY_INPUT,
  createEventInput,
  createSeriesInput,
  MONDAY_TO_FRIDAY,
} from "../testing/calendar-factories";
import {
  createNativeEvent,
  expoCalendarModule,
  listCreatedDetails,
  nativeCalendar,
} from "../testing/expo-calendar-mock";
import { calendars } from "./calendars";

jest.mock(
  "expo-calendar",
  () =>
    jest.requireActual<{ expoCalendarModule: object }>("../testing/expo-calendar-mock")
      .expoCalendarModule,
);

function listEventsFrom(nativeFields: object) {
  nativeCalendar.listEvents.mockResolvedValue([createNativeEvent(nativeFields)]);
  return calendars.listEvents(nativeCalendar.id, { start: "2027-01-01", end: "2028-01-01" });
}

test("writes a series in the form of the running platform", async () => {
  const eventIds = await calendars.createEvent(
    nativeCalendar.id,
    createSeriesInput(MONDAY_TO_FRIDAY),
  );

  expect(eventIds).toHaveLength(Platform.OS === "android" ? 5 : 1);
});

test("reads an all-day event back on the date that it was written", async () => {
  await calendars.createEvent(nativeCalendar.id, ALL_DAY_INPUT);

  const events = await listEventsFrom({ ...listCreatedDetails()[0] });

  expect(events).toMatchObject([{ start: ALL_DAY_INPUT.start, end: ALL_DAY_INPUT.end }]);
});

test("writes reminders as negative offsets", async () => {
  await calendars.createEvent(nativeCalendar.id, createEventInput({ reminderMinutes: [30, 1440] }));

  expect(listCreatedDetails()[0]?.alarms).toMatchObject([
    { relativeOffset: -30 },
    { relativeOffset: -1440 },
  ]);
});

test.each(["canceled", "cancelled"])("omits an event with the status %s", async (status) => {
  expect(await listEventsFrom({ status })).toEqual([]);
});

test.each([
  ["busy", true],
  ["notSupported", true],
  ["free", false],
])("reads the availability %s as isBusy=%s", async (availability, isBusy) => {
  expect(await listEventsFrom({ availability })).toMatchObject([{ isBusy }]);
});

test("reads a declined invitation as free", async () => {
  const user = { email: nativeCalendar.ownerAccount, isCurrentUser: true, status: "declined" };

  const events = await listEventsFrom({
    organizer: { name: "Coach" },
    organizerEmail: "coach@example.com",
    getAttendees: () => Promise.resolve([user]),
  });

  expect(events).toMatchObject([{ isBusy: false }]);
});

test("omits a hidden calendar", async () => {
  const hiddenCalendar = { ...nativeCalendar, id: "calendar-2", isVisible: false };
  expoCalendarModule.getCalendars.mockResolvedValue([nativeCalendar, hiddenCalendar]);

  expect(await calendars.listCalendars()).toMatchObject([{ id: nativeCalendar.id }]);
});

test("lists event calendars only, which needs no Reminders permission", async () => {
  expoCalendarModule.getCalendars.mockResolvedValue([]);

  await calendars.listCalendars();

  expect(expoCalendarModule.getCalendars).toHaveBeenCalledWith("event");
});
