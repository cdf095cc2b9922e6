import { TIME_ZONE } from "./dates";
import type {
  FakeAccount,
  FakeEvent,
  FakeEventChange,
  FakeOccurrence,
  FakePush,
  Fault,
  NewFakeAccount,
  NewFakeEvent,
} from "./fake-types";
import { getStackUrl } from "./stack";

const WALL_TIME_LENGTH = "YYYY-MM-DDTHH:MM".length;

async function sendRequest<Result = void>(
  method: string,
  path: string,
  body?: unknown,
): Promise<Result> {
  const response = await fetch(getStackUrl("FAKES") + path, {
    method,
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Result;
}

function buildCalendarPath(calendarId: string, ...segments: string[]): string {
  return `/control/calendars/${[calendarId, ...segments].map(encodeURIComponent).join("/")}`;
}

function convertToWallTimes<Event extends FakeOccurrence>(event: Event): Event {
  const { start, end } = event;
  return { ...event, start: start.slice(0, WALL_TIME_LENGTH), end: end.slice(0, WALL_TIME_LENGTH) };
}

/** The stand-ins for Google, Microsoft, push and mail. `calendarId` is the provider's id. */
export const fakes = {
  createAccount: (account: NewFakeAccount) =>
    sendRequest<FakeAccount>("POST", "/control/accounts", { ...account, timeZone: TIME_ZONE }),

  completeConsent: (authorizationUrl: string, accountId: string) =>
    sendRequest<{ redirectUrl: string }>("POST", "/control/consent", {
      authorizationUrl,
      accountId,
    }),

  revokeGrant: (accountId: string) =>
    sendRequest("POST", `/control/accounts/${accountId}/revoke`, {}),

  addEvents: (calendarId: string, events: NewFakeEvent[]) =>
    sendRequest<string[]>("POST", buildCalendarPath(calendarId, "events"), events),

  /** Lists single events and whole series, by start. */
  listEvents: async (calendarId: string) => {
    const events = await sendRequest<FakeEvent[]>("GET", buildCalendarPath(calendarId, "events"));
    return events.map(convertToWallTimes);
  },

  /** Expands series between two dates, of which `end` is exclusive. */
  listOccurrences: async (calendarId: string, start: string, end: string) => {
    const path = `${buildCalendarPath(calendarId, "occurrences")}?start=${start}&end=${end}`;
    return (await sendRequest<FakeOccurrence[]>("GET", path)).map(convertToWallTimes);
  },

  changeEvent: (calendarId: string, eventId: string, change: FakeEventChange) =>
    sendRequest("PATCH", buildCalendarPath(calendarId, "events", eventId), change),

  deleteEvent: (calendarId: string, eventId: string, occurrenceDate?: string) => {
    const query = occurrenceDate ? `?occurrenceDate=${occurrenceDate}` : "";
    return sendRequest("DELETE", buildCalendarPath(calendarId, "events", eventId) + query);
  },

  /** By default, every calendar request of the account answers 503. */
  addFault: (accountId: string, fault: Fault = {}) =>
    sendRequest("POST", "/control/faults", { ...fault, accountId }),

  clearFaults: (accountId: string) =>
    sendRequest("DELETE", `/control/faults?accountId=${accountId}`),

  /** Lists the pushes for a device token, oldest first. */
  listPushes: (token: string) => sendRequest<FakePush[]>("GET", `/push/messages?token=${token}`),

  /** Makes a partner invite eight days old. */
  expireInvite: (inviteCode: string) => sendRequest("POST", `/invites/${inviteCode}/expire`),

  getMailCode: async (email: string) => {
    const path = `/mail/messages?to=${encodeURIComponent(email)}`;
    const code = (await sendRequest<{ code: string | null }[]>("GET", path)).at(-1)?.code;
    if (!code) throw new Error(`No code was mailed to email=${email}`);
    return code;
  },
};
