import type { CaptureResponse, EventWritesResponse } from "~/api/generated";
import {
  CONFIRMED_WRITE,
  createAddedDraft,
  createCaptureResponse,
  createDraftResponse,
  createProposal,
  FAMILY_CALENDAR,
} from "~/testing/review-factories";
import { describeOutcome } from "./added-summary";

const GENERIC_BLOCK = { ...CONFIRMED_WRITE, title: "Busy", privacy: "generic" } as const;

function describeCapture(overrides: Partial<CaptureResponse>) {
  return describeOutcome(createCaptureResponse(overrides), {
    calendarNames: ["Family"],
    partnerName: "Sam",
  });
}

function createDraftWithWrites(writes: Partial<EventWritesResponse>) {
  return createAddedDraft({
    writes: { primary: CONFIRMED_WRITE, workBlock: null, partnerCopy: null, ...writes },
  });
}

test("names the calendar, the copies and the blocks", () => {
  const drafts = [
    createDraftWithWrites({ partnerCopy: CONFIRMED_WRITE, workBlock: GENERIC_BLOCK }),
    createDraftWithWrites({ partnerCopy: CONFIRMED_WRITE }),
  ];

  expect(describeCapture({ drafts })).toEqual({
    title: "2 events added",
    message: "They’re on Family, and Sam has a copy. 1 is blocked at work as “Busy”.",
  });
});

test("leaves out a copy that is still pending", () => {
  const draft = createDraftWithWrites({ partnerCopy: { status: "pending", errorMessage: null } });

  expect(describeCapture({ drafts: [draft] }).message).toBe("It’s on Family.");
});

test.each<[string, Partial<CaptureResponse>]>([
  [
    "Nothing new to add",
    {
      drafts: [
        createDraftResponse({ duplicate: { calendar: FAMILY_CALENDAR, partnerName: null } }),
      ],
    },
  ],
  ["Nothing added", { drafts: [createDraftResponse({ state: "skipped" })] }],
  ["1 event changed", { drafts: [], proposals: [createProposal({ state: "applied" })] }],
])("a capture without added events is titled %j", (expectedTitle, overrides) => {
  expect(describeCapture(overrides).title).toBe(expectedTitle);
});
