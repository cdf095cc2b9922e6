import { screen } from "@testing-library/react-native";

import { listRoutines, type RoutineResponse } from "~/api/generated";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { createRoutine, createRoutineEvent } from "~/testing/routine-factories";
import { RoutinesScreen } from "./RoutinesScreen";

const TEMPLATE = createRoutine({ id: "meal-planning", ownerId: null, name: "Meal planning" });

function renderRoutines(routines: RoutineResponse[]) {
  fakeApi.setResponse(listRoutines, routines);
  renderWithProviders(<RoutinesScreen />);
}

test("opens a template", async () => {
  renderRoutines([TEMPLATE]);

  await pressButton(/^Meal planning/);

  expect(fakeRouter.navigate).toHaveBeenCalledWith("/routine/meal-planning");
});

test("hides Yours when the user has saved no routine", async () => {
  renderRoutines([TEMPLATE]);

  await screen.findByText("Ready-made");
  expect(screen.queryByText("Yours")).toBeNull();
});

test("summarizes an own routine with several events", async () => {
  const fields = [createRoutineEvent({ days: [0, 2] }), createRoutineEvent({ days: [2] })];

  renderRoutines([createRoutine({ fields })]);

  expect(await screen.findByText("2 events · Tue, Sun")).toBeVisible();
});

test("Retry loads the routines after a failure", async () => {
  fakeApi.setError(listRoutines, { status: 503, code: "unavailable", message: "Try again soon." });
  renderWithProviders(<RoutinesScreen />);
  await screen.findByText("Couldn’t load your routines");
  fakeApi.setResponse(listRoutines, [TEMPLATE]);

  await pressButton("Retry");

  expect(await screen.findByText("Meal planning")).toBeVisible();
});
