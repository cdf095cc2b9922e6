import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { applyRoutine, listRoutines, previewRoutine, type RoutineResponse } from "~/api/generated";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import {
  createCaptureResponse,
  createCheck,
  createConflict,
  createRule,
  createScheduleCheck,
  WORK_CALENDAR,
} from "~/testing/review-factories";
import { createRoutine, createRoutineEvent } from "~/testing/routine-factories";
import { RoutineScreen } from "./RoutineScreen";

beforeEach(() => {
  fakeApi.setResponse(previewRoutine, [createScheduleCheck()]);
  fakeApi.setResponse(applyRoutine, createCaptureResponse({ id: "capture-1" }));
});

async function renderRoutine(overrides: Partial<RoutineResponse> = {}) {
  fakeApi.setResponse(listRoutines, [createRoutine(overrides)]);
  renderWithProviders(<RoutineScreen routineId="routine-1" />);
  await screen.findByLabelText("Event title");
}

function waitForReview() {
  return waitFor(() => expect(fakeRouter.replace).toHaveBeenCalledWith("/review/capture-1"));
}

test("edits only the selected event of a routine, and applies them all", async () => {
  await renderRoutine({
    fields: [createRoutineEvent(), createRoutineEvent({ titlePattern: "Diving" })],
  });
  await userEvent.press(screen.getByRole("tab", { name: /Diving/ }));
  await userEvent.press(screen.getByRole("checkbox", { name: "Monday" }));

  await pressButton("Apply routine");

  await waitForReview();
  expect(fakeApi.getRequests(applyRoutine)[0]?.body.fields).toMatchObject([
    { titlePattern: "Swim lesson", days: [5] },
    { titlePattern: "Diving", days: [1, 5] },
  ]);
});

test("repeats Apply with the same capture id after a lost response", async () => {
  fakeApi.setNetworkError(applyRoutine);
  await renderRoutine();
  await pressButton("Apply routine");
  await screen.findByText("Couldn’t apply that");
  fakeApi.setResponse(applyRoutine, createCaptureResponse({ id: "capture-1" }));

  await pressButton("Apply routine");

  await waitForReview();
  const [firstRequest, secondRequest] = fakeApi.getRequests(applyRoutine);
  expect(secondRequest?.body.captureId).toBe(firstRequest?.body.captureId);
});

test("cannot be applied without a day", async () => {
  await renderRoutine();

  await userEvent.press(screen.getByRole("checkbox", { name: "Friday" }));

  expect(screen.getByText("Pick at least one day.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Apply routine" })).toBeDisabled();
});

test("cannot be applied without a title", async () => {
  await renderRoutine();

  await userEvent.clear(screen.getByLabelText("Event title"));

  expect(screen.getByText("Give it a title.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Apply routine" })).toBeDisabled();
});

test("cannot be applied when it ends before its first day", async () => {
  const message = "It ends before its first day.";
  const fieldErrors = { untilDate: message };
  fakeApi.setError(previewRoutine, { status: 422, code: "invalid_field", message, fieldErrors });

  await renderRoutine({ fields: [createRoutineEvent({ untilDate: "2027-01-12" })] });

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByRole("button", { name: "Apply routine" })).toBeDisabled();
});

test("keeps the typed title when the form is opened again", async () => {
  await renderRoutine();
  await userEvent.type(screen.getByLabelText("Event title"), "s");

  screen.rerender(<RoutineScreen key="reopened" routineId="routine-1" />);

  expect(await screen.findByDisplayValue("Swim lessons")).toBeVisible();
});

test("names the conflict of a preview instance", async () => {
  const check = createCheck({ conflicts: [createConflict()] });
  fakeApi.setResponse(previewRoutine, [createScheduleCheck({ check })]);

  await renderRoutine();

  expect(await screen.findByText("Overlaps Budget review")).toBeVisible();
});

test("names a calendar that the preview could not check", async () => {
  const check = createCheck({ calendars: [{ calendar: WORK_CALENDAR, status: "unverified" }] });
  fakeApi.setResponse(previewRoutine, [createScheduleCheck({ check })]);

  await renderRoutine();

  expect(await screen.findByText("Couldn’t check Work (Outlook) for conflicts")).toBeVisible();
});

test("counts the instances that the preview does not list", async () => {
  const recurrence = createRule({ until: "2027-03-26" });
  fakeApi.setResponse(previewRoutine, [createScheduleCheck({ recurrence, occurrenceCount: 11 })]);

  await renderRoutine();

  expect(await screen.findByText(/^And 10 more, until Fri, Mar 26/)).toBeVisible();
});

test("a template cannot be renamed or deleted", async () => {
  await renderRoutine({ ownerId: null });

  expect(screen.queryByRole("button", { name: "Routine options" })).toBeNull();
});

test("says when the routine no longer exists", async () => {
  fakeApi.setResponse(listRoutines, []);

  renderWithProviders(<RoutineScreen routineId="routine-1" />);

  expect(await screen.findByText("This routine was deleted")).toBeVisible();
});
