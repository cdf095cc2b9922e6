import type { EventDetails } from "../expo/calendar-platform";

/** The fields that the native modules return for an event. */
export function createNativeEvent(overrides: object = {}) {
  const deleteSeries = jest.fn();
  return {
    id: "event-1",
    title: "Swim practice",
    location: null,
    startDate: "2027-01-11T22:00:00.000Z",
    endDate: "2027-01-11T23:00:00.000Z",
    allDay: false,
    availability: "busy",
    status: "confirmed",
    delete: jest.fn(),
    deleteSeries,
    getOccurrenceSync: jest.fn(() => ({ delete: deleteSeries })),
    getAttendees: () => Promise.resolve([]),
    ...overrides,
  };
}

export const nativeCalendar = {
  id: "calendar-1",
  title: "Home",
  source: { name: "iCloud", type: "caldav" },
  allowsModifications: true,
  ownerAccount: "dana@example.com",
  listEvents: jest.fn<Promise<object[]>, []>(),
  createEvent: jest.fn<Promise<{ id: string }>, [EventDetails]>(),
};

beforeEach(() => {
  let eventCount = 0;
  nativeCalendar.listEvents.mockResolvedValue([]);
  nativeCalendar.createEvent.mockImplementation(() =>
    Promise.resolve({ id: `event-${++eventCount}` }),
  );
});

export function listCreatedDetails(): EventDetails[] {
  return nativeCalendar.createEvent.mock.calls.map(([details]) => details);
}

/** The package root needs its native classes to load, so the enums come from the legacy entry. */
export const expoCalendarModule = {
  ...jest.requireActual<object>("expo-calendar/legacy"),
  ExpoCalendar: { get: () => Promise.resolve(nativeCalendar) },
  ExpoCalendarEvent: { get: jest.fn() },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: () => nativeCalendar,
};
