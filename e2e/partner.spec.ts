import {
  addEventsFromText,
  approveConsent,
  buildGoogleAccount,
  createCouple,
  createParent,
  expect,
  fakes,
  formatDate,
  getButton,
  getHeading,
  getNextWeekday,
  linkPartners,
  listEventTitles,
  openApp,
  test,
} from "./support";
import { buildExampleAccounts } from "./support/example-accounts";
import {
  createInviteCode,
  enterInviteCode,
  getPartnerLink,
  readInviteCode,
} from "./support/partner";
import { typeCapture } from "./support/review";

const path = "/partner";

function createUnlinkedParents() {
  return Promise.all([createParent(), createParent({ name: "Sam Whitlock" })]);
}

test("acceptance check 6: an entered code links both phones, and a new event reaches the partner", async ({
  page,
  secondPage,
}) => {
  const [dana, sam] = await createUnlinkedParents();
  await openApp(page, dana, { path });
  await openApp(secondPage, sam, { path });

  await enterInviteCode(secondPage, await readInviteCode(page));

  await expect(getHeading(secondPage, "Linked with Dana Whitlock")).toBeVisible();
  await expect(getHeading(page, "Linked with Sam Whitlock")).toBeVisible();

  await getButton(page, "Back").click();
  await typeCapture(page, `Dentist ${formatDate(getNextWeekday("Friday"))} at 3pm`);
  await getButton(page, "Add 1 event").click();

  await expect
    .poll(() => sam.listProviderEvents("Family"))
    .toMatchObject([{ title: "Dentist", start: `${getNextWeekday("Friday")}T15:00` }]);
  await getButton(secondPage, "Back").click();
  await expect(getButton(secondPage, /Dentist/)).toContainText("From Dana");
});

test("acceptance check 7: an expired code is refused and links nobody", async ({ page }) => {
  const [dana, sam] = await createUnlinkedParents();
  const inviteCode = await createInviteCode(dana);
  await fakes.expireInvite(inviteCode);
  await openApp(page, sam, { path });

  await enterInviteCode(page, inviteCode);

  await expect(page.getByRole("alert")).toContainText("Invite expired");
  expect(await getPartnerLink(sam)).toBeNull();
  expect(await getPartnerLink(dana)).toBeNull();
});

test("a pasted invite message works as a code", async ({ page }) => {
  const [dana, sam] = await createUnlinkedParents();
  const inviteCode = await createInviteCode(dana);
  await openApp(page, sam, { path });

  await enterInviteCode(page, `Link up with me: https://daycatch.example/invite/${inviteCode}`);

  await expect(getHeading(page, "Linked with Dana Whitlock")).toBeVisible();
});

test("an invite link survives a restart, sign-in and onboarding", async ({ page }) => {
  const inviteCode = await createInviteCode(await createParent());
  const account = await fakes.createAccount({ ...buildGoogleAccount(), name: "Sam Whitlock" });
  await openApp(page, null, { path: `/invite/${inviteCode}` });

  await getButton(page, "Sign in to continue").click();
  await getButton(page, "Continue with Google").waitFor();
  await page.reload();
  await getButton(page, "Continue with Google").click();
  await approveConsent(page, account);
  await getButton(page, /^Connect Google/).click();
  await approveConsent(page, account);
  await getButton(page, "Continue with 1 account").click();
  await getButton(page, "Use Family").click();
  await getHeading(page, "Block the time at work").waitFor();
  await getButton(page, "Skip").click();
  await getButton(page, "Turn on notifications").click();
  await getButton(page, "Link with Dana").click();

  await expect(getHeading(page, "Linked with Dana Whitlock")).toBeVisible();
});

test("an invite link names the inviter and links nobody until it is accepted", async ({ page }) => {
  const [dana, sam] = await createUnlinkedParents();
  await openApp(page, sam, { path: `/invite/${await createInviteCode(dana)}` });
  await expect(getHeading(page, "Dana Whitlock invited you")).toBeVisible();

  await getButton(page, "Not now").click();

  await expect(getHeading(page, "Upcoming")).toBeVisible();
  expect(await getPartnerLink(sam)).toBeNull();
});

test("the partner’s events go to the chosen calendar", async ({ page }) => {
  const dana = await createParent({ accounts: buildExampleAccounts() });
  const sam = await createParent({ name: "Sam Whitlock" });
  await linkPartners(dana, sam);
  await openApp(page, dana, { path });
  await getButton(page, /Sam’s events go to/).click();
  await page.getByRole("radio", { name: "Personal" }).click();
  await expect
    .poll(() => getPartnerLink(dana))
    .toMatchObject({ targetCalendarId: dana.getCalendar("Personal").id });

  await addEventsFromText(sam, "Dentist Friday 3pm");

  await expect.poll(() => listEventTitles(dana, "Personal")).toEqual(["Dentist"]);
});

test("with auto-share off, a new event starts unshared", async ({ page }) => {
  const { dana } = await createCouple();
  await openApp(page, dana, { path });

  await page.getByRole("switch", { name: "Auto-share new events" }).click();
  await getButton(page, "Back").click();
  await typeCapture(page, "Dentist Friday 3pm");

  await expect(page.getByRole("switch", { name: "Send to Sam" })).not.toBeChecked();
});

test("Unlink ends the link on both phones and keeps the shared events", async ({
  page,
  secondPage,
}) => {
  const { dana, sam } = await createCouple();
  await addEventsFromText(dana, "Dentist Friday 3pm");
  await openApp(page, dana, { path });
  await openApp(secondPage, sam, { path });
  await secondPage.getByText("From Dana").waitFor();

  await getButton(page, "Unlink").click();
  await getButton(page.getByRole("dialog"), "Unlink").click();

  await expect(getButton(page, "Share link")).toBeEnabled();
  await expect(getButton(secondPage, "Share link")).toBeEnabled();
  expect(await listEventTitles(sam, "Family")).toEqual(["Dentist"]);
});
