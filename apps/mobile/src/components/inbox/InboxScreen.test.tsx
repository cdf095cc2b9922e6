import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  countCaptures,
  deleteCapture,
  listCaptures,
  retryCapture,
  type CaptureSummaryResponse,
} from "~/api/generated";
import { createQueuedCapture, setQueuedCaptures } from "~/sync/testing/queue-factories";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { createCaptureSummary, createUnreadablePhoto } from "~/testing/inbox-factories";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { InboxScreen } from "./InboxScreen";

// Its gestures need the real Reanimated runtime, so the end-to-end tests cover the swipe.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => "View");

// The list renders rows from a timer, which must fire inside `act`.
jest.useFakeTimers();

const findButton = (name: string | RegExp) => screen.findByRole("button", { name });

function setCaptures(items: CaptureSummaryResponse[]) {
  fakeApi.setResponse(listCaptures, { items, nextOffset: null });
}

beforeEach(() => {
  setCaptures([]);
  fakeApi.setResponse(countCaptures, { attentionCount: 0, processingCount: 0 });
});

test("groups captures by status, below those that wait on the phone", async () => {
  setQueuedCaptures([createQueuedCapture()]);
  setCaptures([
    createCaptureSummary({ id: "capture-1", status: "added" }),
    createCaptureSummary({ id: "capture-2", status: "processing" }),
    createCaptureSummary({ id: "capture-3", status: "review" }),
  ]);

  renderWithProviders(<InboxScreen />);

  await screen.findByText("1 capture needs a look");
  expect(screen.getAllByRole("heading").flatMap(({ children }) => children)).toEqual([
    "Inbox",
    "Waiting for a connection",
    "Needs a look",
    "In progress",
    "Done",
  ]);
});

test("lists a capture once when it is both queued and uploaded", async () => {
  setQueuedCaptures([createQueuedCapture({ id: "capture-1" })]);
  setCaptures([createCaptureSummary({ id: "capture-1" })]);

  renderWithProviders(<InboxScreen />);

  await screen.findByText("Review");
  expect(screen.queryByText("Queued")).toBeNull();
});

test("does not claim an empty Inbox when the list cannot load", async () => {
  renderWithProviders(<InboxScreen />, { isOnline: false });

  expect(await screen.findByText("Can’t show your Inbox yet")).toBeVisible();
});

test("opens Review for a capture whose text can be corrected", async () => {
  setCaptures([createUnreadablePhoto({ title: "Lunch menu", error: "no_events_found" })]);
  renderWithProviders(<InboxScreen />);

  await pressButton(/Lunch menu/);

  expect(fakeRouter.push).toHaveBeenCalledWith("/review/capture-1");
});

test("shows the next step of a failed capture", async () => {
  setCaptures([createUnreadablePhoto()]);
  renderWithProviders(<InboxScreen />);

  await pressButton(/No readable text/);

  expect(screen.getByRole("alert")).toHaveTextContent(/Lay the page flat/);
});

test("closes the failure sheet once a retry has queued the capture", async () => {
  const queuedCapture = createCaptureSummary({ status: "queued" });
  setCaptures([createUnreadablePhoto({ remainingRetryCount: 2 })]);
  fakeApi.setResponse(retryCapture, queuedCapture);
  renderWithProviders(<InboxScreen />);
  await pressButton(/No readable text/);
  setCaptures([queuedCapture]);

  await pressButton("Retry · 2 left");

  await screen.findByText("Queued");
  expect(screen.queryByText("Couldn’t read this photo")).toBeNull();
});

test("deletes a capture after a long press and a confirmation", async () => {
  setCaptures([createCaptureSummary()]);
  fakeApi.setResponse(deleteCapture);
  renderWithProviders(<InboxScreen />);
  await userEvent.longPress(await findButton(/Dentist/));
  setCaptures([]);

  await pressButton("Delete capture");

  expect(await screen.findByText("No captures yet")).toBeVisible();
  expect(fakeApi.getRequests(deleteCapture)).toMatchObject([{ path: { capture_id: "capture-1" } }]);
});

test("offers deletion as a screen reader action", async () => {
  setCaptures([createCaptureSummary()]);
  renderWithProviders(<InboxScreen />);

  fireEvent(await findButton(/Dentist/), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });

  expect(screen.getByRole("heading", { name: "Delete “Dentist”?" })).toBeVisible();
});

test("reports a failed deletion", async () => {
  setCaptures([createCaptureSummary()]);
  fakeApi.setError(deleteCapture, { status: 503, code: "unavailable", message: "Try again soon." });
  renderWithProviders(<InboxScreen />);
  await userEvent.longPress(await findButton(/Dentist/));

  await pressButton("Delete capture");

  expect(await screen.findByRole("alert")).toHaveTextContent("Try again soon.");
});

test("deletes a queued capture while offline", async () => {
  setQueuedCaptures([createQueuedCapture()]);
  renderWithProviders(<InboxScreen />, { isOnline: false });
  await userEvent.longPress(await findButton(/Book fair/));

  await pressButton("Delete capture");

  expect(screen.queryByText("Sends when you’re online")).toBeNull();
});

test("also deletes the server's copy of a capture whose upload response was lost", async () => {
  setQueuedCaptures([createQueuedCapture({ uploadState: "retrying", failureCount: 1 })]);
  renderWithProviders(<InboxScreen />);
  await userEvent.longPress(await findButton(/Book fair/));

  await pressButton("Delete capture");

  await waitFor(() => expect(fakeApi.getRequests(deleteCapture)).toHaveLength(1));
});

test("lets the user copy the text of a rejected upload", async () => {
  const error = { code: "invalid_input", message: "Use up to 200,000 characters." };
  setQueuedCaptures([createQueuedCapture({ text: "Term dates", uploadState: "rejected", error })]);
  const { services } = renderWithProviders(<InboxScreen />);
  await pressButton(/Term dates/);

  await pressButton("Copy text");

  expect(services.clipboard.setText).toHaveBeenCalledWith("Term dates");
});
