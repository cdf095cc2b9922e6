import type {
  CaptureResponse,
  ConflictCheckResponse,
  ConflictResponse,
  DraftResponse,
  ProposalResponse,
  RecurrenceRule,
  ScheduleCheckResponse,
} from "~/api/generated";
import type { EventTimes } from "~/utils/event-times";
import { createTimedSpan } from "~/utils/spans";
import { createCaptureSummary } from "./inbox-factories";

export const FAMILY_CALENDAR = {
  id: "calendar-family",
  name: "Family",
  color: "#B79CFF",
  provider: "google",
} as const;
export const WORK_CALENDAR = {
  id: "calendar-work",
  name: "Work",
  color: "#6CB2FF",
  provider: "microsoft",
} as const;
export const CONFIRMED_WRITE = { status: "confirmed", errorMessage: null } as const;

/** Takes `HH:mm` times in the device's time zone. The default `date` is a Friday. */
export function createSpan(
  startTime = "15:30",
  endTime = "16:30",
  date = "2027-01-15",
): EventTimes {
  return createTimedSpan(new Date(`${date}T${startTime}`), new Date(`${date}T${endTime}`));
}

export function createRule(overrides: Partial<RecurrenceRule> = {}): RecurrenceRule {
  return {
    frequency: "weekly",
    interval: 1,
    weekdays: ["FR"],
    weekOrdinal: null,
    until: null,
    count: null,
    ...overrides,
  };
}

export function createConflict(overrides: Partial<ConflictResponse> = {}): ConflictResponse {
  return {
    ...createSpan("15:00", "16:00"),
    id: "conflict-1",
    title: "Budget review",
    calendar: WORK_CALENDAR,
    ownSpan: createSpan(),
    overlapMinutes: 30,
    ...overrides,
  };
}

export function createCheck(overrides: Partial<ConflictCheckResponse> = {}): ConflictCheckResponse {
  return {
    conflicts: [],
    calendars: [FAMILY_CALENDAR, WORK_CALENDAR].map((calendar) => ({
      calendar,
      status: "no_conflict",
    })),
    freeTimes: [],
    ...overrides,
  };
}

export function createScheduleCheck(
  overrides: Partial<ScheduleCheckResponse> = {},
): ScheduleCheckResponse {
  return {
    ...createSpan(),
    rrule: null,
    recurrence: null,
    excludedDates: [],
    occurrences: [createSpan()],
    occurrenceCount: 1,
    check: createCheck(),
    ...overrides,
  };
}

export function createDraftResponse(overrides: Partial<DraftResponse> = {}): DraftResponse {
  return {
    ...createSpan(),
    rrule: null,
    recurrence: null,
    excludedDates: [],
    id: "draft-1",
    captureId: "capture-1",
    title: "Dentist",
    location: null,
    notes: null,
    reminderMinutes: [],
    targetCalendarId: FAMILY_CALENDAR.id,
    confidence: 1,
    isUncertain: false,
    selected: true,
    state: "draft",
    sourceQuote: null,
    question: null,
    blockAtWork: null,
    shareWithPartner: null,
    needsReconnect: false,
    conflictIds: overrides.check?.conflicts.map(({ id }) => id) ?? [],
    acceptedConflictIds: [],
    check: createCheck(),
    duplicate: null,
    errorMessage: null,
    managedEventId: null,
    writes: null,
    ...overrides,
  };
}

export function createAddedDraft(overrides: Partial<DraftResponse> = {}): DraftResponse {
  return createDraftResponse({
    state: "added",
    check: null,
    managedEventId: "event-1",
    writes: { primary: CONFIRMED_WRITE, workBlock: null, partnerCopy: null },
    ...overrides,
  });
}

export function createProposal(overrides: Partial<ProposalResponse> = {}): ProposalResponse {
  return {
    id: "proposal-1",
    kind: "move",
    state: "pending",
    title: "Swim practice",
    isSeries: false,
    previousSpan: createSpan(),
    newSpan: createSpan("18:00", "19:00"),
    newLocation: null,
    sourceQuote: null,
    check: null,
    writes: null,
    ...overrides,
  };
}

export function createCaptureResponse({
  drafts = [createDraftResponse()],
  ...overrides
}: Partial<CaptureResponse> = {}): CaptureResponse {
  const addedCount = drafts.filter(({ state }) => state === "added").length;
  return {
    ...createCaptureSummary({ draftCount: drafts.length, addedCount }),
    text: "Dentist Friday 3:30pm",
    dateRanges: [],
    fileMediaTypes: [],
    drafts,
    proposals: [],
    undoBatchId: addedCount > 0 ? "batch-1" : null,
    ...overrides,
  };
}
