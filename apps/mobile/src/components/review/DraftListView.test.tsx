import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  addDrafts,
  answerProposal,
  getCapture,
  updateDraft,
  type CaptureResponse,
} from "~/api/generated";
import { queryClient } from "~/api/query-client";
import { createAccount, createWorkAccount } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { pressButton } from "~/testing/press-button";
import {
  createCaptureResponse,
  createCheck,
  createConflict,
  createDraftResponse,
  createProposal,
  WORK_CALENDAR,
} from "~/testing/review-factories";
import { renderReview } from "~/testing/review-screen";

const TWO_DRAFTS = [createDraftResponse(), createDraftResponse({ id: "draft-2", title: "Piano" })];
const CONFLICTING_DRAFT = createDraftResponse({
  check: createCheck({ conflicts: [createConflict()] }),
});

const getPianoCheckbox = () => screen.getByRole("checkbox", { name: "Piano" });

/** Keeps the next edit in flight until the returned function supplies its response. */
function deferEditResponse() {
  let resolveResponse: (capture: CaptureResponse) => void;
  const response = new Promise<CaptureResponse>((resolve) => (resolveResponse = resolve));
  fakeApi.setHandler(updateDraft, () => response);
  return (body: object) => resolveResponse(body as CaptureResponse);
}

beforeEach(() => fakeApi.setResponse(addDrafts, createCaptureResponse()));

test("Add sends the checked drafts and the conflicts on screen", async () => {
  renderReview({
    drafts: [CONFLICTING_DRAFT, createDraftResponse({ id: "draft-2", selected: false })],
  });

  await pressButton("Add 1 event");

  expect(fakeApi.getRequests(addDrafts)).toMatchObject([
    { body: { draftIds: ["draft-1"], seenConflictIds: ["conflict-1"] } },
  ]);
});

test("two taps on Add in one frame send one request", async () => {
  fakeApi.setError(addDrafts, { status: 503, code: "unavailable", message: "Try again soon." });
  renderReview();
  const button = screen.getByRole("button", { name: "Add 1 event" });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText("Try again soon.");
  expect(fakeApi.getRequests(addDrafts)).toHaveLength(1);
});

test("Add waits for an edit that is in flight", async () => {
  const finishEdit = deferEditResponse();
  renderReview({ drafts: TWO_DRAFTS });
  await userEvent.press(getPianoCheckbox());

  await pressButton("Add 1 event");
  expect(fakeApi.getRequests(addDrafts)).toEqual([]);

  finishEdit(createCaptureResponse());
  await waitFor(() => expect(fakeApi.getRequests(addDrafts)).toHaveLength(1));
});

test("Add is abandoned when the edit before it fails", async () => {
  const finishEdit = deferEditResponse();
  renderReview({ drafts: TWO_DRAFTS });
  await userEvent.press(getPianoCheckbox());
  await pressButton("Add 1 event");

  finishEdit({ invalid: true });

  await screen.findByText("Couldn’t save your change");
  await waitFor(() => expect(screen.getByRole("button", { name: "Add 2 events" })).toBeEnabled());
  expect(fakeApi.getRequests(addDrafts)).toEqual([]);
});

test("Retry sends a refused edit again", async () => {
  fakeApi.setError(updateDraft, { status: 409, code: "invalid_state", message: "That changed." });
  renderReview({ drafts: TWO_DRAFTS });
  await userEvent.press(getPianoCheckbox());

  await pressButton("Retry");

  expect(fakeApi.getRequests(updateDraft)[1]).toMatchObject({ body: { selected: false } });
});

test("a conflict that appears during the add is shown", async () => {
  fakeApi.setError(addDrafts, {
    status: 409,
    code: "unseen_conflict",
    message: "Something new overlaps.",
  });
  renderReview();
  await waitFor(() => expect(fakeApi.getRequests(getCapture)).toHaveLength(1));
  fakeApi.setResponse(getCapture, createCaptureResponse({ drafts: [CONFLICTING_DRAFT] }));

  await pressButton("Add 1 event");

  expect(await screen.findByText("Overlaps 30 min")).toBeVisible();
  expect(screen.getByText("Something new overlaps.")).toBeVisible();
});

test("Add is disabled offline", async () => {
  renderReview({}, { isOnline: false });

  expect(await screen.findByRole("button", { name: "Add 1 event" })).toBeDisabled();
});

test("an edit made offline is shown, then sent on reconnection", async () => {
  fakeApi.setResponse(updateDraft, createCaptureResponse());
  renderReview({ drafts: TWO_DRAFTS }, { isOnline: false });

  await userEvent.press(getPianoCheckbox());
  await waitFor(() => expect(getPianoCheckbox()).not.toBeChecked());
  expect(fakeApi.getRequests(updateDraft)).toEqual([]);

  act(() => onlineManager.setOnline(true));
  await waitFor(() => expect(fakeApi.getRequests(updateDraft)).toHaveLength(1));
});

test("an edit made offline is sent after a restart", async () => {
  renderReview({ drafts: TWO_DRAFTS }, { isOnline: false });
  await userEvent.press(getPianoCheckbox());
  screen.unmount();
  // A restart restores queries but no mutations.
  queryClient.getMutationCache().clear();
  fakeApi.setResponse(updateDraft, createCaptureResponse());

  renderReview({ drafts: TWO_DRAFTS });

  await waitFor(() =>
    expect(fakeApi.getRequests(updateDraft)).toMatchObject([{ body: { selected: false } }]),
  );
});

test("Add is disabled when nothing is checked", async () => {
  renderReview({ drafts: [createDraftResponse({ selected: false })] });

  expect(await screen.findByRole("button", { name: "Add events" })).toBeDisabled();
});

test("a draft for a signed-out account cannot be added", async () => {
  renderReview({ drafts: [createDraftResponse({ needsReconnect: true })] });

  expect(await screen.findByText("Reconnect to add")).toBeVisible();
  expect(screen.getByRole("button", { name: "Add 1 event" })).toBeDisabled();
});

test("without a calendar, the main button leads to Calendars", async () => {
  renderReview({ drafts: [createDraftResponse({ targetCalendarId: null })] }, { accounts: [] });

  await pressButton("Connect a calendar");

  expect(fakeRouter.dismissTo).toHaveBeenCalledWith("/calendars");
});

test("an unverified calendar is named once for all drafts", async () => {
  const check = createCheck({ calendars: [{ calendar: WORK_CALENDAR, status: "unverified" }] });
  renderReview({ drafts: TWO_DRAFTS.map((draft) => ({ ...draft, check })) });

  expect(await screen.findByText("Couldn’t check Work (Outlook) for conflicts")).toBeVisible();
});

test("a signed-out account that cannot be checked offers Reconnect", async () => {
  renderReview({}, { accounts: [createAccount(), createWorkAccount({ status: "needs_reauth" })] });

  expect(await screen.findByRole("button", { name: /^Reconnect/ })).toBeVisible();
});

test("events beyond the limit are counted", async () => {
  renderReview({ droppedCount: 3 });

  expect(await screen.findByText("3 more events didn’t fit")).toBeVisible();
});

test.each([
  ["Move it", true],
  ["Keep as is", false],
])("%s answers a proposal", async (buttonName, accept) => {
  fakeApi.setResponse(answerProposal, createCaptureResponse());
  renderReview({ drafts: [], proposals: [createProposal()] });

  await pressButton(buttonName);

  expect(fakeApi.getRequests(answerProposal)).toMatchObject([{ body: { accept } }]);
});

test("a proposed move shows the conflict of its new time", async () => {
  const check = createCheck({ conflicts: [createConflict()] });

  renderReview({ drafts: [], proposals: [createProposal({ check })] });

  expect(await screen.findByText("with Budget review · Work (Outlook)")).toBeVisible();
});
