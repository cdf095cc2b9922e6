import { screen } from "@testing-library/react-native";

import { addDrafts, getCapture, retryEvent, undoAdd } from "~/api/generated";
import { createAccount } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { pressButton } from "~/testing/press-button";
import {
  CONFIRMED_WRITE,
  createAddedDraft,
  createCaptureResponse,
  createProposal,
} from "~/testing/review-factories";
import { renderReview } from "~/testing/review-screen";

const ADDED_CAPTURE = createCaptureResponse({ status: "added", drafts: [createAddedDraft()] });

function renderDeviceAdd(installationId: string) {
  const primary = { status: "waiting_for_phone", errorMessage: null } as const;
  const draft = createAddedDraft({
    state: "adding",
    writes: { primary, workBlock: null, partnerCopy: null },
  });
  renderReview(
    { status: "adding", isWaitingForPhone: true, drafts: [draft] },
    { accounts: [createAccount({ provider: "device", installationId })] },
  );
}

test("does not say added before the calendar confirms", async () => {
  renderDeviceAdd("installation-1");

  expect(await screen.findByText("Adding 1 event")).toBeVisible();
  expect(screen.queryByText(/added/i)).toBeNull();
});

test("asks to open the app on the phone that has the calendar", async () => {
  renderDeviceAdd("other-installation");

  expect(await screen.findByText("Open Daycatch to finish adding")).toBeVisible();
});

test("Undo names the batch of the add", async () => {
  fakeApi.setResponse(undoAdd, createCaptureResponse());
  renderReview(ADDED_CAPTURE);

  await pressButton("Undo");

  expect(fakeApi.getRequests(undoAdd)).toMatchObject([{ body: { batchId: "batch-1" } }]);
});

test("Undo ignores a tap in the instant that it replaces Add", async () => {
  renderReview();
  fakeApi.setHandler(addDrafts, () => {
    fakeApi.setResponse(getCapture, ADDED_CAPTURE);
    return ADDED_CAPTURE;
  });
  await pressButton("Add 1 event");

  await pressButton("Undo");

  expect(fakeApi.getRequests(undoAdd)).toEqual([]);
});

test("Done goes back when the capture was opened after its add", async () => {
  renderReview(ADDED_CAPTURE);

  await pressButton("Done");

  expect(fakeRouter.back).toHaveBeenCalled();
});

test("a failed work block can be retried", async () => {
  const workBlock = {
    status: "failed",
    errorMessage: "Outlook didn’t respond.",
    title: "Busy",
    privacy: "generic",
  } as const;
  renderReview({
    status: "added",
    drafts: [
      createAddedDraft({ writes: { primary: CONFIRMED_WRITE, workBlock, partnerCopy: null } }),
    ],
  });
  expect(screen.getByText("Not blocked at work. Outlook didn’t respond.")).toBeVisible();

  await pressButton("Retry Dentist");

  expect(fakeApi.getRequests(retryEvent)).toMatchObject([{ path: { event_id: "event-1" } }]);
});

test.each([
  ["pending", "Changing 1 event"],
  ["failed", "1 change not saved"],
  ["confirmed", "1 event changed"],
] as const)("an accepted move whose write is %s is titled %j", async (status, expectedTitle) => {
  const writes = { primary: { status, errorMessage: null }, workBlock: null, partnerCopy: null };

  renderReview({
    status: "added",
    drafts: [],
    proposals: [createProposal({ state: "applied", writes })],
  });

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});
