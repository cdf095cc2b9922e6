import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { listAccounts, updateMe } from "~/api/generated";
import { createAccount, createUser, createWorkAccount } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { WorkStep } from "./WorkStep";

beforeEach(async () => {
  fakeApi.setResponse(listAccounts, [createAccount(), createWorkAccount()]);
  fakeApi.setResponse(updateMe, createUser());
  renderWithProviders(<WorkStep />);
  await screen.findByText("Work (Outlook)");
});

test("Continue saves the suggested work calendar", async () => {
  await pressButton("Continue");

  await waitFor(() =>
    expect(fakeApi.getRequests(updateMe)).toMatchObject([
      { body: { workCalendarId: "calendar-work" } },
    ]),
  );
});

test("Skip opens the next step without saving", async () => {
  await pressButton("Skip");

  expect(fakeRouter.push).toHaveBeenCalledWith("/onboarding/notifications");
  expect(fakeApi.getRequests(updateMe)).toEqual([]);
});

test.each([
  ["Full details", "Colleagues see: Theo’s dentist, Maple Dental"],
  ["Private", "Colleagues see: Private event"],
  ["Generic", "Colleagues see: Busy"],
])("the preview of %s reads %j", async (privacyLabel, expectedLabel) => {
  await userEvent.press(screen.getByRole("radio", { name: privacyLabel }));

  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

test.each([" ", "x".repeat(41)])("the generic title %j disables Continue", async (title) => {
  await userEvent.paste(screen.getByLabelText("Show as"), title);

  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});
