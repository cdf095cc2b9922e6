import {
  createCouple,
  expect,
  formatDate,
  getButton,
  getDate,
  getNextWeekday,
  PHONE_VIEWPORT,
  saveScreenshot,
  setPickerValue,
  SMALL_PHONE_VIEWPORT,
  test,
} from "../support";
import { reviewText } from "../support/review";

const friday = getNextWeekday("Friday");

for (const [suffix, viewport] of [
  ["", PHONE_VIEWPORT],
  ["-small", SMALL_PHONE_VIEWPORT],
] as const) {
  test.describe(`at ${viewport.width} pt`, () => {
    test.use({ viewport });

    test("time editor", async ({ page }) => {
      const { dana } = await createCouple([{ title: "Budget review", start: `${friday}T15:00` }]);
      await reviewText(page, dana, `Mia's swim assessment ${formatDate(friday)}, 3:30pm`);
      await getButton(page, "Change time").click();
      await expect(page.getByRole("dialog")).toContainText("Overlaps 30 min");
      await saveScreenshot(page, `review/editor-time-conflict${suffix}`);

      await page.getByRole("radio", { name: "4:00 PM" }).click();
      await expect(page.getByText("No conflicts in 2 calendars")).toBeVisible();
      await saveScreenshot(page, `review/editor-time${suffix}`);

      await setPickerValue(page, "End time", "13:00");
      await saveScreenshot(page, `review/editor-time-invalid${suffix}`);
    });

    test("repeat, reminder and detail editors", async ({ page }) => {
      const { dana } = await createCouple();
      await reviewText(
        page,
        dana,
        `Swim practice Tuesdays 5-6pm until ${formatDate(getDate(140))} at Riverside Pool, remind me 1 hour before`,
      );
      await getButton(page, /^Repeat:/).click();
      await expect(page.getByText(/· \d+ times/)).toBeVisible();
      await saveScreenshot(page, `review/editor-repeat${suffix}`);
      await page.getByRole("radio", { name: "Monthly" }).click();
      // click() would scroll the sheet's clipped container, which no user can do.
      await page.getByRole("radio", { name: "After a number of times" }).dispatchEvent("click");
      await getButton(page, "Skip a date").dispatchEvent("click");
      await page.getByText("Every", { exact: true }).hover();
      await page.mouse.wheel(0, viewport.height);
      await saveScreenshot(page, `review/editor-repeat-monthly${suffix}`);
      await getButton(page, "Close").click();

      await getButton(page, /^Reminders:/).click();
      await page.getByRole("checkbox", { name: "1 day before" }).click();
      await saveScreenshot(page, `review/editor-reminders${suffix}`);
      await getButton(page, /^Custom reminder/).click();
      await saveScreenshot(page, `review/editor-custom-reminder${suffix}`);
      await getButton(page, "Add reminder").click();
      await getButton(page, "Done").click();

      await getButton(page, /^Edit Swim practice/).click();
      await saveScreenshot(page, `review/editor-details${suffix}`);
      await page.getByRole("textbox", { name: "Notes" }).fill("Bring goggles");
      await getButton(page, "Close").click();
      await saveScreenshot(page, `review/editor-discard${suffix}`);
      await getButton(page, "Discard changes").click();
      await expect(page.getByRole("dialog")).toHaveCount(0);
    });
  });
}
