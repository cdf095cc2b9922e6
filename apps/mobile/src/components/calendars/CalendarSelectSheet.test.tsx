import { screen, userEvent } from "@testing-library/react-native";

import { listAccounts, type AccountResponse } from "~/api/generated";
import { createAccount, createCalendar, createWorkAccount } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { renderWithProviders } from "~/testing/render-with-providers";
import { CalendarSelectSheet } from "./CalendarSelectSheet";

const onSelect = jest.fn();

function renderSheet(accounts: AccountResponse[]) {
  fakeApi.setResponse(listAccounts, accounts);
  renderWithProviders(
    <CalendarSelectSheet
      title="Calendar"
      selectedId={null}
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );
}

test("reports the chosen calendar", async () => {
  renderSheet([createAccount(), createWorkAccount()]);

  await userEvent.press(await screen.findByRole("radio", { name: "Work" }));

  expect(onSelect).toHaveBeenCalledWith("calendar-work");
});

test("omits read-only calendars", async () => {
  renderSheet([createAccount({ calendars: [createCalendar({ writable: false })] })]);

  expect(await screen.findByText("No calendar to add to")).toBeVisible();
});

test("a signed-out account's calendar cannot be chosen", async () => {
  renderSheet([createWorkAccount({ status: "needs_reauth" })]);

  await screen.findByText("Reconnect to add");
  expect(screen.queryByRole("radio")).toBeNull();
});
