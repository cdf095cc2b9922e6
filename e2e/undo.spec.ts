import {
  addEventsFromText,
  captureText,
  createCouple,
  createParent,
  expect,
  formatDate,
  getButton,
  getCard,
  getDate,
  getHeading,
  listEventTitles,
  test,
} from "./support";
import { openReview, reviewText } from "./support/review";

const dentistNote = `Dentist ${formatDate(getDate(4))} at 3pm`;

test("Undo removes the events, blocks and copies of that add and nothing else", async ({
  page,
}) => {
  const { dana, sam } = await createCouple([{ title: "Standup", start: `${getDate(2)}T09:00` }]);
  const listAllTitles = async () => ({
    family: await listEventTitles(dana, "Family"),
    work: await listEventTitles(dana, "Work"),
    partner: await listEventTitles(sam, "Family"),
  });
  await addEventsFromText(dana, `Haircut ${formatDate(getDate(3))} at 11am`);
  await reviewText(page, dana, `${dentistNote}\nBook club ${formatDate(getDate(5))} at 7pm`);
  await getButton(page, "Add 2 events").click();
  await expect(getHeading(page, "2 events added")).toBeVisible();
  await expect.poll(listAllTitles).toEqual({
    family: ["Haircut", "Dentist", "Book club"],
    work: ["Standup", "Busy", "Busy", "Busy"],
    partner: ["Haircut", "Dentist", "Book club"],
  });

  await getButton(page, "Undo").click();

  await expect
    .poll(listAllTitles)
    .toEqual({ family: ["Haircut"], work: ["Standup", "Busy"], partner: ["Haircut"] });
});

test("an undone draft returns to Review and can be added again", async ({ page }) => {
  const dana = await createParent();
  await openReview(page, dana, await addEventsFromText(dana, dentistNote));

  await getButton(page, "Undo").click();
  await expect(getCard(page, "Dentist")).toBeVisible();
  await getButton(page, "Add 1 event").click();

  await expect(getHeading(page, "1 event added")).toBeVisible();
  await expect.poll(() => listEventTitles(dana, "Family")).toEqual(["Dentist"]);
});

test("an automatic add can be undone later from its capture", async ({ page }) => {
  const dana = await createParent();
  await openReview(page, dana, await captureText(dana, dentistNote, { source: "share_text" }));
  await expect(getHeading(page, "Added to Family")).toBeVisible();

  await getButton(page, "Undo").click();

  await expect.poll(() => listEventTitles(dana, "Family")).toEqual([]);
});
