import { screen, userEvent } from "@testing-library/react-native";

import { pressButton } from "~/testing/press-button";
import { createSpan } from "~/testing/review-factories";
import { createEvent } from "~/testing/upcoming-factories";
import { renderUpcoming } from "~/testing/upcoming-screen";

async function goToFebruaryEvent() {
  const laterEvent = createEvent({
    title: "Concert",
    ...createSpan("18:00", "19:00", "2027-02-18"),
  });
  renderUpcoming({ events: [createEvent(), laterEvent] });
  await pressButton("Go to a date");
  await pressButton("Next month");
  await userEvent.press(
    await screen.findByRole("radio", { name: "Thursday, February 18, 1 event" }),
  );
}

test("starts the list at the chosen date", async () => {
  await goToFebruaryEvent();

  expect(await screen.findByText("Concert")).toBeVisible();
  expect(screen.queryByText("Dentist")).toBeNull();
});

test("returns to today", async () => {
  await goToFebruaryEvent();

  await pressButton(/Back to today/);

  expect(await screen.findByText("Dentist")).toBeVisible();
});

test("offers no month before the current one", async () => {
  renderUpcoming({});

  await pressButton("Look further ahead");

  expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
});
