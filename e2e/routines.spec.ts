import {
  api,
  buildGoogleAccount,
  buildWorkAccount,
  createParent,
  expect,
  getButton,
  getCard,
  getDate,
  getHeading,
  openApp,
  setPickerValue,
  test,
} from "./support";
import { waitForOnlyCapture } from "./support/capture-steps";
import { saveSwimTerm } from "./support/routines";

test("acceptance check 9: after-school pickup becomes a weekly draft on weekdays", async ({
  page,
}) => {
  const dana = await createParent();
  await openApp(page, dana);
  await page.getByRole("tab", { name: "Routines" }).click();
  await getButton(page, "After-school pickup, Weekdays · 3:15 PM · 20 min").click();

  await getButton(page, "Apply routine").click();

  const draftCard = getCard(page, "After-school pickup");
  await expect(draftCard).toContainText("3:15 – 3:35 PM");
  await expect(getButton(draftCard, "Repeat: Every weekday")).toBeVisible();
  expect((await waitForOnlyCapture(dana)).drafts).toMatchObject([
    { recurrence: { frequency: "weekly", weekdays: ["MO", "TU", "WE", "TH", "FR"] } },
  ]);
});

test("the form's title, days, time, duration and end date reach the draft", async ({ page }) => {
  const dana = await createParent();
  await openApp(page, dana, { path: "/routine/sports-practice" });
  await page.getByRole("textbox", { name: "Event title" }).fill("Judo");
  await page.getByRole("checkbox", { name: "Tuesday" }).click();
  await getButton(page, /^Starts/).click();
  await setPickerValue(page, "Start time", "16:15");
  await page.getByRole("radio", { name: "30 min" }).click();
  await getButton(page, "Done").click();
  await getButton(page, /^Until/).click();
  await page.getByRole("radio", { name: "A date" }).click();
  await setPickerValue(page, "Last date", getDate(40));
  await getButton(page, "Done").click();

  await getButton(page, "Apply routine").click();

  await expect(getCard(page, "Judo")).toContainText("4:15 – 4:45 PM");
  expect((await waitForOnlyCapture(dana)).drafts).toMatchObject([
    { recurrence: { weekdays: ["TH"], until: getDate(40) } },
  ]);
});

test("the preview names a conflict on another account", async ({ page }) => {
  const meeting = { title: "Budget review", start: `${getDate(2)}T19:00` };
  const dana = await createParent({
    accounts: [buildGoogleAccount(), buildWorkAccount([meeting])],
  });

  await openApp(page, dana, { path: "/routine/bedtime-story" });

  await expect(page.getByText("Overlaps Budget review")).toBeVisible();
});

test("an own routine with three events gives three drafts", async ({ page }) => {
  const dana = await createParent();
  await saveSwimTerm(dana);
  await openApp(page, dana, { path: "/routines" });
  await getButton(page, /^Swim term/).click();

  await getButton(page, "Apply routine").click();

  await expect(getButton(page, "Add 3 events")).toBeVisible();
});

test("an own routine can be renamed", async ({ page }) => {
  const dana = await createParent();
  await openApp(page, dana, { path: `/routine/${(await saveSwimTerm(dana)).id}` });
  await getButton(page, "Routine options").click();
  await getButton(page, "Rename").click();
  await page.getByRole("textbox", { name: "Routine name" }).fill("Spring swimming");

  await getButton(page, "Save name").click();

  await expect(getHeading(page, "Spring swimming")).toBeVisible();
});

test("a deleted routine leaves the gallery", async ({ page }) => {
  const dana = await createParent();
  const routine = await saveSwimTerm(dana);
  await openApp(page, dana, { path: "/routines" });
  await getButton(page, /^Swim term/).click();
  await getButton(page, "Routine options").click();
  await getButton(page, "Delete").click();

  await getButton(page, "Delete routine").click();

  await expect(getHeading(page, "Ready-made")).toBeVisible();
  await expect(getHeading(page, "Yours")).toBeHidden();
  expect((await api.listRoutines({ client: dana.client })).data).not.toContainEqual(routine);
});
