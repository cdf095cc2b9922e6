import { screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  updateDraft,
  type ConflictResponse,
  type DraftChanges,
  type DraftResponse,
} from "~/api/generated";
import { DENIED_PERMISSIONS } from "~/device/testing/fake-device-services";
import { createAccount } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { pressButton } from "~/testing/press-button";
import {
  createCheck,
  createConflict,
  createDraftResponse,
  createRule,
  createSpan,
  FAMILY_CALENDAR,
  WORK_CALENDAR,
} from "~/testing/review-factories";
import { renderReview } from "~/testing/review-screen";

const FREE_TIME = createSpan("16:00", "17:00");

function renderDraft(overrides: Partial<DraftResponse>) {
  fakeApi.setPending(updateDraft);
  renderReview({ drafts: [createDraftResponse(overrides)] });
}

function renderConflicts(conflicts: ConflictResponse[], overrides: Partial<DraftResponse> = {}) {
  renderDraft({ check: createCheck({ conflicts, freeTimes: [FREE_TIME] }), ...overrides });
}

async function expectSavedChanges(body: DraftChanges) {
  await waitFor(() => expect(fakeApi.getRequests(updateDraft)).toMatchObject([{ body }]));
}

test("names the calendar, title and overlap of a conflict", async () => {
  renderConflicts([createConflict()]);

  expect(await screen.findByText("Overlaps 30 min")).toBeVisible();
  expect(screen.getByText("with Budget review · Work (Outlook)")).toBeVisible();
});

test("gives each of several conflicts its own overlap", async () => {
  renderConflicts([
    createConflict(),
    createConflict({ id: "conflict-2", title: "Piano", calendar: null, overlapMinutes: 15 }),
  ]);

  expect(await screen.findByText("Budget review · Work (Outlook) · 30 min")).toBeVisible();
  expect(screen.getByText("Piano · also in this list · 15 min")).toBeVisible();
});

test("lists the dates on which a series overlaps one event", async () => {
  const secondWeek = createConflict({
    id: "conflict-2",
    ownSpan: createSpan("15:30", "16:30", "2027-01-22"),
  });
  renderConflicts([createConflict(), secondWeek], { recurrence: createRule() });

  expect(await screen.findByText(/^On Jan 15.* and Jan 22/)).toBeVisible();
});

test.each([
  ["Add anyway", { acceptedConflictIds: ["conflict-1"] }],
  ["Skip", { selected: false }],
  ["Move to 4:00 PM", { span: FREE_TIME }],
])("%s resolves a conflict", async (buttonName, expectedChanges) => {
  renderConflicts([createConflict()]);

  await pressButton(buttonName);

  await expectSavedChanges(expectedChanges);
  expect(screen.queryByText("Overlaps 30 min")).toBeNull();
});

test("answers a question with one tap", async () => {
  renderDraft({
    ...createSpan("07:00", "08:00"),
    question: { kind: "meridiem", alternative: createSpan("19:00", "20:00") },
  });

  await pressButton("7:00 PM");

  await expectSavedChanges({ answer: "alternative" });
  expect(screen.getByRole("button", { name: /^Time: .* 7 – 8 PM$/ })).toBeVisible();
});

test("asks to confirm an uncertain draft that has no question", async () => {
  renderDraft({ isUncertain: true });

  await pressButton("Looks right");

  await expectSavedChanges({ answer: "current" });
});

test.each([
  ["Block at work", { blockAtWork: false }],
  ["Send to Sam", { shareWithPartner: false }],
])("turns off %s for one draft", async (name, expectedChanges) => {
  renderDraft({ blockAtWork: true, shareWithPartner: true });

  await userEvent.press(screen.getByRole("switch", { name }));

  await expectSavedChanges(expectedChanges);
});

test("warns when a duplicate is checked again", async () => {
  renderDraft({
    selected: false,
    check: null,
    duplicate: { calendar: FAMILY_CALENDAR, partnerName: null },
  });

  await userEvent.press(screen.getByRole("checkbox", { name: "Dentist" }));

  expect(await screen.findByText("Already on Family. Adding it makes a second one.")).toBeVisible();
});

test("says which reminder Outlook keeps", async () => {
  renderDraft({ targetCalendarId: WORK_CALENDAR.id, reminderMinutes: [1440, 60] });

  expect(await screen.findByText("Outlook keeps one reminder: 1 hour before")).toBeVisible();
});

test("explains a denied permission on a draft for a device calendar", async () => {
  renderReview(
    {},
    {
      accounts: [createAccount({ provider: "device" })],
      services: { permissions: DENIED_PERMISSIONS },
    },
  );

  expect(await screen.findByText("Calendar access is off")).toBeVisible();
});
