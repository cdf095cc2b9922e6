import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { listAccounts, updateMe } from "~/api/generated";
import { createAccount, createUser, createWorkAccount } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { DefaultCalendarStep } from "./DefaultCalendarStep";

async function chooseWorkCalendar() {
  fakeApi.setResponse(listAccounts, [createAccount(), createWorkAccount()]);
  renderWithProviders(<DefaultCalendarStep />);
  await userEvent.press(await screen.findByRole("radio", { name: "Work" }));
  await pressButton("Use Work");
}

test("saves the chosen calendar before the next step", async () => {
  fakeApi.setResponse(updateMe, createUser());

  await chooseWorkCalendar();

  await waitFor(() => expect(fakeRouter.push).toHaveBeenCalledWith("/onboarding/work"));
  expect(fakeApi.getRequests(updateMe)).toEqual([{ body: { defaultCalendarId: "calendar-work" } }]);
});

test("stays on the step when saving fails", async () => {
  fakeApi.setNetworkError(updateMe);

  await chooseWorkCalendar();

  await screen.findByRole("alert");
  expect(fakeRouter.push).not.toHaveBeenCalled();
});
