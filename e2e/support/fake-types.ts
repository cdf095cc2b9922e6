// The JSON of the fakes' control routes. dev/provider-fake/provider_fake/schemas.py documents it.

type AccessRole = "owner" | "writer" | "reader" | "freeBusyReader";

interface EventDetails {
  title: string | null;
  location: string | null;
  notes: string | null;
  availability: "busy" | "free" | "tentative";
  isPrivate: boolean;
  isDeclined: boolean;
  /** Null stands for the calendar's default reminders. */
  reminderMinutes: number[] | null;
}

/** `2027-01-15T15:00` is wall time in the account's time zone; `2027-01-15` is all-day. */
export interface NewFakeEvent extends Partial<EventDetails> {
  start: string;
  /** Exclusive. Defaults to one hour or one day after `start`. */
  end?: string;
  rrule?: string;
}

/** `start` and `end` have the form that `NewFakeEvent` takes. */
export interface FakeOccurrence extends EventDetails {
  start: string;
  end: string;
  allDay: boolean;
}

export interface FakeEvent extends FakeOccurrence {
  id: string;
  rrule: string | null;
}

export interface FakeEventChange {
  start?: string;
  end?: string;
  /** The original date of the one occurrence to move. */
  occurrenceDate?: string;
  title?: string;
}

export interface NewFakeCalendar {
  name: string;
  color?: string;
  accessRole?: AccessRole;
  events?: NewFakeEvent[];
}

export interface NewFakeAccount {
  provider: "google" | "microsoft";
  /** The first calendar is the primary one. */
  calendars: NewFakeCalendar[];
  kind?: "personal" | "work";
  name?: string;
  /** Defaults to a unique address. */
  email?: string;
  requiresAdminConsent?: boolean;
  hasMailbox?: boolean;
}

export interface FakeAccount {
  id: string;
  provider: NewFakeAccount["provider"];
  name: string;
  email: string;
  primaryCalendarId: string;
  calendars: { id: string; name: string }[];
}

export interface Fault {
  kind?: "error" | "non_json" | "lost_response" | "delay";
  status?: number;
  code?: string;
  retryAfterSeconds?: number;
  delaySeconds?: number;
  /** The number of requests that fail. Unlimited by default. */
  count?: number;
  method?: "GET" | "POST" | "PATCH" | "DELETE";
}

export interface FakePush {
  title: string;
  body: string;
  data: Record<string, string>;
}
