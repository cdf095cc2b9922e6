import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { createSession, sendEmailCode } from "~/api/generated";
import { useSessionStore } from "~/stores/session-store";
import { createUser } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { EmailCodeScreen, RESEND_DELAY_MS } from "./EmailCodeScreen";

const SESSION_RESPONSE = { token: "new-token", user: createUser() };

function renderScreen() {
  renderWithProviders(<EmailCodeScreen email="dana@example.com" />, { user: null });
}

afterEach(() => jest.useRealTimers());

test.each(["481902", "481 902", "Your code is 481-902."])(
  "submits the six digits of %j",
  async (text) => {
    fakeApi.setResponse(createSession, SESSION_RESPONSE);
    renderScreen();

    await userEvent.paste(screen.getByLabelText("6-digit code"), text);

    await waitFor(() =>
      expect(fakeApi.getRequests(createSession)).toMatchObject([{ body: { code: "481902" } }]),
    );
  },
);

test("explains a wrong code", async () => {
  fakeApi.setError(createSession, {
    status: 422,
    code: "invalid_fields",
    message: "That code isn’t right.",
  });
  renderScreen();

  await userEvent.type(screen.getByLabelText("6-digit code"), "000000");

  expect(await screen.findByRole("alert")).toHaveTextContent("That code isn’t right.");
});

test("Retry sends the same code after a network error", async () => {
  fakeApi.setNetworkError(createSession);
  renderScreen();
  await userEvent.paste(screen.getByLabelText("6-digit code"), "481902");
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  fakeApi.setResponse(createSession, SESSION_RESPONSE);

  await userEvent.press(retryButton);

  await waitFor(() => expect(useSessionStore.getState().session?.token).toBe("new-token"));
});

test("counts down to the next code", () => {
  jest.useFakeTimers();
  renderScreen();

  act(() => jest.advanceTimersByTime(6000));

  expect(screen.getByText("Send a new code in 0:24")).toBeVisible();
});

test("sends a new code after the countdown", async () => {
  jest.useFakeTimers();
  fakeApi.setResponse(sendEmailCode);
  renderScreen();
  act(() => jest.advanceTimersByTime(RESEND_DELAY_MS));

  await pressButton("Send a new code");

  expect(await screen.findByText(/^New code sent/)).toBeVisible();
});
