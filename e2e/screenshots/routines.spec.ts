import {
  createParent,
  expect,
  formatDate,
  getButton,
  getDate,
  getHeading,
  getStackUrl,
  openApp,
  PHONE_VIEWPORT,
  saveScreenshot,
  setPickerValue,
  SMALL_PHONE_VIEWPORT,
  test,
} from "../support";
import { buildAgendaAccounts } from "../support/example-agenda";
import { saveSwimTerm } from "../support/routines";

test("gallery and own routine", async ({ page }) => {
  const dana = await createParent({ accounts: buildAgendaAccounts() });
  await saveSwimTerm(dana);
  await openApp(page, dana, { path: "/routines" });
  await expect(getHeading(page, "Yours")).toBeVisible();
  await saveScreenshot(page, "routines/gallery");
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(page, "routines/gallery-small");
  await page.setViewportSize(PHONE_VIEWPORT);

  await getButton(page, /^Swim term/).click();
  await expect(page.getByText("Repeats weekly", { exact: true })).toBeVisible();
  await saveScreenshot(page, "routines/form-several-events");
  await getButton(page, "Routine options").click();
  await saveScreenshot(page, "routines/menu");
  await getButton(page, "Rename").click();
  await saveScreenshot(page, "routines/rename");
  await getButton(page, "Save name").click();
  await getButton(page, "Routine options").click();
  await getButton(page, "Delete").click();
  await saveScreenshot(page, "routines/delete");
});

test("form", async ({ page, context }) => {
  const dana = await createParent({ accounts: buildAgendaAccounts() });
  await openApp(page, dana, { path: "/routine/after-school-pickup" });
  await page.getByRole("textbox", { name: "Event title" }).fill("Pick up Mia and Theo");
  await getButton(page, /^Starts/).click();
  await saveScreenshot(page, "routines/time");
  await getButton(page, "Done").click();
  await getButton(page, /^Until/).click();
  await page.getByRole("radio", { name: "A date" }).click();
  await saveScreenshot(page, "routines/end-date");
  await getButton(page, "Done").click();

  await expect(page.getByText(/more, until/)).toBeVisible();
  await saveScreenshot(page, "routines/form");
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(page, "routines/form-small");
  await page.setViewportSize(PHONE_VIEWPORT);
  await context.setOffline(true);
  await expect(getButton(page, "Apply routine")).toBeDisabled();
  await saveScreenshot(page, "routines/form-offline");
});

test("invalid form", async ({ page }) => {
  await openApp(page, await createParent(), { path: "/routine/meal-planning" });
  await page.getByRole("checkbox", { name: "Sunday" }).click();
  await saveScreenshot(page, "routines/form-no-days");

  await page.getByRole("checkbox", { name: formatDate(getDate(3), "EEEE") }).click();
  await getButton(page, /^Until/).click();
  await page.getByRole("radio", { name: "A date" }).click();
  await setPickerValue(page, "Last date", getDate(1));
  await getButton(page, "Done").click();
  await expect(page.getByText("Pick a later end to see the dates.")).toBeVisible();
  await saveScreenshot(page, "routines/form-early-end");
});

test("loading and offline gallery", async ({ page, context }) => {
  // The request is never answered.
  await page.route(`${getStackUrl("API")}/routines`, () => undefined);
  await openApp(page, await createParent(), { path: "/routines" });
  await expect(getHeading(page, "Routines")).toBeVisible();
  await saveScreenshot(page, "routines/loading");

  await context.setOffline(true);
  await expect(getHeading(page, "Can’t show routines yet")).toBeVisible();
  await saveScreenshot(page, "routines/offline");
});
