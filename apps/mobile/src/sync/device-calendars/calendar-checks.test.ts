import { createStore } from "zustand";

import type { DeviceCheckResponse } from "~/api/generated";
import {
  createFakeCalendarService,
  HOME_CALENDAR,
  type StoredEvent,
} from "~/device/testing/fake-calendar-service";
import { createContent } from "../testing/sync-factories";
import { executeCheck } from "./calendar-checks";

const CHECK: DeviceCheckResponse = {
  id: "write-1",
  version: 1,
  idempotencyKey: "key-1",
  providerCalendarId: HOME_CALENDAR.id,
  eventIds: ["event-1"],
  windowStart: "2027-01-09T00:00:00Z",
  windowEnd: "2028-01-09T00:00:00Z",
};

function checkEvents(...eventFields: Partial<StoredEvent>[]) {
  jest.useFakeTimers({ now: new Date("2027-01-11T14:00:00Z") });
  const defaults = {
    id: "event-1",
    calendarId: HOME_CALENDAR.id,
    idempotencyKey: null,
    originalStart: null,
  };
  const events = eventFields.map((fields) => ({ ...createContent(), ...defaults, ...fields }));
  const store = createStore(() => ({ events, nextId: 1 }));
  return executeCheck(createFakeCalendarService([HOME_CALENDAR], store), CHECK);
}

test.each([
  { start: "2027-02-01T15:00:00.000Z", end: "2027-02-01T16:00:00.000Z" },
  { start: "2028-09-01T15:00:00.000Z", end: "2028-09-01T16:00:00.000Z" },
])("reports an event that was moved to $start", async (span) => {
  expect(await checkEvents(span)).toMatchObject({ exists: true, occurrences: [span] });
});

test("reports a deletion although another event has the same title and time", async () => {
  expect(await checkEvents({ id: "other-event" })).toMatchObject({ exists: false });
});

test("finds an event by its key after a full sync replaced its id", async () => {
  expect(await checkEvents({ id: "new-id", idempotencyKey: "key-1" })).toMatchObject({
    exists: true,
  });
});

test("ignores a duplicate that the user made, which has the same key", async () => {
  const { occurrences } = await checkEvents({}, { id: "duplicate", idempotencyKey: "key-1" });

  expect(occurrences).toHaveLength(1);
});

test("reports the original start of an edited occurrence", async () => {
  const originalStart = "2027-01-22T20:00:00.000Z";

  const { occurrences } = await checkEvents(
    {},
    { id: "detached", idempotencyKey: "key-1", originalStart },
  );

  expect(occurrences).toMatchObject([{ originalStart: null }, { originalStart }]);
});

test("rejects instead of reporting a deletion when the calendar cannot be read", async () => {
  const listEvents = () => Promise.reject(new Error("no access"));

  await expect(executeCheck({ ...createFakeCalendarService(), listEvents }, CHECK)).rejects.toThrow(
    "no access",
  );
});
