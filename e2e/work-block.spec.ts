import type { Page } from "@playwright/test";

import {
  api,
  buildGoogleAccount,
  buildWorkAccount,
  captureText,
  createParent,
  expect,
  formatDate,
  getButton,
  getCard,
  getHeading,
  getNextWeekday,
  openApp,
  test,
  type Parent,
} from "./support";
import { openReview, reviewText } from "./support/review";

const DETAILS = { location: "Elm Street Clinic", notes: "Bring the insurance card" };
const friday = getNextWeekday("Friday");
const dentistNote = `Dentist ${formatDate(friday)} at 3pm`;

function createEmployee(): Promise<Parent> {
  return createParent({
    accounts: [buildGoogleAccount(), buildWorkAccount()],
    workCalendar: "Work",
  });
}

async function waitForSettings({ client }: Parent, expected: api.UserChanges): Promise<void> {
  await expect.poll(async () => (await api.getMe({ client })).data).toMatchObject(expected);
}

async function addDetailedEvent(page: Page, parent: Parent): Promise<void> {
  const capture = await captureText(parent, dentistNote);
  const path = { draft_id: String(capture.drafts[0]?.id) };
  await api.updateDraft({ client: parent.client, path, body: DETAILS });
  await openReview(page, parent, capture);
  await getButton(page, "Add 1 event").click();
  await expect.poll(() => parent.listProviderEvents("Family")).toMatchObject([DETAILS]);
}

test("acceptance check 5: a generic block has the chosen title, the same time, and no location or notes", async ({
  page,
}) => {
  const dana = await createEmployee();
  await openApp(page, dana, { path: "/settings" });
  await page.getByRole("textbox", { name: "Show as" }).fill("Out");
  await waitForSettings(dana, { workPrivacy: "generic", genericTitle: "Out" });

  await addDetailedEvent(page, dana);

  await expect
    .poll(() => dana.listProviderEvents("Work"))
    .toMatchObject([
      {
        title: "Out",
        start: `${friday}T15:00`,
        end: `${friday}T16:00`,
        location: null,
        notes: null,
      },
    ]);
});

test("a private block has the real title and private visibility", async ({ page }) => {
  const dana = await createEmployee();
  await openApp(page, dana, { path: "/settings" });
  await page.getByRole("radio", { name: "Private" }).click();
  await waitForSettings(dana, { workPrivacy: "private" });

  await addDetailedEvent(page, dana);

  await expect
    .poll(() => dana.listProviderEvents("Work"))
    .toMatchObject([{ title: "Dentist", isPrivate: true, location: null, notes: null }]);
});

test("a full block has the real title, location and notes", async ({ page }) => {
  const dana = await createEmployee();
  await openApp(page, dana, { path: "/settings" });
  await page.getByRole("radio", { name: "Full details" }).click();
  await waitForSettings(dana, { workPrivacy: "full" });

  await addDetailedEvent(page, dana);

  await expect
    .poll(() => dana.listProviderEvents("Work"))
    .toMatchObject([{ title: "Dentist", isPrivate: false, ...DETAILS }]);
});

test("an event with Block at work off gets no block", async ({ page }) => {
  const dana = await createEmployee();
  await reviewText(page, dana, `${dentistNote}\nHaircut ${formatDate(friday)} at 5pm`);

  await getCard(page, "Dentist").getByRole("switch", { name: "Block at work" }).click();
  await getButton(page, "Add 2 events").click();

  await expect(getHeading(page, /2 events added/)).toBeVisible();
  await expect
    .poll(() => dana.listProviderEvents("Work"))
    .toMatchObject([{ start: `${friday}T17:00` }]);
});
