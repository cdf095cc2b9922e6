import {
  approveConsent,
  createParent,
  openApp,
  PHONE_VIEWPORT,
  saveScreenshot,
  SMALL_PHONE_VIEWPORT,
  test,
} from "../support";
import { buildExampleAccounts } from "../support/example-accounts";

const path = "/onboarding";
const settings = { onboardingDone: false };

for (const [suffix, viewport] of [
  ["", PHONE_VIEWPORT],
  ["-small", SMALL_PHONE_VIEWPORT],
] as const) {
  test(`four steps at width ${viewport.width}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, await createParent({ accounts: buildExampleAccounts(), settings }), {
      path,
    });
    await page.getByText("3 calendars found").waitFor();
    await saveScreenshot(page, `onboarding-connect${suffix}`);

    await page.getByRole("button", { name: "Continue with 2 accounts" }).click();
    await saveScreenshot(page, `onboarding-default-calendar${suffix}`);

    await page.getByRole("button", { name: "Use Family" }).click();
    await page.getByRole("textbox", { name: "Show as" }).waitFor();
    await saveScreenshot(page, `onboarding-work${suffix}`);

    await page.getByRole("radio", { name: "Private" }).click();
    await saveScreenshot(page, `onboarding-work-private${suffix}`);

    await page.getByRole("button", { name: "When" }).click();
    await page.getByRole("switch", { name: "Work hours only" }).click();
    await saveScreenshot(page, `onboarding-work-hours${suffix}`);

    await page.getByRole("button", { name: "Save" }).click();
    await page.getByRole("button", { name: "Continue" }).click();
    await page.getByRole("button", { name: "Not now" }).waitFor();
    await saveScreenshot(page, `onboarding-notifications${suffix}`);
  });
}

test("connection problems", async ({ page, context }) => {
  const parent = await createParent({ accounts: [], settings });
  await openApp(page, parent, { path });
  await page.getByRole("button", { name: "Connect all" }).waitFor();
  await saveScreenshot(page, "onboarding-connect-empty");

  await page.getByRole("button", { name: "Connect Google" }).click();
  await approveConsent(page, parent.signInAccount, { allowsCalendar: false });
  await page.getByRole("alert").waitFor();
  await saveScreenshot(page, "onboarding-connect-error");

  await context.setOffline(true);
  await page.getByText("Offline").waitFor();
  await saveScreenshot(page, "onboarding-connect-offline");
});

test("calendar permission denied", async ({ page }) => {
  await openApp(page, await createParent({ settings }), {
    path,
    permissions: { calendar: "denied" },
  });
  await page.getByText("Calendar access is off").waitFor();
  await saveScreenshot(page, "onboarding-connect-denied");
});

test("no work calendar", async ({ page }) => {
  await openApp(page, await createParent({ settings }), { path });
  await page.getByRole("button", { name: "Continue with 1 account" }).click();
  await page.getByRole("button", { name: "Skip" }).click();
  await saveScreenshot(page, "onboarding-work-none");

  await page.getByRole("button", { name: "Work calendar" }).click();
  await saveScreenshot(page, "onboarding-work-calendar");
});
