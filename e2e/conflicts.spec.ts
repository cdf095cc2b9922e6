import {
  addEventsFromText,
  buildGoogleAccount,
  buildWorkAccount,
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
  setPickerValue,
  test,
  type NewFakeEvent,
} from "./support";
import { buildScheduleText, waitForOnlyCapture } from "./support/capture-steps";
import { reviewText, typeCapture } from "./support/review";

const friday = getNextWeekday("Friday");
const dentistNote = `Dentist ${formatDate(friday)} at 3:30pm`;

function createBusyParent(meeting: Partial<NewFakeEvent> = {}) {
  const workAccount = buildWorkAccount([
    { title: "Budget review", start: `${friday}T15:00`, ...meeting },
  ]);
  return createParent({ accounts: [buildGoogleAccount(), workAccount] });
}

test("acceptance check 2: a Google draft shows its overlap with an Outlook event", async ({
  page,
}) => {
  await openApp(page, await createBusyParent());

  await typeCapture(page, dentistNote);

  const card = getCard(page, "Dentist");
  await expect(getButton(card, "Calendar: Family")).toBeVisible();
  await expect(card).toContainText("Overlaps 30 min");
  await expect(card).toContainText("with Budget review · Work (Outlook)");
});

test("a private event is shown as Busy", async ({ page }) => {
  await reviewText(page, await createBusyParent({ isPrivate: true }), dentistNote);

  await expect(getCard(page, "Dentist")).toContainText("with Busy · Work (Outlook)");
  await expect(getCard(page, "Dentist")).not.toContainText("Budget review");
});

test("Add anyway keeps the overlapping time", async ({ page }) => {
  const dana = await createBusyParent();
  await reviewText(page, dana, dentistNote);

  await getButton(page, "Add anyway").click();
  await getButton(page, "Add 1 event").click();

  await expect
    .poll(() => dana.listProviderEvents("Family"))
    .toMatchObject([{ start: `${friday}T15:30` }]);
});

test("a free time moves the event with one tap", async ({ page }) => {
  const dana = await createBusyParent();
  await reviewText(page, dana, dentistNote);

  await getButton(page, "Move to 4:00 PM").click();
  await getButton(page, "Add 1 event").click();

  await expect
    .poll(() => dana.listProviderEvents("Family"))
    .toMatchObject([{ start: `${friday}T16:00`, end: `${friday}T17:00` }]);
});

test("Change time checks each new time before it is saved", async ({ page }) => {
  await reviewText(page, await createBusyParent(), dentistNote);
  await getButton(page, "Change time").click();
  const sheet = page.getByRole("dialog", { name: "Change time" });

  await setPickerValue(page, "Start time", "15:45");
  await expect(sheet).toContainText("Overlaps 15 min");

  await setPickerValue(page, "Start time", "17:00");
  await expect(sheet).toContainText("No conflicts in 2 calendars");
});

test("Skip leaves the conflicting draft out of the add", async ({ page }) => {
  const dana = await createBusyParent();
  await reviewText(page, dana, `${dentistNote}\nBook club ${formatDate(friday)} at 7pm`);

  await getButton(page, "Skip").click();
  await getButton(page, "Add 1 event").click();

  await expect(getHeading(page, "1 event added")).toBeVisible();
  expect(await listEventTitles(dana, "Family")).toEqual(["Book club"]);
});

test("a series names the later date on which it overlaps", async ({ page }) => {
  const thirdFriday = getNextWeekday("Friday", 2);
  const dana = await createBusyParent({ start: `${thirdFriday}T15:00` });

  await reviewText(page, dana, "Piano every Friday at 3:30pm");

  await expect(getCard(page, "Piano")).toContainText(`On ${formatDate(thirdFriday, "MMM d")}`);
});

test("the one overlapping date of a series can be left out", async ({ page }) => {
  const thirdFriday = getNextWeekday("Friday", 2);
  const dana = await createBusyParent({ start: `${thirdFriday}T15:00` });
  await reviewText(page, dana, "Piano every Friday at 3:30pm");

  await getButton(page, /^Leave out/).click();

  await expect
    .poll(() => waitForOnlyCapture(dana))
    .toMatchObject({ drafts: [{ excludedDates: [thirdFriday], conflictIds: [] }] });
});

test("an unreachable calendar is named as unchecked", async ({ page }) => {
  const dana = await createBusyParent();
  await fakes.addFault(dana.getAccount("microsoft").id, { retryAfterSeconds: 30 });

  // The date lies beyond the range that connecting the account has cached.
  await reviewText(page, dana, `Dentist ${formatDate(getDate(200))} at 3pm`);

  await expect(page.getByText("Couldn’t check Work (Outlook) for conflicts")).toBeVisible();
});

test("a conflict that stops an add is scrolled into view", async ({ page }) => {
  const dana = await createParent();
  await reviewText(page, dana, buildScheduleText(12));
  await page.route("**/captures/*/add", async (route) => {
    await addEventsFromText(dana, `Dentist ${formatDate(getDate(11))} at 4:30pm`);
    await route.continue();
  });

  await getButton(page, "Add 12 events").click();

  await expect(page.getByText("with Dentist")).toBeInViewport();
});
