import { screen, userEvent } from "@testing-library/react-native";

import { renderWithProviders } from "~/testing/render-with-providers";
import { EventFieldsSheet } from "./EventFieldsSheet";

function renderSheet() {
  const callbacks = { onSave: jest.fn(), onClose: jest.fn() };
  renderWithProviders(
    <EventFieldsSheet
      fields={{ title: "Dentist", location: "Harbor Dental", notes: null }}
      {...callbacks}
    />,
  );
  return callbacks;
}

test("a cleared place is saved as null", async () => {
  const { onSave } = renderSheet();

  await userEvent.clear(screen.getByLabelText("Place"));
  await userEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onSave).toHaveBeenCalledWith({ title: "Dentist", location: null, notes: null });
});

test("an empty title is refused", async () => {
  const { onSave } = renderSheet();

  await userEvent.clear(screen.getByLabelText("Title"));
  await userEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(await screen.findByText("Give it a title.")).toBeVisible();
  expect(onSave).not.toHaveBeenCalled();
});

test("closing asks before it discards typed text", async () => {
  const { onClose } = renderSheet();
  await userEvent.type(screen.getByLabelText("Notes"), "Bring the form");

  await userEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(screen.getByText("Discard your changes?")).toBeVisible();
  expect(onClose).not.toHaveBeenCalled();
});
