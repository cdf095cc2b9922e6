import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { getTimeZones, updateMe } from "~/api/generated";
import { createUser } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { renderWithProviders } from "~/testing/render-with-providers";
import { TimeZoneScreen } from "./TimeZoneScreen";

// FlatList renders batches on a timer, which would otherwise fire outside `act`.
jest.useFakeTimers();

beforeEach(() =>
  fakeApi.setResponse(getTimeZones, ["America/New_York", "Asia/Tokyo", "Europe/London"]),
);

test("the user’s zone and the phone’s zone are listed first", async () => {
  renderWithProviders(<TimeZoneScreen />, { user: createUser({ timeZone: "Asia/Tokyo" }) });

  const [firstRow, secondRow] = await screen.findAllByRole("radio");

  expect(firstRow).toHaveTextContent(/Tokyo/);
  expect(secondRow).toHaveTextContent(/New York.*This phone/);
});

test("selecting a zone saves it and goes back", async () => {
  fakeApi.setResponse(updateMe, createUser());
  renderWithProviders(<TimeZoneScreen />);

  await userEvent.press(await screen.findByRole("radio", { name: /London/ }));

  await waitFor(() => expect(fakeRouter.back).toHaveBeenCalled());
  expect(fakeApi.getRequests(updateMe)).toEqual([{ body: { timeZone: "Europe/London" } }]);
});

test("a failed save restores the previous selection", async () => {
  fakeApi.setNetworkError(updateMe);
  renderWithProviders(<TimeZoneScreen />);

  await userEvent.press(await screen.findByRole("radio", { name: /London/ }));

  expect(await screen.findByText("That wasn’t saved")).toBeVisible();
  expect(screen.getByRole("radio", { name: /New York/ })).toBeChecked();
});

test("a search without a match says what to try", async () => {
  renderWithProviders(<TimeZoneScreen />);

  await userEvent.paste(screen.getByLabelText("Search for a city"), "Springfield");

  expect(await screen.findByText(/Try a large city/)).toBeVisible();
});
