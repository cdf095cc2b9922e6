import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { createSpan } from "~/testing/review-factories";
import { RemindersSheet } from "./RemindersSheet";

function renderSheet(reminderMinutes: number[], span = createSpan()) {
  const onSave = jest.fn();
  renderWithProviders(
    <RemindersSheet
      eventTitle="Dentist"
      span={span}
      reminderMinutes={reminderMinutes}
      onSave={onSave}
      onClose={jest.fn()}
    />,
  );
  return onSave;
}

async function addCustomReminder(amount: string, unitName: string) {
  await pressButton(/Custom reminder/);
  fireEvent.changeText(screen.getByLabelText("How long before"), amount);
  await userEvent.press(screen.getByRole("radio", { name: unitName }));
  await pressButton("Add reminder");
}

test("a sixth reminder cannot be checked", () => {
  renderSheet([0, 10, 30, 60, 1440]);

  expect(screen.getByRole("checkbox", { name: /2 days before/ })).toBeDisabled();
});

test("a custom reminder is saved in minutes", async () => {
  const onSave = renderSheet([1440]);

  await addCustomReminder("3", "Hours");
  await pressButton("Done");

  expect(onSave).toHaveBeenCalledWith([180, 1440]);
});

test.each([
  ["5", "A reminder can be up to 4 weeks before."],
  ["1.5", "Enter a whole number."],
  ["", "Enter a whole number."],
])("a custom reminder of %j weeks is refused", async (amount, expectedMessage) => {
  renderSheet([]);

  await addCustomReminder(amount, "Weeks");

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test("an all-day event offers a reminder on the evening before", async () => {
  const onSave = renderSheet([], { start: "2027-01-15", end: "2027-01-16", allDay: true });

  await userEvent.press(screen.getByText("Thu 6:00 PM"));
  await pressButton("Done");

  expect(onSave).toHaveBeenCalledWith([360]);
});
