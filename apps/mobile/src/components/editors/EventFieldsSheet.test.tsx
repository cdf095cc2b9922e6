import { screen, userEvent } from "@testing-library/react-native";

import { pressButton } from "~/testing/press-button";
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
  await pressButton("Done");

  expect(onSave).toHaveBeenCalledWith({ title: "Dentist", location: null, notes: null });
});

test("an empty title is refused", async () => {
  const { onSave } = renderSheet();

  await userEvent.clear(screen.getByLabelText("Title"));
  await pressButton("Done");

  expect(await screen.findByText("Give it a title.")).toBeVisible();
  expect(onSave).not.toHaveBeenCalled();
});

test("closing asks before it discards typed text", async () => {
  const { onClose } = renderSheet();
  await userEvent.type(screen.getByLabelText("Notes"), "Bring the form");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeVisible();
  expect(onClose).not.toHaveBeenCalled();
});

test("Keep editing returns to the typed text", async () => {
  renderSheet();
  await userEvent.type(screen.getByLabelText("Notes"), "Bring the form");
  await pressButton("Close");

  await pressButton("Keep editing");

  expect(screen.getByDisplayValue("Bring the form")).toBeVisible();
});
