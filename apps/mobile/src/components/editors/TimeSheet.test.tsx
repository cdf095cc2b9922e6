import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { checkSchedule } from "~/api/generated";
import { fakeApi } from "~/testing/fake-api";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import {
  createCheck,
  createConflict,
  createScheduleCheck,
  createSpan,
  WORK_CALENDAR,
} from "~/testing/review-factories";
import { TimeSheet } from "./TimeSheet";

const FREE_TIME = createSpan("16:00", "17:00");

function renderSheet(check = createCheck(), isOnline = true) {
  const onSave = jest.fn();
  fakeApi.setHandler(checkSchedule, ({ body }) =>
    createScheduleCheck(body.span?.start === FREE_TIME.start ? {} : { check }),
  );
  renderWithProviders(
    <TimeSheet
      subject={{ draftId: "draft-1" }}
      eventTitle="Dentist"
      span={createSpan()}
      onSave={onSave}
      onClose={jest.fn()}
    />,
    { isOnline },
  );
  return onSave;
}

test("a free time is checked again and saved", async () => {
  const onSave = renderSheet(
    createCheck({ conflicts: [createConflict()], freeTimes: [FREE_TIME] }),
  );

  await userEvent.press(await screen.findByRole("radio", { name: "4:00 PM" }));
  await screen.findByText("No conflicts in 2 calendars");
  await pressButton("Move to 4:00 PM");

  expect(onSave).toHaveBeenCalledWith(FREE_TIME);
});

test("an unverified calendar is not reported as free", async () => {
  renderSheet(createCheck({ calendars: [{ calendar: WORK_CALENDAR, status: "unverified" }] }));

  expect(await screen.findByText("Couldn’t check Work (Outlook) for conflicts")).toBeVisible();
  expect(screen.queryByText(/No conflicts/)).toBeNull();
});

test("says that nothing is checked offline", () => {
  renderSheet(createCheck(), false);

  expect(screen.getByText("Can’t check for conflicts right now")).toBeVisible();
});

test("an end before the start cannot be saved", async () => {
  renderSheet();

  fireEvent(screen.getByLabelText("End time"), "change", new Date("2027-01-15T14:00"));

  expect(await screen.findByText("It has to end after it starts.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
});

test("All day saves dates with an exclusive end", async () => {
  const onSave = renderSheet();

  await userEvent.press(screen.getByRole("switch", { name: "All day" }));
  await pressButton("Done");

  expect(onSave).toHaveBeenCalledWith({ start: "2027-01-15", end: "2027-01-16", allDay: true });
});

test("switching All day on and off changes nothing", async () => {
  const onSave = renderSheet();

  await userEvent.press(screen.getByRole("switch", { name: "All day" }));
  await userEvent.press(screen.getByRole("switch", { name: "All day" }));
  await pressButton("Done");

  expect(onSave).not.toHaveBeenCalled();
});
