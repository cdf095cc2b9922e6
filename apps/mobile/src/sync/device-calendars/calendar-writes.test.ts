import type { DeviceCalendarService } from "~/device/calendar-types";
import { createFakeCalendarService, HOME_CALENDAR } from "~/device/testing/fake-calendar-service";
import { createContent, createWrite, listHomeEvents } from "../testing/sync-factories";
import { buildEventInput } from "./api-conversions";
import { executeWrite } from "./calendar-writes";

const MOVED_SPAN = { start: "2027-01-16T15:00:00.000Z", end: "2027-01-16T16:00:00.000Z" };
const MOVE_WRITE = createWrite({ version: 2, content: createContent(MOVED_SPAN) });
const DELETE_WRITE = createWrite({ version: 2, content: null });

let calendars: DeviceCalendarService;

beforeEach(() => {
  calendars = createFakeCalendarService();
});

/** Runs `write` until the calendar has done `operation`. The app never learns the result. */
function crashAfter(operation: "createEvent" | "deleteEvent", write = createWrite()) {
  return new Promise<void>((resolve) => {
    const runOperation = async (calendarId: string, argument: never) => {
      await calendars[operation](calendarId, argument);
      resolve();
      return new Promise(() => undefined);
    };
    void executeWrite({ ...calendars, [operation]: runOperation }, write);
  });
}

async function addIdenticalUserEvent() {
  const [id] = await calendars.createEvent(HOME_CALENDAR.id, buildEventInput(createContent(), ""));
  return id;
}

test("creates the event and reports its id", async () => {
  const result = await executeWrite(calendars, createWrite());

  const [event] = await listHomeEvents(calendars);
  expect(result).toEqual({ version: 1, outcome: "applied", eventIds: [event?.id] });
});

test("writes nothing again when the acknowledgement was lost", async () => {
  const { eventIds } = await executeWrite(calendars, createWrite());

  await executeWrite(calendars, createWrite());

  expect(await listHomeEvents(calendars)).toMatchObject([{ id: eventIds[0] }]);
});

test("leaves one event when the app died right after creating it", async () => {
  await crashAfter("createEvent");

  const { eventIds } = await executeWrite(calendars, createWrite());

  expect(await listHomeEvents(calendars)).toMatchObject([{ id: eventIds[0] }]);
});

test("an undo after a crash removes the event and keeps the user's identical one", async () => {
  const userEventId = await addIdenticalUserEvent();
  await crashAfter("createEvent");

  await executeWrite(calendars, DELETE_WRITE);

  expect(await listHomeEvents(calendars)).toMatchObject([{ id: userEventId }]);
});

test("an update leaves only the new time", async () => {
  await executeWrite(calendars, createWrite());

  await executeWrite(calendars, MOVE_WRITE);

  expect(await listHomeEvents(calendars)).toMatchObject([MOVED_SPAN]);
});

test.each(["createEvent", "deleteEvent"] as const)(
  "an update that died after %s leaves one event",
  async (operation) => {
    await executeWrite(calendars, createWrite());
    await crashAfter(operation, MOVE_WRITE);

    const { eventIds } = await executeWrite(calendars, MOVE_WRITE);

    expect(await listHomeEvents(calendars)).toMatchObject([{ id: eventIds[0], ...MOVED_SPAN }]);
  },
);

test("an update does not recreate an event that the user deleted", async () => {
  await executeWrite(calendars, createWrite());
  const emptyCalendars = createFakeCalendarService();

  const { outcome } = await executeWrite(emptyCalendars, MOVE_WRITE);

  expect(outcome).toBe("deleted_by_user");
  expect(await listHomeEvents(emptyCalendars)).toEqual([]);
});

test("an update that fails part-way keeps only the old event", async () => {
  const { eventIds } = await executeWrite(calendars, createWrite());
  const createEvent: DeviceCalendarService["createEvent"] = async (...args) => {
    await calendars.createEvent(...args);
    throw new Error("the second weekday could not be saved");
  };

  const { outcome } = await executeWrite({ ...calendars, createEvent }, MOVE_WRITE);

  expect(outcome).toBe("failed");
  expect(await listHomeEvents(calendars)).toMatchObject([{ id: eventIds[0] }]);
});

test("deletes an event that is many years ahead", async () => {
  const content = createContent({ start: "2060-06-01", end: "2060-06-02", allDay: true });
  await executeWrite(calendars, createWrite({ content }));

  await executeWrite(calendars, DELETE_WRITE);

  expect(await listHomeEvents(calendars)).toEqual([]);
});

test("writes no partner copy to a calendar that already holds the original", async () => {
  const originalId = await addIdenticalUserEvent();

  await executeWrite(calendars, createWrite({ isPartnerCopy: true }));

  expect(await listHomeEvents(calendars)).toMatchObject([{ id: originalId }]);
});
