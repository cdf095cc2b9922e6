import { onlineManager } from "@tanstack/react-query";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  deleteEvent,
  getCapture,
  getEvent,
  listAccounts,
  updateEvent,
  type EventResponse,
  type ManagedEventResponse,
} from "~/api/generated";
import { createAccount, createUser } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { createCaptureResponse, createRule } from "~/testing/review-factories";
import { createEvent, createManagedEvent } from "~/testing/upcoming-factories";
import { EventSheets } from "./EventSheets";

const SERVER_ERROR = { status: 503, code: "unavailable", message: "Try again soon." };
const onClose = jest.fn();

beforeEach(() => {
  fakeApi.setResponse(listAccounts, [createAccount()]);
  fakeApi.setResponse(getCapture, createCaptureResponse({ id: "capture-1", source: "text" }));
  fakeApi.setResponse(updateEvent, createManagedEvent());
  fakeApi.setResponse(deleteEvent);
});

async function renderEvent(event: Partial<EventResponse>, conflictingEvents: EventResponse[] = []) {
  renderWithProviders(
    <EventSheets
      event={createEvent(event)}
      conflictingEvents={conflictingEvents}
      onClose={onClose}
    />,
    { user: createUser({ partnerFirstName: "Sam" }) },
  );
  await screen.findByText("Family (Google)");
}

async function renderManagedEvent(overrides: Partial<ManagedEventResponse> = {}) {
  fakeApi.setResponse(getEvent, createManagedEvent(overrides));
  const occurrenceDate = overrides.recurrence ? "2027-01-15" : null;
  await renderEvent({ managedEventId: "managed-1", occurrenceDate });
  await screen.findByText("Captured from");
}

async function saveTitleSuffix(suffix: string) {
  await pressButton(/^Title, place and notes/);
  await userEvent.type(screen.getByLabelText("Title"), suffix);
  await pressButton("Done");
}

function waitForClose() {
  return waitFor(() => expect(onClose).toHaveBeenCalled());
}

test("shows the work block, the partner copy and the source quote", async () => {
  await renderManagedEvent();

  expect(screen.getByText("Colleagues see “Busy”")).toBeVisible();
  expect(screen.getByText("Shared with Sam")).toBeVisible();
  expect(screen.getByText("“Dentist Friday 3:30pm”")).toBeVisible();
});

test("opens the source capture", async () => {
  await renderManagedEvent();

  await pressButton(/^Text/);

  expect(fakeRouter.push).toHaveBeenCalledWith("/review/capture-1");
});

test("says when the source capture was deleted", async () => {
  fakeApi.setError(getCapture, { status: 404, code: "not_found", message: "Gone." });
  fakeApi.setResponse(getEvent, createManagedEvent({ sourceQuote: null }));

  await renderEvent({ managedEventId: "managed-1" });

  expect(await screen.findByText("The original was deleted from your Inbox.")).toBeVisible();
});

test("names the events that it overlaps", async () => {
  await renderEvent({ hasConflict: true }, [createEvent({ title: "Budget review" })]);

  expect(screen.getByText("Overlaps Budget review")).toBeVisible();
});

test("has no Edit or Delete for an event that Daycatch did not add", async () => {
  await renderEvent({});

  expect(screen.queryByRole("button", { name: /Edit|Delete/ })).toBeNull();
});

test("has no Edit or Delete for an event that is no longer editable", async () => {
  await renderManagedEvent({ isEditable: false });

  expect(screen.queryByRole("button", { name: /Edit|Delete/ })).toBeNull();
});

test("disables Edit and Delete while offline", async () => {
  await renderManagedEvent();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole("button", { name: "Edit" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
});

test("an edit of a series applies to the opened occurrence by default", async () => {
  await renderManagedEvent({ recurrence: createRule() });
  await pressButton("Edit");

  await saveTitleSuffix(" visit");

  await waitForClose();
  expect(fakeApi.getRequests(updateEvent)).toMatchObject([
    { body: { title: "Dentist visit", occurrenceDate: "2027-01-15" } },
  ]);
});

test("a new repeat applies to the whole series", async () => {
  await renderManagedEvent({ recurrence: createRule() });
  await pressButton("Edit");
  await pressButton(/^Repeat/);
  await userEvent.press(screen.getByRole("radio", { name: "Daily" }));

  await pressButton("Done");

  await waitForClose();
  expect(fakeApi.getRequests(updateEvent)).toMatchObject([
    { body: { recurrence: { frequency: "daily" }, occurrenceDate: null } },
  ]);
});

test("a failed edit shows the error and keeps the typed text", async () => {
  fakeApi.setError(updateEvent, SERVER_ERROR);
  await renderManagedEvent();
  await pressButton("Edit");

  await saveTitleSuffix(" visit");

  expect(await screen.findByText("Try again soon.")).toBeVisible();
  expect(screen.getByDisplayValue("Dentist visit")).toBeVisible();
});

test("Delete keeps a work block that the user unchecks", async () => {
  await renderManagedEvent();
  await pressButton("Delete");
  await userEvent.press(screen.getByRole("checkbox", { name: /work block/ }));

  await pressButton("Delete both");

  await waitForClose();
  expect(fakeApi.getRequests(deleteEvent)).toMatchObject([
    { query: { removeWorkBlock: false, removePartnerCopy: true } },
  ]);
});

test("a failed deletion stays open with the error", async () => {
  fakeApi.setError(deleteEvent, SERVER_ERROR);
  await renderManagedEvent();
  await pressButton("Delete");

  await pressButton("Delete all three");

  expect(await screen.findByText("Try again soon.")).toBeVisible();
  expect(onClose).not.toHaveBeenCalled();
});
