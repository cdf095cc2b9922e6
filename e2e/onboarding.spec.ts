import {
  api,
  approveConsent,
  buildGoogleAccount,
  buildWorkAccount,
  createParent,
  expect,
  fakes,
  openApp,
  test,
  type NewFakeAccount,
} from "./support";

function createNewParent(accounts: NewFakeAccount[] = []) {
  return createParent({ accounts, settings: { onboardingDone: false } });
}

test("Connect all connects Google, both kinds of Outlook and the phone", async ({ page }) => {
  const accounts = [
    buildGoogleAccount(),
    { ...buildWorkAccount(), kind: "personal" as const },
    buildWorkAccount(),
  ];
  await openApp(page, await createNewParent());

  await page.getByRole("button", { name: "Connect all" }).click();
  for (const [connectedCount, account] of accounts.entries()) {
    await expect(page.getByText("Connected", { exact: true })).toHaveCount(connectedCount);
    await approveConsent(page, await fakes.createAccount(account));
  }

  await expect(page.getByRole("button", { name: "Continue with 4 accounts" })).toBeEnabled();
});

test("the choices of all four steps are saved", async ({ page }) => {
  const calendars = [{ name: "Personal" }, { name: "Family" }];
  const parent = await createNewParent([{ provider: "google", calendars }, buildWorkAccount()]);
  await openApp(page, parent);

  await page.getByRole("button", { name: "Continue with 2 accounts" }).click();
  await page.getByRole("radio", { name: "Family" }).click();
  await page.getByRole("button", { name: "Use Family" }).click();
  await page.getByRole("textbox", { name: "Show as" }).fill("Out");
  await page.getByRole("button", { name: "When" }).click();
  await page.getByRole("switch", { name: "Work hours only" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Turn on notifications" }).click();

  await expect(page.getByRole("heading", { name: "Upcoming" })).toBeVisible();
  expect((await api.getMe({ client: parent.client })).data).toMatchObject({
    defaultCalendarId: parent.getCalendar("Family").id,
    workCalendarId: parent.getCalendar("Work").id,
    genericTitle: "Out",
    workHoursOnly: true,
    onboardingDone: true,
  });
});

test("skipping the optional steps blocks nothing at work", async ({ page }) => {
  const parent = await createNewParent([buildGoogleAccount(), buildWorkAccount()]);
  await openApp(page, parent);

  await page.getByRole("button", { name: "Continue with 2 accounts" }).click();
  await page.getByRole("button", { name: "Skip" }).click();
  await page.getByRole("heading", { name: "Block the time at work" }).waitFor();
  await page.getByRole("button", { name: "Skip" }).click();
  await page.getByRole("button", { name: "Not now" }).click();

  await expect(page.getByRole("heading", { name: "Upcoming" })).toBeVisible();
  expect((await api.getMe({ client: parent.client })).data.workCalendarId).toBeNull();
});

test("a consent without calendar access is explained on its row", async ({ page }) => {
  const parent = await createNewParent();
  await openApp(page, parent);

  await page.getByRole("button", { name: "Connect Google" }).click();
  await approveConsent(page, parent.signInAccount, { allowsCalendar: false });

  await expect(page.getByRole("alert")).toContainText("needs to see and add events");
});

test("a work account that needs admin consent gives a link for IT", async ({ page }) => {
  const account = await fakes.createAccount({ ...buildWorkAccount(), requiresAdminConsent: true });
  await openApp(page, await createNewParent());

  await page.getByRole("button", { name: "Connect Outlook, Work or school" }).click();
  await approveConsent(page, account);
  await page.getByRole("button", { name: "Get a message for IT" }).click();

  await expect(page.getByRole("dialog", { name: "Ask your IT team" })).toContainText(
    "adminconsent",
  );
});
