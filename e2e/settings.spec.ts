import type { Page } from "@playwright/test";

import {
  addEventsFromText,
  api,
  approveConsent,
  createCouple,
  createParent,
  expect,
  getButton,
  getHeading,
  listEventTitles,
  openApp,
  test,
  type Parent,
} from "./support";
import { getPartnerLink } from "./support/partner";
import { openSettingsWithUnsentCapture } from "./support/settings";

const path = "/settings";

async function getUser({ client }: Parent): Promise<api.UserResponse> {
  return (await api.getMe({ client })).data;
}

async function deleteAccount(page: Page): Promise<void> {
  await getButton(page, "Delete account").click();
  await getButton(page, "Delete my account").click();
  await getButton(page, "Continue with Google").waitFor();
}

test("a new name is saved", async ({ page }) => {
  const dana = await createParent();
  await openApp(page, dana, { path });

  await getButton(page, /Dana Whitlock/).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Dana Okafor");
  await getButton(page, "Save name").click();

  await expect.poll(() => getUser(dana)).toMatchObject({ displayName: "Dana Okafor" });
});

test("a time zone found by search is saved", async ({ page }) => {
  const dana = await createParent();
  await openApp(page, dana, { path });

  await getButton(page, /Time zone/).click();
  await page.getByRole("textbox", { name: "Search for a city" }).fill("São Paulo");
  await page.getByRole("radio", { name: "Sao Paulo" }).click();

  await expect(getButton(page, /Time zone/)).toContainText("Sao Paulo");
  expect(await getUser(dana)).toMatchObject({ timeZone: "America/Sao_Paulo" });
});

test("a phone in another time zone offers to switch to it", async ({ page }) => {
  const dana = await createParent({ settings: { timeZone: "Europe/London" } });
  await openApp(page, dana, { path });

  await getButton(page, "Back").click();
  await getButton(page, "Use New York time").click();

  await expect.poll(() => getUser(dana)).toMatchObject({ timeZone: "America/New_York" });
});

test("sign-out revokes the session", async ({ page }) => {
  const dana = await createParent();
  await openApp(page, dana, { path });

  await getButton(page, "Sign out").click();
  await getButton(page, "Sign out of this phone").click();

  await expect(getButton(page, "Continue with Google")).toBeVisible();
  await expect(getUser(dana)).rejects.toThrow("401");
});

test("after account deletion, the same sign-in starts a new account", async ({ page }) => {
  const dana = await createParent();
  await openApp(page, dana, { path });
  await deleteAccount(page);

  await getButton(page, "Continue with Google").click();
  await approveConsent(page, dana.signInAccount);

  await expect(getHeading(page, "Connect your calendars")).toBeVisible();
});

test("account deletion ends the partner link and keeps calendar events", async ({ page }) => {
  const { dana, sam } = await createCouple();
  await addEventsFromText(dana, "Dentist Friday 3pm");
  await openApp(page, dana, { path });

  await deleteAccount(page);

  expect(await getPartnerLink(sam)).toBeNull();
  expect(await listEventTitles(dana, "Family")).toEqual(["Dentist"]);
  expect(await listEventTitles(sam, "Family")).toEqual(["Dentist"]);
});

test("account deletion erases unsent captures and cached data from the phone", async ({ page }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openApp(page, await createParent());
  await openSettingsWithUnsentCapture(page, "Orthodontist Friday 3pm");
  expect(await readStorage()).toContain("Orthodontist");

  await deleteAccount(page);

  await expect.poll(readStorage).not.toMatch(/Orthodontist|Whitlock/);
});
