import type { Page } from "@playwright/test";

import {
  approveConsent,
  buildWorkAccount,
  createParent,
  fakes,
  openApp,
  PHONE_VIEWPORT,
  saveScreenshot,
  SMALL_PHONE_VIEWPORT,
  test,
} from "../support";
import { buildExampleAccounts } from "../support/example-accounts";

const path = "/calendars";

async function closeSheet(page: Page) {
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

for (const [suffix, viewport] of [
  ["", PHONE_VIEWPORT],
  ["-small", SMALL_PHONE_VIEWPORT],
] as const) {
  test(`accounts and menus at width ${viewport.width}`, async ({ page }) => {
    const parent = await createParent({ accounts: buildExampleAccounts(), workCalendar: "Work" });
    await fakes.revokeGrant(parent.getAccount("microsoft").id);
    await page.setViewportSize(viewport);
    await openApp(page, parent, { path });
    await page.getByText("Outlook signed out").waitFor();

    await page.getByRole("button", { name: "Add an account" }).click();
    await page.getByRole("button", { name: "Connect Apple Calendar" }).click();
    await page.getByText("Connected", { exact: true }).waitFor();
    await saveScreenshot(page, `calendars-add${suffix}`);
    await closeSheet(page);
    await saveScreenshot(page, `calendars-reconnect${suffix}`);

    await page.getByRole("button", { name: "Personal" }).click();
    await saveScreenshot(page, `calendars-calendar-menu${suffix}`);
    await closeSheet(page);

    await page.getByRole("button", { name: "Options for Outlook" }).click();
    await saveScreenshot(page, `calendars-account-menu${suffix}`);

    await page.getByRole("button", { name: "Remove account" }).click();
    await saveScreenshot(page, `calendars-remove${suffix}`);
  });
}

test("connecting with the calendar permission denied", async ({ page }) => {
  await openApp(page, await createParent(), { path, permissions: { calendar: "denied" } });
  await page.route("**/oauth/start", () => undefined);
  await page.getByRole("button", { name: "Add an account" }).click();
  await page.getByRole("button", { name: "Connect Outlook, Work or school" }).click();
  await saveScreenshot(page, "calendars-connecting-denied");
});

test("admin consent", async ({ page }) => {
  const account = await fakes.createAccount({ ...buildWorkAccount(), requiresAdminConsent: true });
  await openApp(page, await createParent(), { path });
  await page.getByRole("button", { name: "Add an account" }).click();
  await page.getByRole("button", { name: "Connect Outlook, Work or school" }).click();
  await approveConsent(page, account);
  await page.getByRole("button", { name: "Get a message for IT" }).waitFor();
  await saveScreenshot(page, "calendars-admin-consent");

  await page.getByRole("button", { name: "Get a message for IT" }).click();
  await saveScreenshot(page, "calendars-admin-message");
});

test("no accounts", async ({ page }) => {
  await openApp(page, await createParent({ accounts: [] }), { path });
  await page.getByRole("heading", { name: "Connect a calendar" }).waitFor();
  await saveScreenshot(page, "calendars-empty");
});

test("loading and slow", async ({ page }) => {
  await page.route("**/accounts", () => undefined);
  await openApp(page, await createParent(), { path });
  await page.getByRole("heading", { name: "Calendars" }).waitFor();
  await saveScreenshot(page, "calendars-loading");

  await page.getByText("Taking longer than usual").waitFor();
  await saveScreenshot(page, "calendars-slow");
});

test("long names, a failed save and offline", async ({ page, context }) => {
  const name = "Oakfield Primary School Year 4 parents, clubs and trips 2026–27";
  const accounts = [{ provider: "google" as const, calendars: [{ name, color: "#3f51b5" }] }];
  await openApp(page, await createParent({ accounts }), { path });
  await page.route("**/calendars/*", (route) => route.abort());
  await page.getByRole("switch").click();
  await page.getByRole("alert").waitFor();
  await saveScreenshot(page, "calendars-save-failed");

  await context.setOffline(true);
  await page.getByText("Offline").waitFor();
  await saveScreenshot(page, "calendars-offline");
});
