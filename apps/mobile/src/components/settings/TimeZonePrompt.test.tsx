import { screen, waitFor } from "@testing-library/react-native";

import { updateMe } from "~/api/generated";
import { useTimeZonePromptStore } from "~/stores/time-zone-prompt-store";
import { createUser } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { TimeZonePrompt } from "./TimeZonePrompt";

function renderPrompt(deviceTimeZone: string, user = createUser()) {
  const settings = { locale: "en-US", timeZone: deviceTimeZone, uses24HourClock: false };
  renderWithProviders(<TimeZonePrompt />, {
    user,
    services: { getLocaleSettings: () => settings },
  });
}

async function declineTimeZone(deviceTimeZone: string) {
  renderPrompt(deviceTimeZone);
  await pressButton("Keep New York time");
  screen.unmount();
}

beforeEach(() => {
  useTimeZonePromptStore.setState({ lastAnswer: undefined });
});

test("accepting saves the phone’s time zone", async () => {
  fakeApi.setResponse(updateMe, createUser());
  renderPrompt("Europe/London");

  await pressButton("Use London time");

  await waitFor(() =>
    expect(fakeApi.getRequests(updateMe)).toEqual([{ body: { timeZone: "Europe/London" } }]),
  );
});

test("a zone with the same offsets shows no prompt", () => {
  renderPrompt("America/Detroit");

  expect(screen.queryByRole("heading")).toBeNull();
});

test("a declined zone is not offered again", async () => {
  await declineTimeZone("Europe/London");

  renderPrompt("Europe/London");

  expect(screen.queryByRole("heading")).toBeNull();
});

test("another zone is offered after one was declined", async () => {
  await declineTimeZone("Europe/London");

  renderPrompt("Asia/Tokyo");

  expect(screen.getByRole("heading", { name: "Switch to Tokyo time?" })).toBeVisible();
});

test("one user’s answer does not apply to another user", async () => {
  await declineTimeZone("Europe/London");

  renderPrompt("Europe/London", createUser({ id: "user-2" }));

  expect(screen.getByRole("heading", { name: "Switch to London time?" })).toBeVisible();
});
