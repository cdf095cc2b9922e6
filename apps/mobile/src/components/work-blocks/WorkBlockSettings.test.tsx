import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { listAccounts, updateMe, type UserChanges, type UserResponse } from "~/api/generated";
import { createCalendar, createUser, createWorkAccount } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { WorkBlockSettings } from "./WorkBlockSettings";

async function renderSettings(userOverrides: Partial<UserResponse> = {}) {
  const user = createUser({ workCalendarId: "calendar-work", ...userOverrides });
  fakeApi.setResponse(updateMe, user);
  renderWithProviders(<WorkBlockSettings />, { user });
  await screen.findByText(/\(Outlook\)|None/);
}

function expectSavedChanges(body: UserChanges) {
  return waitFor(() => expect(fakeApi.getRequests(updateMe)).toEqual([{ body }]));
}

beforeEach(() => fakeApi.setResponse(listAccounts, [createWorkAccount()]));

test("hides the privacy rows without a work calendar", async () => {
  await renderSettings({ workCalendarId: null });

  expect(screen.queryByRole("radio")).toBeNull();
});

test("saves a typed title when the screen closes", async () => {
  await renderSettings();
  fireEvent.changeText(screen.getByLabelText("Show as"), "Out");

  screen.unmount();

  await expectSavedChanges({ genericTitle: "Out" });
});

test("explains a title of more than 40 characters instead of saving it", async () => {
  await renderSettings();

  await userEvent.paste(screen.getByLabelText("Show as"), "x".repeat(41));

  expect(screen.getByRole("alert")).toHaveTextContent("Keep it to 40 characters.");
  expect(fakeApi.getRequests(updateMe)).toEqual([]);
});

test("reverts the privacy mode when saving fails", async () => {
  await renderSettings();
  fakeApi.setNetworkError(updateMe);

  await userEvent.press(screen.getByRole("radio", { name: "Full details" }));

  await screen.findByText("That wasn’t saved");
  expect(screen.getByRole("radio", { name: "Generic" })).toBeChecked();
});

test("previews the generic title on a calendar without private events", async () => {
  const calendar = createCalendar({ id: "calendar-work", supportsPrivateEvents: false });
  fakeApi.setResponse(listAccounts, [createWorkAccount({ calendars: [calendar] })]);

  await renderSettings({ workPrivacy: "private" });

  expect(screen.getByLabelText("Colleagues see: Busy")).toBeVisible();
});

test("saves the work days and hours", async () => {
  await renderSettings();

  await pressButton("When");
  await userEvent.press(screen.getByRole("switch", { name: "Work hours only" }));
  await userEvent.press(screen.getByRole("checkbox", { name: "Friday" }));
  fireEvent(screen.getByLabelText("Work ends"), "change", new Date(2027, 0, 11, 15, 30));
  await pressButton("Save");

  await expectSavedChanges({
    workHoursOnly: true,
    workDays: ["MO", "TU", "WE", "TH"],
    workStartTime: "09:00",
    workEndTime: "15:30",
  });
});
