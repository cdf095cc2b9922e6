import {
  addEventsFromText,
  api,
  buildGoogleAccount,
  createParent,
  fakes,
  getButton,
  getHeading,
  getStackUrl,
  linkPartners,
  openApp,
  PHONE_VIEWPORT,
  saveScreenshot,
  SMALL_PHONE_VIEWPORT,
  test,
} from "../support";
import { buildExampleAccounts } from "../support/example-accounts";
import { createInviteCode, enterInviteCode, readInviteCode } from "../support/partner";

const path = "/partner";

for (const [suffix, viewport, partnerName] of [
  ["", PHONE_VIEWPORT, "Sam Whitlock"],
  ["-small", SMALL_PHONE_VIEWPORT, "Maximilian-Alexander Featherstonehaugh-Okonkwo"],
] as const) {
  test(`from an invite code to Unlink at width ${viewport.width}`, async ({ page }) => {
    const dana = await createParent({ accounts: buildExampleAccounts() });
    const partner = await createParent({ name: partnerName });
    const expiredCode = await createInviteCode(partner);
    await fakes.expireInvite(expiredCode);
    await page.setViewportSize(viewport);
    await openApp(page, dana, { path });
    await readInviteCode(page);
    await saveScreenshot(page, `partner/unlinked${suffix}`);

    await enterInviteCode(page, expiredCode);
    await page.getByRole("alert").scrollIntoViewIfNeeded();
    await getButton(page, "Copy").click();
    await saveScreenshot(page, `partner/code-expired${suffix}`);

    await page.goto(`/invite/${await createInviteCode(partner)}`);
    await getHeading(page, /invited you/).waitFor();
    await saveScreenshot(page, `partner/invite${suffix}`);

    await getButton(page, /^Link with/).click();
    await page.getByText("Nothing shared yet").waitFor();
    await saveScreenshot(page, `partner/linked-empty${suffix}`);

    await addEventsFromText(dana, "Ava’s party next Saturday 2pm");
    await addEventsFromText(partner, "Parents’ evening Tuesday 6:30pm");
    await addEventsFromText(dana, "Theo’s dentist Monday 2:30pm");
    await page.getByText("Theo’s dentist").waitFor();
    await saveScreenshot(page, `partner/linked${suffix}`);

    await getButton(page, /events go to/).click();
    await saveScreenshot(page, `partner/target-calendar${suffix}`);
    await getButton(page, "Done").click();

    await getButton(page, "Unlink").click();
    await saveScreenshot(page, `partner/unlink${suffix}`);

    await getButton(page, "Stay linked").click();
    await page.context().setOffline(true);
    await saveScreenshot(page, `partner/linked-offline${suffix}`);
  });
}

test("the invite code while loading, failed and offline", async ({ page, context }) => {
  await page.route("**/partner/invite", () => undefined);
  await openApp(page, await createParent(), { path });
  await page.getByRole("progressbar", { name: "Loading your code" }).waitFor();
  await saveScreenshot(page, "partner/code-loading");

  await page.route("**/partner/invite", (route) => route.fulfill({ status: 503 }));
  await page.getByRole("alert").waitFor();
  await saveScreenshot(page, "partner/code-failed");

  await context.setOffline(true);
  await saveScreenshot(page, "partner/unlinked-offline");
});

test("refused codes", async ({ page }) => {
  await openApp(page, await createParent(), { path });
  const codes = { own: await readInviteCode(page), unknown: "B3TW 9HNC", short: "B3TW" };

  for (const [name, inviteCode] of Object.entries(codes)) {
    await enterInviteCode(page, inviteCode);
    await page.getByRole("alert").waitFor();
    await saveScreenshot(page, `partner/code-${name}`);
  }
});

test("an invite link while signed out, and an expired one", async ({ page }) => {
  const inviteCode = await createInviteCode(await createParent());
  await fakes.expireInvite(inviteCode);
  await openApp(page, null, { path: `/invite/${inviteCode}` });
  await getButton(page, "Sign in to continue").waitFor();
  await saveScreenshot(page, "partner/invite-signed-out");

  await openApp(page, await createParent(), { path: `/invite/${inviteCode}` });
  await getHeading(page, "Invite expired").waitFor();
  await saveScreenshot(page, "partner/invite-expired");
});

test("a missing and a signed-out target calendar", async ({ page }) => {
  const dana = await createParent({ accounts: [] });
  await linkPartners(dana, await createParent({ name: "Sam Whitlock" }));
  await openApp(page, dana, { path });
  await page.getByText("No calendar to add to").waitFor();
  await saveScreenshot(page, "partner/linked-no-calendar");

  const account = await fakes.createAccount(buildGoogleAccount());
  await dana.connectAccount(account);
  await fakes.revokeGrant(account.id);
  await api.refreshAccounts({ client: dana.client });
  await page.getByText("Google signed out").waitFor();
  await saveScreenshot(page, "partner/linked-reconnect");
});

test("loading", async ({ page }) => {
  await page.route(`${getStackUrl("API")}/partner`, () => undefined);
  await openApp(page, await createParent(), { path });
  await getHeading(page, "Partner").waitFor();
  await saveScreenshot(page, "partner/loading");
});
