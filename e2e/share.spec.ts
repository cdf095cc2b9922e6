import type { Page } from "@playwright/test";

import {
  approveConsent,
  buildGoogleAccount,
  buildWorkAccount,
  createParent,
  expect,
  fakes,
  formatDate,
  getDate,
  getPushToken,
  openApp,
  shareToApp,
  test,
  type Parent,
} from "./support";
import {
  getCapturesUrl,
  listCaptures,
  openCapture,
  waitForOnlyCapture,
} from "./support/capture-steps";
import {
  expectScheduleDrafts,
  SCHEDULE_PHOTO_TIME,
  shareSchedulePhoto,
} from "./support/schedule-photo";

const PUSH_TIMEOUT_MS = 60_000;
const DATE_PATTERN = "EEEE, MMMM d";

// The dates lie beyond the 14 days that Upcoming caches, so each share reads the calendars itself.
const [FAIR_DATE, CONCERT_DATE, SALE_DATE] = [getDate(100), getDate(104), getDate(109)];
const NEWSLETTER = `Oakfield School newsletter

Dear families, thank you for a wonderful start to the term. Here is what is coming up.

- Science fair: ${formatDate(FAIR_DATE, DATE_PATTERN)}, 6:00-7:30 PM
- School concert: ${formatDate(CONCERT_DATE, DATE_PATTERN)} at 7:00 PM
- Book sale: ${formatDate(SALE_DATE, DATE_PATTERN)}, 8:30-10:00 AM

Warm regards,
Ms. Okafor`;

/** Returns the push token, once the server has it. */
async function openAppWithPush(page: Page, parent: Parent): Promise<string> {
  const registration = page.waitForResponse(
    (response) => response.request().postData()?.includes("apns_sandbox") === true,
  );
  await openApp(page, parent, { permissions: { notifications: "granted" } });
  await registration;
  return getPushToken(page);
}

async function expectPushTitle(pushToken: string, title: string): Promise<void> {
  await expect
    .poll(() => fakes.listPushes(pushToken), { timeout: PUSH_TIMEOUT_MS })
    .toMatchObject([{ title }]);
}

test("acceptance check 3: a shared newsletter is added and reported while the app is closed", async ({
  page,
}) => {
  const dana = await createParent();
  const pushToken = await openAppWithPush(page, dana);

  await Promise.all([
    page.waitForResponse(getCapturesUrl()),
    shareToApp(page, { text: NEWSLETTER }),
  ]);
  await page.close();

  await expectPushTitle(pushToken, "3 events added");
  expect(await listCaptures(dana)).toMatchObject([{ status: "added" }]);
  expect(await dana.listProviderEvents("Family")).toMatchObject([
    { title: "Science fair", start: `${FAIR_DATE}T18:00`, end: `${FAIR_DATE}T19:30` },
    { title: "School concert", start: `${CONCERT_DATE}T19:00` },
    { title: "Book sale", start: `${SALE_DATE}T08:30`, end: `${SALE_DATE}T10:00` },
  ]);
});

test("acceptance check 4: a shared photo gives two weekly drafts and one single draft while the app is closed", async ({
  page,
}) => {
  const dana = await createParent();
  await page.clock.setSystemTime(SCHEDULE_PHOTO_TIME);
  await openAppWithPush(page, dana);

  await Promise.all([page.waitForResponse(getCapturesUrl()), shareSchedulePhoto(page)]);
  await page.close();

  expectScheduleDrafts(await waitForOnlyCapture(dana));
});

test("the confirmation closes without a tap", async ({ page }) => {
  await openAppWithPush(page, await createParent());

  await shareToApp(page, { text: NEWSLETTER });

  await expect(page.getByRole("heading", { name: "Got it" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Got it" })).toBeHidden();
  await expect(page.getByRole("heading", { name: "Upcoming" })).toBeVisible();
});

test("a share that interrupts typing returns to the typed text", async ({ page }) => {
  await openAppWithPush(page, await createParent());
  await openCapture(page, "Text");
  await page.getByRole("textbox", { name: "Event text" }).fill("Dentist Fri");

  await shareToApp(page, { text: NEWSLETTER });

  await expect(page.getByRole("heading", { name: "Got it" })).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Event text" })).toHaveValue("Dentist Fri");
});

test("with Outlook unreachable a share goes to Review, which names that calendar", async ({
  page,
}) => {
  const dana = await createParent({ accounts: [buildGoogleAccount(), buildWorkAccount()] });
  await fakes.addFault(dana.getAccount("microsoft").id);
  const pushToken = await openAppWithPush(page, dana);

  await shareToApp(page, { text: NEWSLETTER });

  await expectPushTitle(pushToken, "3 events need a look");
  expect(await dana.listProviderEvents("Family")).toEqual([]);
  await page.getByRole("tab", { name: "Inbox" }).click();
  await page.getByRole("button", { name: /3 events.*Review/ }).click();
  await expect(
    page
      .getByText(/check Work \(Outlook\)/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test("a share while signed out survives a restart and is sent after sign-in", async ({ page }) => {
  const dana = await createParent();
  await openApp(page, null);
  await shareToApp(page, { text: NEWSLETTER });
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.reload();

  await page.getByRole("button", { name: "Continue with Google" }).click();
  await approveConsent(page, dana.signInAccount);

  expect(await waitForOnlyCapture(dana)).toMatchObject({ status: "added", addedCount: 3 });
});

test("a shared video is refused with the kinds of content that work", async ({ page }) => {
  const dana = await createParent();
  await openAppWithPush(page, dana);

  await shareToApp(page, {
    files: [{ name: "recital.mp4", mimeType: "video/mp4", base64: "AAAA" }],
  });

  await expect(
    page.getByText("Share text, a link, a photo, a PDF or a calendar file."),
  ).toBeVisible();
  expect(await listCaptures(dana)).toEqual([]);
});
