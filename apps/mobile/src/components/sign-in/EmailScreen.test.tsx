import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { sendEmailCode } from "~/api/generated";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { EmailScreen } from "./EmailScreen";

async function submitEmail(email: string) {
  renderWithProviders(<EmailScreen />, { user: null });
  await userEvent.paste(screen.getByLabelText("Email"), email);
  await pressButton("Send code");
}

test("Send code is disabled while the field is empty", () => {
  renderWithProviders(<EmailScreen />, { user: null });

  expect(screen.getByRole("button", { name: "Send code" })).toBeDisabled();
});

test("opens the code screen for the trimmed address", async () => {
  fakeApi.setResponse(sendEmailCode);

  await submitEmail(" dana@example.com ");

  await waitFor(() =>
    expect(fakeRouter.push).toHaveBeenCalledWith({
      pathname: "/sign-in/code",
      params: { email: "dana@example.com" },
    }),
  );
});

test("explains an address without an at sign", async () => {
  await submitEmail("dana.example.com");

  expect(await screen.findByRole("alert")).toHaveTextContent(/like name@example.com/);
});

test("shows the server's field error", async () => {
  fakeApi.setError(sendEmailCode, {
    status: 422,
    code: "invalid_fields",
    message: "Check the form.",
    fieldErrors: { email: "That domain isn’t valid." },
  });

  await submitEmail("dana@example");

  expect(await screen.findByRole("alert")).toHaveTextContent("That domain isn’t valid.");
});
