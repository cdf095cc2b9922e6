export interface DeviceCalendar {
  id: string;
  name: string;
  /** `#rrggbb` */
  color: string | null;
  writable: boolean;
  isPrimary: boolean;
  /** The account that holds the calendar, such as `iCloud` or an email address. */
  sourceName: string;
  supportsPrivateEvents: boolean;
}

/** ISO 8601 instants. An all-day span holds its dates as UTC midnights, with an exclusive end. */
export interface Span {
  start: string;
  end: string;
}

/** One occurrence. The occurrences of a series share an `id`. */
export interface DeviceEvent extends Span {
  id: string;
  title: string | null;
  location: string | null;
  allDay: boolean;
  isBusy: boolean;
  isPrivate: boolean;
  /** Set on events that Daycatch wrote. Always null on Android, which has no field for it. */
  idempotencyKey: string | null;
  /** The series' own start for an occurrence that the user edited. Only iOS reports it. */
  originalStart: string | null;
}

export interface Occurrence extends Span {
  /** `YYYY-MM-DD` in the time zone of the series. */
  date: string;
  isExcluded: boolean;
}

/** The server expands the series, because Hermes cannot compute in a named time zone. */
export interface DeviceRecurrence {
  frequency: "daily" | "weekly" | "monthly" | "yearly";
  interval: number;
  /** Repeats on the nth weekday of the month; -1 is the last one. */
  weekOrdinal: number | null;
  /** Null if the series is endless. */
  lastStart: string | null;
  /** The leading occurrences, which reach past the last excluded one. */
  occurrences: Occurrence[];
}

export interface DeviceEventInput extends Span {
  idempotencyKey: string;
  title: string;
  location: string | null;
  notes: string | null;
  allDay: boolean;
  timeZone: string;
  reminderMinutes: number[];
  isBusy: boolean;
  isPrivate: boolean;
  recurrence: DeviceRecurrence | null;
}

/** Every method requires the calendar permission. */
export interface DeviceCalendarService {
  listCalendars: () => Promise<DeviceCalendar[]>;
  /** Sorted by start, without cancelled events. Rejects if the calendar does not exist. */
  listEvents: (calendarId: string, window: Span) => Promise<DeviceEvent[]>;
  /** Resolves to the new event ids. Android needs several events for some series. */
  createEvent: (calendarId: string, input: DeviceEventInput) => Promise<string[]>;
  /** Deletes an event, or a whole series given its first occurrence from `listEvents`. */
  deleteEvent: (calendarId: string, firstOccurrence: DeviceEvent) => Promise<void>;
}
