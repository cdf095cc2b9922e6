import {
  createParent,
  expect,
  formatDate,
  getDate,
  openApp,
  PHONE_VIEWPORT,
  saveScreenshot,
  SMALL_PHONE_VIEWPORT,
  test,
} from "../support";
import { buildScheduleText, getCapturesUrl } from "../support/capture-steps";

const NOTE = `Mia’s piano lesson every Wednesday at 4pm. Parents’ evening ${formatDate(getDate(10), "MMM d")} 6–7:30pm at Oakfield School`;

for (const [name, viewport] of Object.entries({
  sheet: PHONE_VIEWPORT,
  "sheet-small": SMALL_PHONE_VIEWPORT,
})) {
  test(`capture ${name}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, await createParent());
    await page.getByRole("button", { name: "Capture events" }).click();
    await page.getByRole("button", { name: "Voice" }).click({ trial: true });
    await saveScreenshot(page, `capture/${name}`);
  });
}

test("text preview", async ({ page }) => {
  await openApp(page, await createParent(), { path: "/capture/text" });
  const input = page.getByRole("textbox", { name: "Event text" });
  await expect(input).toBeVisible();
  await saveScreenshot(page, "capture/text-empty");

  await page.getByRole("button", { name: "Paste" }).click();
  await saveScreenshot(page, "capture/text-nothing-to-paste");

  for (const { name, text, expectedText } of [
    { name: "no-dates", text: "Mia’s piano lesson", expectedText: "No dates yet" },
    { name: "link", text: "https://oakfield.example/dates", expectedText: "That’s a link" },
    { name: "over-25-events", text: buildScheduleText(28), expectedText: "25 events so far" },
    {
      name: "too-long",
      text: "Dear families, welcome back. ".repeat(700),
      expectedText: "too many",
    },
    { name: "preview", text: NOTE, expectedText: "2 events so far" },
  ]) {
    await input.fill(text);
    await expect(page.getByText(expectedText)).toBeVisible();
    await saveScreenshot(page, `capture/text-${name}`);
  }

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(page, "capture/text-preview-small");
});

test("text that is not sent", async ({ page, context }) => {
  await page.route(`${getCapturesUrl()}/preview`, (route) => route.abort());
  await openApp(page, await createParent(), { path: "/capture/text" });
  await page.getByRole("textbox", { name: "Event text" }).fill(NOTE);
  await expect(page.getByText("No preview right now")).toBeVisible();
  await saveScreenshot(page, "capture/text-preview-error");

  await page.getByRole("button", { name: "Close" }).click();
  await saveScreenshot(page, "capture/text-discard");
  await page.getByRole("button", { name: "Keep editing" }).click();

  await context.setOffline(true);
  await saveScreenshot(page, "capture/text-offline");
  await page.getByRole("button", { name: "Save for later" }).click();
  await saveScreenshot(page, "capture/text-queued");
});
