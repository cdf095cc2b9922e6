import { useQuery } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";

import { getMe } from "~/api/generated";
import { getMeOptions } from "~/api/generated/@tanstack/react-query.gen";
import { REQUEST_TIMEOUT_MS } from "~/api/timeout-fetch";
import { createUser } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { AppText } from "./AppText";
import { QueryStatusBanner } from "./QueryStatusBanner";

function Profile() {
  const query = useQuery(getMeOptions());
  return (
    <>
      <QueryStatusBanner query={query} subject="your profile" />
      <AppText>{query.data?.displayName}</AppText>
    </>
  );
}

async function renderSlowProfile() {
  jest.useFakeTimers();
  fakeApi.setPending(getMe);
  renderWithProviders(<Profile />, { user: null });
  await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 100));
}

afterEach(() => jest.useRealTimers());

test("shows Offline without a connection", () => {
  renderWithProviders(<Profile />, { isOnline: false });

  expect(screen.getByText(/^Offline/)).toBeVisible();
});

test("shows Offline when the server is unreachable", async () => {
  fakeApi.setNetworkError(getMe);

  renderWithProviders(<Profile />, { user: null });

  expect(await screen.findByText(/^Offline/)).toBeVisible();
});

test("shows the server's message when the query fails", async () => {
  fakeApi.setError(getMe, { status: 503, code: "unavailable", message: "Try again soon." });

  renderWithProviders(<Profile />, { user: null });

  expect(await screen.findByRole("alert")).toHaveTextContent(/Try again soon/);
});

test("shows the retry prompt after 10 seconds", async () => {
  await renderSlowProfile();

  expect(screen.getByText("Taking longer than usual")).toBeVisible();
});

test("Retry replaces a request that is still pending", async () => {
  await renderSlowProfile();
  fakeApi.setResponse(getMe, createUser({ displayName: "Dana" }));

  await pressButton("Retry");

  expect(await screen.findByText("Dana", {}, { timeout: REQUEST_TIMEOUT_MS / 2 })).toBeVisible();
});
