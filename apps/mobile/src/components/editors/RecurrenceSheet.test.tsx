import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { checkSchedule, type RecurrenceRule } from "~/api/generated";
import { fakeApi } from "~/testing/fake-api";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { createRule, createScheduleCheck, createSpan } from "~/testing/review-factories";
import { RecurrenceSheet } from "./RecurrenceSheet";

function renderSheet(recurrence: RecurrenceRule | null, excludedDates: string[] = []) {
  const onSave = jest.fn();
  renderWithProviders(
    <RecurrenceSheet
      subject={{ draftId: "draft-1" }}
      eventTitle="Piano"
      schedule={{ ...createSpan(), recurrence, excludedDates }}
      onSave={onSave}
      onClose={jest.fn()}
    />,
  );
  return onSave;
}

const getDoneButton = () => screen.getByRole("button", { name: "Done" });

beforeEach(() => fakeApi.setResponse(checkSchedule, createScheduleCheck({ occurrenceCount: 20 })));

test("Weekly starts with the weekday of the event", async () => {
  const onSave = renderSheet(null);

  await userEvent.press(screen.getByRole("radio", { name: "Weekly" }));
  await userEvent.press(getDoneButton());

  expect(onSave).toHaveBeenCalledWith({
    recurrence: createRule({ weekdays: ["FR"] }),
    excludedDates: [],
  });
});

test("a number of times replaces the last date", async () => {
  const onSave = renderSheet(createRule({ until: "2027-06-01" }));

  await userEvent.press(screen.getByRole("radio", { name: "After a number of times" }));
  await userEvent.press(getDoneButton());

  expect(onSave).toHaveBeenCalledWith({ recurrence: createRule({ count: 10 }), excludedDates: [] });
});

test("a skipped date is saved as its local day", async () => {
  const onSave = renderSheet(createRule());

  await pressButton("Skip a date");
  fireEvent(screen.getByLabelText("Date to skip"), "change", new Date("2027-01-29T23:30"));

  await userEvent.press(getDoneButton());

  expect(onSave).toHaveBeenCalledWith({
    recurrence: createRule(),
    excludedDates: ["2027-01-29"],
  });
});

test("a skipped date can be restored", async () => {
  const onSave = renderSheet(createRule(), ["2027-01-29", "2027-02-19"]);

  await pressButton(/^Don’t skip Fri, Jan 29/);
  await userEvent.press(getDoneButton());

  expect(onSave).toHaveBeenCalledWith({ recurrence: createRule(), excludedDates: ["2027-02-19"] });
});

test("a skipped date that is no occurrence is pointed out", async () => {
  renderSheet(createRule(), ["2027-01-28"]);

  expect(await screen.findByText("It doesn’t repeat on this day")).toBeVisible();
});

test("the summary has the server's occurrence count", async () => {
  renderSheet(createRule({ until: "2027-06-01" }));

  expect(await screen.findByText(/^Every Friday until Jun 1.* · 20 times$/)).toBeVisible();
});

test("a weekly rule without a day cannot be saved", async () => {
  renderSheet(createRule());

  await userEvent.press(screen.getByRole("checkbox", { name: "Friday" }));

  expect(screen.getByText("Pick at least one day.")).toBeVisible();
  expect(getDoneButton()).toBeDisabled();
});

test("a rule that the server refuses cannot be saved", async () => {
  const message = "The repeat ends before it starts.";
  fakeApi.setError(checkSchedule, {
    status: 422,
    code: "invalid_field",
    message,
    fieldErrors: { recurrence: message },
  });
  renderSheet(createRule());

  expect(await screen.findByText(message)).toBeVisible();
  expect(getDoneButton()).toBeDisabled();
});
