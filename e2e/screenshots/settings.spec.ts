import {
  buildGoogleAccount,
  buildWorkAccount,
  createParent,
  getButton,
  getStackUrl,
  linkPartners,
  openApp,
  PHONE_VIEWPORT,
  saveScreenshot,
  SMALL_PHONE_VIEWPORT,
  test,
} from "../support";
import { openSettingsWithUnsentCapture } from "../support/settings";

const path = "/settings";

for (const [suffix, viewport, name, partnerName, timeZone] of [
  ["", PHONE_VIEWPORT, "Dana Whitlock", "Sam Whitlock", "Europe/London"],
  [
    "-small",
    SMALL_PHONE_VIEWPORT,
    "Anastasia-Wilhelmina Featherstonehaugh-Okonkwo",
    "Maximilian-Alexander Okonkwo",
    "America/Argentina/Buenos_Aires",
  ],
] as const) {
  test(`settings and its sheets at width ${viewport.width}`, async ({ page }) => {
    const accounts = [{ ...buildGoogleAccount(), email: "dana.w@example.com" }, buildWorkAccount()];
    const parent = await createParent({
      name,
      accounts,
      workCalendar: "Work",
      settings: { timeZone },
    });
    await linkPartners(parent, await createParent({ name: partnerName }));
    await page.setViewportSize(viewport);
    await openApp(page, parent, { permissions: { notifications: "granted" } });
    await page.getByRole("dialog").waitFor();
    await saveScreenshot(page, `settings/time-zone-prompt${suffix}`);
    await getButton(page, /^Keep/).click();

    await openSettingsWithUnsentCapture(page, "Book fair Friday 8:30am");
    await saveScreenshot(page, `settings/top${suffix}`);

    await getButton(page, new RegExp(name)).click();
    await saveScreenshot(page, `settings/name${suffix}`);
    await getButton(page, "Close").click();

    await getButton(page, /Time zone/).click();
    await page.getByRole("radio", { name: "New York" }).waitFor();
    await saveScreenshot(page, `settings/time-zones${suffix}`);
    await page.getByRole("textbox", { name: "Search for a city" }).fill("Springfield");
    await saveScreenshot(page, `settings/time-zones-empty${suffix}`);
    await getButton(page, "Back").click();

    await page.getByText("deleted after 30 days").scrollIntoViewIfNeeded();
    await saveScreenshot(page, `settings/bottom${suffix}`);

    await getButton(page, "Sign out").click();
    await saveScreenshot(page, `settings/sign-out-unsent${suffix}`);
    await getButton(page, "Stay signed in").click();

    await getButton(page, "Delete account").click();
    await saveScreenshot(page, `settings/delete-account${suffix}`);
  });
}

test("no work calendar, notifications denied, a failed save and offline", async ({
  page,
  context,
}) => {
  await openApp(page, await createParent(), { path, permissions: { notifications: "denied" } });
  await getButton(page, "Open Settings").waitFor();
  await saveScreenshot(page, "settings/notifications-denied");

  await page.route(`${getStackUrl("API")}/me`, (route) =>
    route.request().method() === "PATCH" ? route.abort() : route.continue(),
  );
  await page.getByRole("switch", { name: "Add automatically" }).click();
  await page.getByRole("alert").waitFor();
  await saveScreenshot(page, "settings/save-failed");

  await context.setOffline(true);
  await saveScreenshot(page, "settings/offline");

  await getButton(page, "Sign out").click();
  await saveScreenshot(page, "settings/sign-out");
});

test("loading and failed", async ({ page }) => {
  await page.route(`${getStackUrl("API")}/me`, (route) => route.fulfill({ status: 503 }));
  await openApp(page, await createParent(), { path });
  await getButton(page, "Sign out").waitFor();
  await saveScreenshot(page, "settings/loading");

  await page.getByRole("alert").waitFor();
  await saveScreenshot(page, "settings/failed");
});
