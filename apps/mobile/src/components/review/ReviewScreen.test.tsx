import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  addDrafts,
  correctCaptureText,
  createDraft,
  deleteCapture,
  getCapture,
  saveRoutine,
  skipDrafts,
} from "~/api/generated";
import { createQueuedCapture, setQueuedCaptures } from "~/sync/testing/queue-factories";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { createUnreadablePhoto } from "~/testing/inbox-factories";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import {
  createAddedDraft,
  createCaptureResponse,
  createDraftResponse,
} from "~/testing/review-factories";
import { renderReview } from "~/testing/review-screen";
import { ReviewScreen } from "./ReviewScreen";

const EMPTY_CAPTURE = createCaptureResponse({
  status: "failed",
  error: "no_events_found",
  failure: { title: "No events found", nextStep: "We didn’t see an upcoming date." },
  text: "Dentist",
  drafts: [],
});
const PARTIAL_CAPTURE = createCaptureResponse({
  status: "partial",
  drafts: [
    createAddedDraft(),
    createDraftResponse({ id: "draft-2", state: "error", errorMessage: "Google didn’t respond." }),
  ],
});

test("a capture in the phone's queue moves on to its drafts once it is uploaded", async () => {
  setQueuedCaptures([createQueuedCapture({ id: "capture-1" })]);
  fakeApi.setResponse(getCapture, createCaptureResponse());
  renderWithProviders(<ReviewScreen captureId="capture-1" />);
  expect(screen.getByText("Saved for later")).toBeVisible();

  act(() => setQueuedCaptures([]));

  expect(await screen.findByText("1 event found")).toBeVisible();
});

test("a capture that no longer exists is explained", async () => {
  fakeApi.setError(getCapture, {
    status: 404,
    code: "not_found",
    message: "That’s no longer here.",
  });
  renderWithProviders(<ReviewScreen captureId="capture-1" />);

  expect(await screen.findByText("This capture was deleted")).toBeVisible();
});

test("an unreadable photo offers Retry", async () => {
  renderReview({ ...createUnreadablePhoto(), text: null, drafts: [] });

  expect(await screen.findByRole("button", { name: "Retry · 3 left" })).toBeEnabled();
});

test("a text without events can be corrected", async () => {
  renderReview(EMPTY_CAPTURE);
  await pressButton("Correct the text");

  await userEvent.type(screen.getByLabelText("What you wrote"), " Friday");
  await pressButton("Find events again");

  expect(fakeApi.getRequests(correctCaptureText)).toMatchObject([
    { body: { text: "Dentist Friday" } },
  ]);
});

test("an event added by hand needs a title", async () => {
  renderReview(EMPTY_CAPTURE);
  await pressButton("Add an event by hand");

  await pressButton("Review event");

  expect(await screen.findByText("Give it a title.")).toBeVisible();
  expect(fakeApi.getRequests(createDraft)).toEqual([]);
});

test("a partly added capture retries only its failed drafts", async () => {
  renderReview(PARTIAL_CAPTURE);
  expect(screen.getByText("1 of 2 events added")).toBeVisible();

  await pressButton("Retry 1 event");

  expect(fakeApi.getRequests(addDrafts)).toMatchObject([{ body: { draftIds: ["draft-2"] } }]);
});

test("the failed draft of a partly added capture can be skipped", async () => {
  renderReview(PARTIAL_CAPTURE);

  await pressButton("Skip it");

  expect(fakeApi.getRequests(skipDrafts)).toHaveLength(1);
});

test("a voice note can be played", async () => {
  const player = {
    isPlaying: false,
    positionMs: 0,
    durationMs: 14_000,
    play: jest.fn(),
    pause: jest.fn(),
  };
  renderReview(
    { source: "voice", fileMediaTypes: ["audio/mp4"] },
    { services: { useAudioPlayer: () => player } },
  );

  await pressButton("Play voice note");

  expect(player.play).toHaveBeenCalled();
});

test("the menu saves the drafts as a routine named after the capture", async () => {
  fakeApi.setHandler(saveRoutine, ({ body }) => ({
    id: "routine-1",
    ownerId: "user-1",
    name: body.name,
    category: "custom" as const,
    fields: [],
  }));
  renderReview({ title: "Swim term" });
  await pressButton("More actions");
  await pressButton("Save as a routine");

  await pressButton("Save routine");

  expect(await screen.findByText("Saved to Routines")).toBeVisible();
  expect(screen.getByText("Swim term")).toBeVisible();
});

test("deleting the capture leaves Review", async () => {
  fakeApi.setResponse(deleteCapture);
  renderReview();
  await pressButton("More actions");
  await pressButton("Delete capture");

  await pressButton("Delete capture");

  await waitFor(() => expect(fakeRouter.back).toHaveBeenCalled());
});
