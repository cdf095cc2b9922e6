import type { DeviceEventInput, DeviceRecurrence, Occurrence } from "../calendar-types";

/** 17:00 to 18:00 in New York, in winter. */
export function createOccurrence(date: string, isExcluded = false): Occurrence {
  return { start: `${date}T22:00:00.000Z`, end: `${date}T23:00:00.000Z`, date, isExcluded };
}

export function createEventInput(overrides: Partial<DeviceEventInput> = {}): DeviceEventInput {
  const { start, end } = createOccurrence("2027-01-11");
  return {
    idempotencyKey: "abc123",
    title: "Swim practice",
    location: null,
    notes: null,
    start,
    end,
    allDay: false,
    timeZone: "America/New_York",
    reminderMinutes: [],
    isBusy: true,
    isPrivate: false,
    recurrence: null,
    ...overrides,
  };
}

/** An endless weekly series unless `overrides` says otherwise. */
export function createSeriesInput(
  occurrences: Occurrence[],
  overrides: Partial<DeviceRecurrence> = {},
): DeviceEventInput {
  const rule = { frequency: "weekly", interval: 1, weekOrdinal: null, lastStart: null } as const;
  return createEventInput({
    ...occurrences[0],
    recurrence: { ...rule, occurrences, ...overrides },
  });
}

export const ALL_DAY_INPUT = createEventInput({
  allDay: true,
  start: "2027-06-01T00:00:00.000Z",
  end: "2027-06-02T00:00:00.000Z",
});

export const MONDAY_TO_FRIDAY = [11, 12, 13, 14, 15, 18, 19].map((day) =>
  createOccurrence(`2027-01-${day}`),
);
