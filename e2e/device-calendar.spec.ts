import type { Page } from "@playwright/test";

import {
  api,
  buildGoogleAccount,
  buildWorkAccount,
  captureText,
  createParent,
  expect,
  formatDate,
  getDate,
  getNextWeekday,
  openApp,
  test,
  waitForCapture,
  type Parent,
} from "./support";

const FRIDAY = getNextWeekday("Friday");
const DENTIST_NOTE = `Dentist ${formatDate(FRIDAY)} 3pm`;

/** Connects the phone's calendars, Home and School, and makes Home the default. */
async function connectPhoneCalendars(page: Page, parent: Parent): Promise<void> {
  await openApp(page, parent, { path: "/calendars" });
  await page.getByRole("button", { name: "Add an account" }).click();
  const eventUpload = page.waitForResponse(/\/devices\/.*\/events$/);
  await page.getByRole("button", { name: /^Connect Apple/ }).click();
  await eventUpload;

  const { data: accounts } = await api.listAccounts({ client: parent.client });
  const home = accounts.flatMap(({ calendars }) => calendars).find(({ name }) => name === "Home");
  await api.updateMe({ client: parent.client, body: { defaultCalendarId: home?.id } });
}

/** Returns the hour that starts at `wallTime` in the phone's time zone. */
function buildHourSpan(page: Page, wallTime: string) {
  return page.evaluate((time) => {
    const start = new Date(time);
    const end = new Date(start.getTime() + 60 * 60 * 1000);
    return { start: start.toISOString(), end: end.toISOString() };
  }, wallTime);
}

async function addSchoolEvent(page: Page, title: string, wallTime: string): Promise<void> {
  const event = { calendarName: "School", title, ...(await buildHourSpan(page, wallTime)) };
  await page.evaluate((newEvent) => window.daycatchPreview.addCalendarEvent(newEvent), event);
}

async function listPhoneEvents(page: Page, title: string) {
  const events = await page.evaluate(() => window.daycatchPreview.listCalendarEvents());
  return events.filter((event) => event.title === title);
}

/** Returns the capture's id without waiting for the phone to write its events. */
async function startAdding(parent: Parent, text: string): Promise<string> {
  const { id, drafts } = await captureText(parent, text);
  const body = { draftIds: drafts.map((draft) => draft.id), seenConflictIds: [] };
  await api.addDrafts({ client: parent.client, path: { capture_id: id }, body });
  return id;
}

test("Review shows a conflict with a phone event that is months ahead", async ({ page }) => {
  const date = getDate(200);
  const dana = await createParent();
  await connectPhoneCalendars(page, dana);
  const eventUpload = page.waitForResponse(
    (response) => response.request().postData()?.includes("School play") ?? false,
  );
  await addSchoolEvent(page, "School play", `${date}T15:00`);
  await eventUpload;

  const capture = await captureText(dana, `Dentist ${formatDate(date, "MMMM d, yyyy")} 3:30pm`);
  await page.goto(`/review/${capture.id}`);

  await expect(page.getByText(/School play/).first()).toBeVisible();
  await expect(page.getByText(/30 min/).first()).toBeVisible();
  await expect(page.getByRole("button", { name: "Add anyway" })).toBeVisible();
});

test("adding in Review writes the event to the phone's calendar", async ({ page }) => {
  const dana = await createParent();
  await connectPhoneCalendars(page, dana);
  const capture = await captureText(dana, DENTIST_NOTE);
  await page.goto(`/review/${capture.id}`);

  await page.getByRole("button", { name: "Add 1 event" }).click();

  await expect(page.getByText("1 event added")).toBeVisible();
  expect(await listPhoneEvents(page, "Dentist")).toMatchObject([
    { calendarName: "Home", ...(await buildHourSpan(page, `${FRIDAY}T15:00`)) },
  ]);
});

test("Undo removes the event from the phone's calendar", async ({ page }) => {
  const dana = await createParent();
  await connectPhoneCalendars(page, dana);
  const capture = await captureText(dana, DENTIST_NOTE);
  await page.goto(`/review/${capture.id}`);
  await page.getByRole("button", { name: "Add 1 event" }).click();
  await expect(page.getByText("1 event added")).toBeVisible();

  await page.getByRole("button", { name: /^Undo/ }).click();

  await expect.poll(() => listPhoneEvents(page, "Dentist")).toEqual([]);
});

test("Upcoming lists the phone's events", async ({ page }) => {
  await connectPhoneCalendars(page, await createParent());
  await page.goto("/");

  await addSchoolEvent(page, "School play", `${getDate(1)}T15:00`);

  await expect(page.getByText("School play")).toBeVisible();
});

test("an event is added only once the app has been opened", async ({ page }) => {
  const dana = await createParent();
  await connectPhoneCalendars(page, dana);
  await page.goto("about:blank");
  const captureId = await startAdding(dana, DENTIST_NOTE);
  const { data } = await api.getCapture({ client: dana.client, path: { capture_id: captureId } });
  expect(data).toMatchObject({ status: "adding", isWaitingForPhone: true });

  await page.goto("/");

  expect(await waitForCapture(dana, captureId)).toMatchObject({ status: "added" });
});

test("a restart between a write and its acknowledgement leaves one event", async ({ page }) => {
  const dana = await createParent();
  await connectPhoneCalendars(page, dana);
  await page.route("**/writes/*", (route) => route.abort());
  const lostAcknowledgement = page.waitForRequest("**/writes/*");
  const captureId = await startAdding(dana, DENTIST_NOTE);
  await lostAcknowledgement;
  await page.goto("about:blank");
  await page.unroute("**/writes/*");

  await page.goto("/");

  await waitForCapture(dana, captureId);
  expect(await listPhoneEvents(page, "Dentist")).toHaveLength(1);
});

test("a series on the phone's calendar skips its excluded date", async ({ page }) => {
  const [excludedDate, lastDate] = [getNextWeekday("Friday", 1), getNextWeekday("Friday", 2)];
  const dana = await createParent();
  await connectPhoneCalendars(page, dana);
  const dateRange = `from ${formatDate(FRIDAY)} until ${formatDate(lastDate)}`;
  const note = `Swim every Friday 5pm ${dateRange}, except ${formatDate(excludedDate)}`;

  await waitForCapture(dana, await startAdding(dana, note));

  expect(await listPhoneEvents(page, "Swim")).toMatchObject([
    await buildHourSpan(page, `${FRIDAY}T17:00`),
    await buildHourSpan(page, `${lastDate}T17:00`),
  ]);
});

test("the work block follows an event that is moved in the phone's calendar", async ({ page }) => {
  const accounts = [buildGoogleAccount(), buildWorkAccount()];
  const dana = await createParent({ accounts, workCalendar: "Work" });
  await connectPhoneCalendars(page, dana);
  await waitForCapture(dana, await startAdding(dana, DENTIST_NOTE));
  const [event] = await listPhoneEvents(page, "Dentist");
  const move = { id: String(event?.id), span: await buildHourSpan(page, `${FRIDAY}T11:00`) };

  await page.evaluate(({ id, span }) => window.daycatchPreview.moveCalendarEvent(id, span), move);

  await expect
    .poll(() => dana.listProviderEvents("Work"))
    .toMatchObject([{ start: `${FRIDAY}T11:00` }]);
});

test("withdrawing the permission hides the phone's events", async ({ page }) => {
  await connectPhoneCalendars(page, await createParent());
  await page.goto("/");
  await addSchoolEvent(page, "School play", `${getDate(1)}T15:00`);
  await expect(page.getByText("School play")).toBeVisible();

  await page.evaluate(() => window.daycatchPreview.setPermission("calendar", "denied"));

  await expect(page.getByText("School play")).toBeHidden();
});

test("Calendars explains a withdrawn permission", async ({ page }) => {
  await connectPhoneCalendars(page, await createParent());
  await page.reload();
  await page.getByRole("switch", { name: "Check School for conflicts" }).waitFor();

  await page.evaluate(() => window.daycatchPreview.setPermission("calendar", "denied"));

  await expect(page.getByText("Calendar access is off")).toBeVisible();
});

test("deleting an event in the phone's calendar offers to remove its work block", async ({
  page,
}) => {
  const accounts = [buildGoogleAccount(), buildWorkAccount()];
  const dana = await createParent({ accounts, workCalendar: "Work" });
  await connectPhoneCalendars(page, dana);
  await page.goto("/");
  await waitForCapture(dana, await startAdding(dana, DENTIST_NOTE));
  const [event] = await listPhoneEvents(page, "Dentist");

  await page.evaluate((id) => window.daycatchPreview.deleteCalendarEvent(id), String(event?.id));

  await expect(page.getByText("Remove the work block too?")).toBeVisible();
});
