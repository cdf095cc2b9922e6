import type { Page } from "@playwright/test";

import {
  api,
  approveConsent,
  buildWorkAccount,
  createParent,
  expect,
  fakes,
  getConsentPage,
  openApp,
  test,
} from "./support";
import { requestEmailCode } from "./support/sign-in";

function getOnboardingHeading(page: Page) {
  return page.getByRole("heading", { name: "Connect your calendars" });
}

test("a returning Google user reaches Upcoming", async ({ page }) => {
  const parent = await createParent();
  await openApp(page, null);

  await page.getByRole("button", { name: "Continue with Google" }).click();
  await approveConsent(page, parent.signInAccount);

  await expect(page.getByRole("heading", { name: "Upcoming" })).toBeVisible();
});

test("a new Microsoft user reaches onboarding", async ({ page }) => {
  const account = await fakes.createAccount(buildWorkAccount());
  await openApp(page, null);

  await page.getByRole("button", { name: "Continue with Microsoft" }).click();
  await approveConsent(page, account);

  await expect(getOnboardingHeading(page)).toBeVisible();
});

test("a redirect that restarts the app finishes signing in", async ({ page }) => {
  const parent = await createParent();
  await openApp(page, null);
  await page.getByRole("button", { name: "Continue with Google" }).click();
  const authorizationUrl = await getConsentPage(page).owner().getAttribute("src");
  const consent = await fakes.completeConsent(String(authorizationUrl), parent.signInAccount.id);

  await page.goto(`/oauth${new URL(consent.redirectUrl).search}`);

  await expect(page.getByRole("heading", { name: "Upcoming" })).toBeVisible();
});

test("a session from an email code survives a restart", async ({ page }) => {
  await openApp(page, null);
  const { code } = await requestEmailCode(page);
  await page.getByLabel("6-digit code").pressSequentially(code);
  await getOnboardingHeading(page).waitFor();

  await page.reload();

  await expect(getOnboardingHeading(page)).toBeVisible();
});

test("a wrong email code can be corrected", async ({ page }) => {
  await openApp(page, null);
  const { code, wrongCode } = await requestEmailCode(page);
  await page.getByLabel("6-digit code").pressSequentially(wrongCode);
  await expect(page.getByRole("alert")).toContainText("That code isn’t right");

  await page.getByLabel("6-digit code").pressSequentially(code);

  await expect(getOnboardingHeading(page)).toBeVisible();
});

test("a revoked session returns to Sign-in", async ({ page }) => {
  const parent = await createParent();
  await api.deleteSession({ client: parent.client });

  await openApp(page, parent, { path: "/calendars" });

  await expect(page.getByText("You’ve been signed out")).toBeVisible();
});

test("a deep link opens its screen on a cold start", async ({ page }) => {
  await openApp(page, await createParent(), { path: "/calendars" });

  await expect(page.getByRole("tab", { name: "Calendars", selected: true })).toBeVisible();
});

test("the next user of a phone sees none of the previous user's calendars", async ({ page }) => {
  const nextParent = await createParent({ name: "Sam Whitlock", accounts: [buildWorkAccount()] });
  const previousParent = await createParent();
  await openApp(page, previousParent, { path: "/calendars" });
  await page.getByRole("switch", { name: "Check Family for conflicts" }).waitFor();
  await api.deleteSession({ client: previousParent.client });
  await page.reload();

  await page.getByRole("button", { name: "Continue with Microsoft" }).click();
  await approveConsent(page, nextParent.signInAccount);
  await page.getByRole("tab", { name: "Calendars" }).click();

  await expect(page.getByRole("switch")).toHaveAccessibleName("Check Work for conflicts");
});

test("a session that was ended offline is revoked on reconnection", async ({ page, context }) => {
  const parent = await createParent();
  await openApp(page, parent, { path: "/settings" });
  await page.getByRole("button", { name: "Sign out" }).click();
  await context.setOffline(true);
  await page.getByRole("button", { name: "Sign out of this phone" }).click();
  await page.getByRole("button", { name: "Continue with Google" }).waitFor();

  await context.setOffline(false);

  await expect(() => expect(api.getMe({ client: parent.client })).rejects.toThrow("401")).toPass();
});
