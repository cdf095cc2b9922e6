import type { AccountResponse, CalendarResponse, UserResponse } from "~/api/generated";

export function createUser(overrides: Partial<UserResponse> = {}): UserResponse {
  return {
    id: "user-1",
    displayName: "Dana Whitlock",
    email: "dana@example.com",
    timeZone: "America/New_York",
    defaultCalendarId: "calendar-family",
    workCalendarId: null,
    workPrivacy: "generic",
    genericTitle: "Busy",
    workHoursOnly: false,
    workDays: ["MO", "TU", "WE", "TH", "FR"],
    workStartTime: "09:00",
    workEndTime: "17:00",
    autoAddShared: true,
    notificationsEnabled: true,
    partnerLinkId: null,
    partnerFirstName: null,
    onboardingDone: true,
    createdAt: "2027-01-03T15:00:00Z",
    ...overrides,
  };
}

export function createCalendar(overrides: Partial<CalendarResponse> = {}): CalendarResponse {
  return {
    id: "calendar-family",
    accountId: "account-google",
    providerCalendarId: "provider-calendar-1",
    name: "Family",
    color: "#B79CFF",
    includeInConflicts: true,
    writable: true,
    supportsPrivateEvents: true,
    isMirror: false,
    ...overrides,
  };
}

/** A Google account with the calendar `calendar-family`. */
export function createAccount(overrides: Partial<AccountResponse> = {}): AccountResponse {
  return {
    id: "account-google",
    provider: "google",
    kind: "personal",
    accountLabel: "dana@example.com",
    status: "active",
    installationId: null,
    calendars: [createCalendar()],
    ...overrides,
  };
}

/** A Microsoft work account with the calendar `calendar-work`. */
export function createWorkAccount(overrides: Partial<AccountResponse> = {}): AccountResponse {
  return createAccount({
    id: "account-work",
    provider: "microsoft",
    kind: "work",
    accountLabel: "dana@harbor.example",
    calendars: [createCalendar({ id: "calendar-work", accountId: "account-work", name: "Work" })],
    ...overrides,
  });
}
