import {
  addEventsFromText,
  api,
  createCouple,
  expect,
  fakes,
  formatDate,
  getButton,
  saveScreenshot,
  SMALL_PHONE_VIEWPORT,
  test,
} from "../support";
import { createExampleParent, getExampleDate, openExampleAgenda } from "../support/example-agenda";
import { getEventRow } from "../support/upcoming";

test("single event", async ({ page, context }) => {
  await openExampleAgenda(page, await createExampleParent());
  await getEventRow(page, "Mia’s assembly").click();
  await saveScreenshot(page, "upcoming/detail-read-only");
  await getButton(page, "Close").click();

  await getEventRow(page, "Theo").click();
  await expect(getButton(page, /^Text/)).toBeVisible();
  await saveScreenshot(page, "upcoming/detail");

  await getButton(page, "Delete").click();
  await saveScreenshot(page, "upcoming/delete");
  await getButton(page, "Keep event").click();
  await context.setOffline(true);
  await expect(getButton(page, "Edit")).toBeDisabled();
  await saveScreenshot(page, "upcoming/detail-offline");
});

test("series", async ({ page }) => {
  await openExampleAgenda(page, await createExampleParent());
  await getEventRow(page, "Swim practice").first().click();
  await getButton(page, "Delete").click();
  await page.getByRole("checkbox", { name: /Sam’s copy/ }).click();
  await saveScreenshot(page, "upcoming/delete-series");

  await page.route(/removeWorkBlock/, (route) => route.abort());
  await getButton(page, "Delete this one").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot(page, "upcoming/delete-failed");
  await getButton(page, "Keep event").click();

  await getButton(page, "Edit").click();
  await saveScreenshot(page, "upcoming/edit");
  await getButton(page, /^Date and time/).click();
  await expect(page.getByText(/^No conflicts/)).toBeVisible();
  await saveScreenshot(page, "upcoming/edit-time");
});

test("series on a small phone", async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openExampleAgenda(page, await createExampleParent());
  await getEventRow(page, "Swim practice").first().click();
  await expect(getButton(page, /^Text/)).toBeVisible();
  await saveScreenshot(page, "upcoming/detail-small");
  await getButton(page, "Delete").click();
  await saveScreenshot(page, "upcoming/delete-series-small");
});

test("failed work block and deleted capture", async ({ page }) => {
  const { dana } = await createCouple();
  await fakes.addFault(dana.getAccount("microsoft").id, { method: "POST", status: 400 });
  const capture = await addEventsFromText(
    dana,
    `Book fair ${formatDate(getExampleDate(0))} at 2pm`,
  );
  await api.deleteCapture({ client: dana.client, path: { capture_id: capture.id } });
  await openExampleAgenda(page, dana);

  await getEventRow(page, "Book fair").click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await expect(page.getByText("The original was deleted")).toBeVisible();
  await saveScreenshot(page, "upcoming/detail-failed-write");
});
