import {
  addEventsFromText,
  buildGoogleAccount,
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

const concertNote = `Spring concert ${formatDate(getDate(8))} at 6pm`;
const newsletter = [`Book fair ${formatDate(getDate(5))} at 9am`, concertNote].join("\n");

test("the same newsletter shared twice adds nothing the second time, and says so", async ({
  page,
}) => {
  const dana = await createParent();
  await captureText(dana, newsletter, { source: "share_text" });

  await openReview(page, dana, await captureText(dana, newsletter, { source: "share_text" }));

  await expect(getHeading(page, "Nothing new to add")).toBeVisible();
  await expect(page.getByText("Already on Family")).toHaveCount(2);
  expect(await listEventTitles(dana, "Family")).toEqual(["Book fair", "Spring concert"]);
});

test("a draft that is already on a calendar starts unchecked", async ({ page }) => {
  const dana = await createParent({
    accounts: [buildGoogleAccount([{ title: "Book Fair", start: `${getDate(5)}T09:00` }])],
  });

  await reviewText(page, dana, newsletter);

  await expect(getCard(page, "Book fair")).toContainText("Already on Family");
  await expect(page.getByRole("checkbox", { name: "Book fair" })).not.toBeChecked();
  await expect(getButton(page, "Add 1 event")).toBeEnabled();
});

test("a draft that the partner has shared names the partner", async ({ page }) => {
  const { dana, sam } = await createCouple();
  await addEventsFromText(sam, concertNote);

  await reviewText(page, dana, newsletter);

  await expect(getCard(page, "Spring concert")).toContainText("Sam already added this");
});

test("another child's event at the same time is a conflict, not a duplicate", async ({ page }) => {
  const dana = await createParent();
  await addEventsFromText(dana, `Mia swim ${formatDate(getDate(5))} at 5pm`);

  await reviewText(page, dana, `Theo swim ${formatDate(getDate(5))} at 5pm`);

  await expect(getCard(page, "Theo swim")).toContainText("with Mia swim");
});

test("both partners adding the same flyer at once leaves one event on each calendar", async ({
  page,
  secondPage,
}) => {
  const { dana, sam } = await createCouple();
  await reviewText(page, dana, concertNote);
  await reviewText(secondPage, sam, concertNote);
  const addButtons = [page, secondPage].map((phone) => getButton(phone, "Add 1 event"));
  for (const button of addButtons) await expect(button).toBeEnabled();

  // Each request is held until both partners have tapped.
  const heldRequests: (() => Promise<void>)[] = [];
  for (const phone of [page, secondPage]) {
    await phone.route(
      "**/captures/*/add",
      (route) => void heldRequests.push(() => route.continue()),
    );
  }
  for (const button of addButtons) await button.click();
  await expect.poll(() => heldRequests).toHaveLength(2);
  await Promise.all(heldRequests.map((sendRequest) => sendRequest()));

  for (const phone of [page, secondPage]) {
    await expect(getHeading(phone, /^(1 event added|Nothing new to add)$/)).toBeVisible();
  }
  await expect.poll(() => listEventTitles(dana, "Family")).toEqual(["Spring concert"]);
  await expect.poll(() => listEventTitles(sam, "Family")).toEqual(["Spring concert"]);
});
