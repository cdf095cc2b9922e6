import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import {
  answerRemovalOffer,
  countCaptures,
  listAccounts,
  listEvents,
  refreshEvents,
} from "~/api/generated";
import { REQUEST_TIMEOUT_MS } from "~/api/timeout-fetch";
import { createQueuedCapture, setQueuedCaptures } from "~/sync/testing/queue-factories";
import { createAccount, createWorkAccount } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { pressButton } from "~/testing/press-button";
import { createSpan } from "~/testing/review-factories";
import { createEvent, createEventList } from "~/testing/upcoming-factories";
import { renderUpcoming } from "~/testing/upcoming-screen";

const REMOVAL_OFFER = {
  ...createSpan(),
  id: "offer-1",
  title: "Dentist",
  isSeries: false,
  hasWorkBlock: true,
  hasPartnerCopy: true,
};

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pullToRefresh() {
  await screen.findByText("Dentist");
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
}

test("leads to Calendars when none is connected", async () => {
  fakeApi.setResponse(listAccounts, []);
  renderUpcoming({});

  await pressButton("Connect a calendar");

  expect(fakeRouter.navigate).toHaveBeenCalledWith("/calendars");
});

test("says when the next 14 days are empty", async () => {
  renderUpcoming({});

  expect(await screen.findByText("Nothing in the next 14 days")).toBeVisible();
});

test("reports a slow first read of the calendars instead of an empty list", async () => {
  renderUpcoming({ isLoading: true });

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(await screen.findByText("Taking longer than usual")).toBeVisible();
  expect(screen.queryByText(/^Nothing/)).toBeNull();
});

test("keeps the earlier days in place while 14 more are read", async () => {
  renderUpcoming({ events: [createEvent()] });
  await screen.findByText("Dentist");
  fakeApi.setResponse(listEvents, createEventList({ events: [createEvent()], isLoading: true }));

  await pressButton("Show 14 more days");

  await waitFor(() => expect(screen.queryByText(/^Nothing from Jan 16/)).toBeNull());
  expect(screen.getByText("Nothing from Jan 12 to Jan 14")).toBeVisible();
});

test("marks a conflict on its day in the strip", async () => {
  renderUpcoming({ events: [createEvent({ hasConflict: true })] });

  const name = "Friday, January 15, 1 event, has a conflict";
  expect(await screen.findByRole("radio", { name })).toBeVisible();
});

test("counts down to the next event minute by minute", async () => {
  renderUpcoming({ events: [createEvent(createSpan("10:00", "10:45", "2027-01-11"))] });
  await screen.findByText(/in 19 min/);

  await advanceTime(60_000);

  expect(screen.getByText(/in 18 min/)).toBeVisible();
});

test.each([
  ["pending", "Saving to your calendar"],
  ["waiting_for_phone", "Open Daycatch to finish adding"],
  ["failed", "Didn’t finish saving"],
] as const)("describes a write whose status is %s", async (writeStatus, expectedText) => {
  renderUpcoming({ events: [createEvent({ writeStatus, managedEventId: "managed-1" })] });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test("counts uploads and the server's captures in the Processing strip", async () => {
  fakeApi.setResponse(countCaptures, { processingCount: 2, attentionCount: 0 });
  setQueuedCaptures([
    createQueuedCapture({ uploadState: "uploading" }),
    createQueuedCapture({ id: "queued-capture-2", uploadState: "rejected" }),
  ]);

  renderUpcoming({});

  expect(await screen.findByText("Processing 3 captures")).toBeVisible();
});

test("shows the last update and the queued count while offline", async () => {
  setQueuedCaptures([createQueuedCapture()]);
  renderUpcoming({ events: [createEvent()] });
  await screen.findByText("Dentist");

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText("Offline · Updated 9:41 AM")).toBeVisible();
  expect(screen.getByText("1 queued")).toBeVisible();
});

test("requests the next 14 days again when the day changes", async () => {
  jest.setSystemTime(new Date("2027-01-11T23:59"));
  renderUpcoming({ events: [createEvent()] });
  await screen.findByText("Dentist");

  await advanceTime(60_000);

  await screen.findByRole("button", { name: "Show 14 more days" });
  expect(fakeApi.getRequests(listEvents).at(-1)?.query).toEqual({
    from: "2027-01-12T05:00:00.000Z",
    to: "2027-01-26T05:00:00.000Z",
  });
});

test("keeps the cached days, and only those, when the day changes offline", async () => {
  jest.setSystemTime(new Date("2027-01-11T23:59"));
  renderUpcoming({ events: [createEvent()] });
  await screen.findByText("Dentist");
  act(() => onlineManager.setOnline(false));

  await advanceTime(60_000);

  expect(screen.getByText("Dentist")).toBeVisible();
  expect(screen.getByText("Later days aren’t saved on this phone yet.")).toBeVisible();
});

test("shows a reconnect banner with the cached events", async () => {
  fakeApi.setResponse(listAccounts, [
    createAccount(),
    createWorkAccount({ status: "needs_reauth" }),
  ]);

  renderUpcoming({ events: [createEvent()] });

  expect(await screen.findByText("Outlook signed out")).toBeVisible();
  expect(await screen.findByText("Dentist")).toBeVisible();
});

test("names an unreachable calendar", async () => {
  renderUpcoming({ unreachableCalendarIds: ["calendar-work"] });

  expect(await screen.findByText("Can’t reach Work")).toBeVisible();
});

test("pull to refresh shows what the server then reads from the calendars", async () => {
  const refreshedList = createEventList({ events: [createEvent({ title: "Book fair" })] });
  fakeApi.setHandler(refreshEvents, () => {
    fakeApi.setResponse(listEvents, refreshedList);
    return refreshedList;
  });
  renderUpcoming({ events: [createEvent()] });

  await pullToRefresh();

  expect(await screen.findByText("Book fair")).toBeVisible();
});

test("reports a failed pull to refresh", async () => {
  fakeApi.setNetworkError(refreshEvents);
  renderUpcoming({ events: [createEvent()] });

  await pullToRefresh();

  expect(await screen.findByText("Couldn’t refresh")).toBeVisible();
});

test.each([
  ["Remove both", true],
  ["Keep both", false],
])("%s answers a removal offer with accept=%s", async (label, accept) => {
  fakeApi.setHandler(answerRemovalOffer, () =>
    fakeApi.setResponse(listEvents, createEventList({ events: [createEvent({ title: "Busy" })] })),
  );
  renderUpcoming({ removalOffers: [REMOVAL_OFFER] });

  await pressButton(label);

  await screen.findByText("Busy");
  expect(fakeApi.getRequests(answerRemovalOffer)).toMatchObject([{ body: { accept } }]);
});
