import {
  createParent,
  expect,
  fakes,
  formatDate,
  getButton,
  getCard,
  getDate,
  getHeading,
  getNextWeekday,
  listEventTitles,
  openApp,
  setDeviceTime,
  setPickerValue,
  test,
} from "./support";
import { buildScheduleText } from "./support/capture-steps";
import { getExampleDate } from "./support/example-agenda";
import { reviewText, typeCapture } from "./support/review";

const friday = getNextWeekday("Friday");
const dentistNote = `Dentist ${formatDate(friday)} at 3pm`;

test("acceptance check 1: a typed note reaches Upcoming and the provider's calendar", async ({
  page,
}) => {
  // On a Friday morning the note would mean that day, so the phone's clock is set to a Monday.
  const nextFriday = getExampleDate(4);
  await setDeviceTime(page, `${getExampleDate(0)}T09:41`);
  const dana = await createParent();
  await openApp(page, dana);

  await typeCapture(page, "Dentist Friday 3pm");

  await expect(getHeading(page, "1 event found")).toBeVisible();
  await expect(getCard(page, "Dentist")).toContainText(
    new RegExp(`${formatDate(nextFriday, "EEE, MMM d")},.* 3 – 4 PM`),
  );

  await getButton(page, "Add 1 event").click();

  await expect(getHeading(page, "1 event added")).toBeVisible();
  expect(await dana.listProviderEvents("Family")).toMatchObject([
    { title: "Dentist", start: `${nextFriday}T15:00`, end: `${nextFriday}T16:00` },
  ]);

  await getButton(page, "Done").click();

  await expect(getHeading(page, "Upcoming")).toBeVisible();
  await expect(getButton(page, /Dentist/)).toBeVisible();
});

test("a double tap on Add leaves one event", async ({ page }) => {
  const dana = await createParent();
  await reviewText(page, dana, dentistNote);

  await getButton(page, "Add 1 event").dblclick({ delay: 100, position: { x: 60, y: 20 } });

  await expect(getHeading(page, "1 event added")).toBeVisible();
  expect(await listEventTitles(dana, "Family")).toEqual(["Dentist"]);
});

test("edited details and reminders reach the calendar", async ({ page }) => {
  const dana = await createParent();
  await reviewText(page, dana, dentistNote);

  await getButton(page, "Edit Dentist").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Theo’s dentist");
  await page.getByRole("textbox", { name: "Place" }).fill("Harbor Dental");
  await getButton(page, "Done").click();
  await getButton(page, /^Reminders:/).click();
  await page.getByRole("checkbox", { name: "1 day before" }).click();
  await getButton(page.getByRole("dialog", { name: "Reminders" }), "Done").click();
  await getButton(page, "Add 1 event").click();

  await expect
    .poll(() => dana.listProviderEvents("Family"))
    .toMatchObject([
      { title: "Theo’s dentist", location: "Harbor Dental", reminderMinutes: [1440] },
    ]);
});

test("a repeat set in Review reaches the calendar without its skipped date", async ({ page }) => {
  const dana = await createParent();
  const lastFriday = getNextWeekday("Friday", 2);
  await reviewText(page, dana, dentistNote);

  await getButton(page, "Repeat: No repeat").click();
  await page.getByRole("radio", { name: "Weekly" }).click();
  await page.getByRole("radio", { name: "On a date" }).click();
  await setPickerValue(page, "Last date", lastFriday);
  await getButton(page, "Skip a date").click();
  await setPickerValue(page, "Date to skip", getNextWeekday("Friday", 1));
  await getButton(page, "Done").click();
  await getButton(page, "Add 1 event").click();

  const { providerCalendarId } = dana.getCalendar("Family");
  await expect
    .poll(() => fakes.listOccurrences(providerCalendarId, friday, getNextWeekday("Friday", 6)))
    .toMatchObject([{ start: `${friday}T15:00` }, { start: `${lastFriday}T15:00` }]);
});

test("an edit made offline is part of the add after reconnecting", async ({ page, context }) => {
  const dana = await createParent();
  await reviewText(page, dana, dentistNote);
  await getButton(page, "Edit Dentist").click();

  await context.setOffline(true);
  await page.getByRole("textbox", { name: "Title" }).fill("Orthodontist");
  await getButton(page, "Done").click();

  await expect(getCard(page, "Orthodontist")).toBeVisible();
  await expect(getButton(page, "Add 1 event")).toBeDisabled();

  await context.setOffline(false);
  await getButton(page, "Add 1 event").click();

  await expect.poll(() => listEventTitles(dana, "Family")).toEqual(["Orthodontist"]);
});

test("one draft of many can be added after Uncheck all", async ({ page }) => {
  const dana = await createParent();
  await reviewText(page, dana, buildScheduleText(8));

  await getButton(page, "Uncheck all").click();
  await page.getByRole("checkbox").first().click();
  await getButton(page, "Add 1 event").click();

  await expect(getHeading(page, "1 event added")).toBeVisible();
  expect(await dana.listProviderEvents("Family")).toMatchObject([{ start: `${getDate(2)}T16:00` }]);
});

test("correcting a text without a date gives a draft", async ({ page }) => {
  await reviewText(page, await createParent(), "Book the dentist");

  await getButton(page, "Correct the text").click();
  await page.getByRole("textbox", { name: "What you wrote" }).fill(dentistNote);
  await getButton(page, "Find events again").click();

  await expect(getCard(page, "Dentist")).toContainText("3 – 4 PM");
});

test("an event can be added by hand when none was found", async ({ page }) => {
  const dana = await createParent();
  await reviewText(page, dana, "Book the dentist");

  await getButton(page, "Add an event by hand").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Dentist");
  await setPickerValue(page, "Start date", friday);
  await setPickerValue(page, "Start time", "15:00");
  await getButton(page, "Review event").click();
  await getButton(page, "Add 1 event").click();

  await expect
    .poll(() => dana.listProviderEvents("Family"))
    .toMatchObject([{ title: "Dentist", start: `${friday}T15:00`, end: `${friday}T16:00` }]);
});

test("the focused field stays above the footer when its sheet shrinks", async ({ page }) => {
  await reviewText(page, await createParent(), dentistNote);
  await getButton(page, "Edit Dentist").click();
  const notesField = page.getByRole("textbox", { name: "Notes" });
  await notesField.click();

  // The preview has no keyboard, so the window takes the height that one would leave.
  await page.setViewportSize({ width: 390, height: 360 });

  await expect(notesField).toBeInViewport({ ratio: 1 });
});
