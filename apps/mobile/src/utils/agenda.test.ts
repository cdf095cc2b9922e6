import type { EventResponse } from "~/api/generated";
import { createSpan } from "~/testing/review-factories";
import { createEvent } from "~/testing/upcoming-factories";
import { buildAgendaGroups, groupEventsByDate, listConflictingEvents } from "./agenda";
import { createDateRange } from "./date-ranges";

const WEEK = createDateRange("2027-01-11", 7);

function listEventDates(event: EventResponse): string[] {
  return [...groupEventsByDate([event], WEEK)]
    .filter(([, events]) => events.length > 0)
    .map(([date]) => date);
}

test.each([
  ["an all-day event", { start: "2027-01-15", end: "2027-01-16", allDay: true }, ["2027-01-15"]],
  [
    "an all-day event that began earlier",
    { start: "2027-01-08", end: "2027-01-13", allDay: true },
    ["2027-01-11", "2027-01-12"],
  ],
  [
    "an event that ends at midnight",
    { start: "2027-01-16T03:00:00Z", end: "2027-01-16T05:00:00Z" },
    ["2027-01-15"],
  ],
  [
    "an overnight event",
    { start: "2027-01-16T03:00:00Z", end: "2027-01-16T14:00:00Z" },
    ["2027-01-15", "2027-01-16"],
  ],
])("lists %s on the local dates that it covers", (_name, times, expectedDates) => {
  expect(listEventDates(createEvent(times))).toEqual(expectedDates);
});

test("lists each date once across a daylight saving change", () => {
  const eventsByDate = groupEventsByDate([], createDateRange("2027-11-06", 3));

  expect([...eventsByDate.keys()]).toEqual(["2027-11-06", "2027-11-07", "2027-11-08"]);
});

test("puts all-day events before timed ones", () => {
  const allDayEvent = createEvent({ start: "2027-01-15", end: "2027-01-16", allDay: true });

  const eventsByDate = groupEventsByDate([createEvent(), allDayEvent], WEEK);

  expect(eventsByDate.get("2027-01-15")?.[0]).toBe(allDayEvent);
});

test("merges consecutive empty days, except the first day", () => {
  const groups = buildAgendaGroups(groupEventsByDate([createEvent()], WEEK));

  expect(groups.map(({ start, end }) => [start, end])).toEqual([
    ["2027-01-11", "2027-01-12"],
    ["2027-01-12", "2027-01-15"],
    ["2027-01-15", "2027-01-16"],
    ["2027-01-16", "2027-01-18"],
  ]);
});

test("pairs a flagged event only with the flagged events that overlap it", () => {
  const event = createEvent({ hasConflict: true });
  const overlapping = createEvent({
    title: "Call",
    hasConflict: true,
    ...createSpan("16:00", "17:00"),
  });
  const adjacent = createEvent({
    title: "Review",
    hasConflict: true,
    ...createSpan("16:30", "17:30"),
  });
  const unflagged = createEvent({ title: "Focus time" });

  expect(listConflictingEvents(event, [event, overlapping, adjacent, unflagged])).toEqual([
    overlapping,
  ]);
});
