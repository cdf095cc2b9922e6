import {
  addEventsFromText,
  captureText,
  createParent,
  expect,
  fakes,
  formatDate,
  getButton,
  getCard,
  getHeading,
  getNextWeekday,
  test,
  type Parent,
} from "./support";
import { openReview, reviewText } from "./support/review";

const tuesday = getNextWeekday("Tuesday", 1);
const followingTuesday = getNextWeekday("Tuesday", 2);
const wednesday = getNextWeekday("Wednesday", 1);
const moveMessage = `Swim practice on ${formatDate(tuesday)} is moved to ${formatDate(wednesday)} at 6pm`;

async function createSwimParent() {
  const dana = await createParent();
  await addEventsFromText(
    dana,
    `Swim practice every Tuesday at 5pm from ${formatDate(tuesday)} until ${formatDate(followingTuesday)}`,
  );
  return dana;
}

async function listPracticeStarts(parent: Parent) {
  const { providerCalendarId } = parent.getCalendar("Family");
  const occurrences = await fakes.listOccurrences(
    providerCalendarId,
    getNextWeekday("Monday"),
    getNextWeekday("Monday", 5),
  );
  return occurrences.map(({ start }) => start);
}

test("a shared move waits in Review instead of being applied", async ({ page }) => {
  const dana = await createSwimParent();

  await openReview(page, dana, await captureText(dana, moveMessage, { source: "share_text" }));

  await expect(getCard(page, "Move Swim practice?")).toContainText("6:00 – 7:00 PM");
  expect(await listPracticeStarts(dana)).toEqual([`${tuesday}T17:00`, `${followingTuesday}T17:00`]);
});

test("accepting a move changes that occurrence only", async ({ page }) => {
  const dana = await createSwimParent();
  await reviewText(page, dana, moveMessage);

  await getButton(page, "Move it").click();

  await expect(getHeading(page, "1 event changed")).toBeVisible();
  await expect
    .poll(() => listPracticeStarts(dana))
    .toEqual([`${wednesday}T18:00`, `${followingTuesday}T17:00`]);
});

test("declining a move offers its new time as an ordinary draft", async ({ page }) => {
  await reviewText(page, await createSwimParent(), moveMessage);

  await getButton(page, "Keep as is").click();

  await expect(getCard(page, "Swim practice")).toContainText("6 – 7 PM");
});

test("accepting a cancellation removes that occurrence only", async ({ page }) => {
  const dana = await createSwimParent();
  await reviewText(page, dana, `Swim practice on ${formatDate(followingTuesday)} is cancelled`);

  await getButton(page, "Remove it").click();

  await expect.poll(() => listPracticeStarts(dana)).toEqual([`${tuesday}T17:00`]);
});

test("a move that matches no event is an ordinary draft", async ({ page }) => {
  await reviewText(page, await createParent(), moveMessage);

  await expect(getHeading(page, "1 event found")).toBeVisible();
});
