import {
  api,
  createParent,
  expect,
  fakes,
  getButton,
  getHeading,
  openApp,
  saveScreenshot,
  SMALL_PHONE_VIEWPORT,
  test,
} from "../support";
import { openCapture } from "../support/capture-steps";
import {
  buildAgendaAccounts,
  createExampleParent,
  getExampleDate,
  openExampleAgenda,
} from "../support/example-agenda";
import { getEventRow, isEventListUrl, refreshCalendars } from "../support/upcoming";

test("no calendar", async ({ page }) => {
  await openApp(page, await createParent({ accounts: [] }));
  await expect(getButton(page, "Connect a calendar")).toBeVisible();
  await saveScreenshot(page, "upcoming/no-calendar");
});

test("no events", async ({ page }) => {
  await openExampleAgenda(page, await createParent());
  await expect(getHeading(page, "Nothing in the next 14 days")).toBeVisible();
  await saveScreenshot(page, "upcoming/empty");
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(page, "upcoming/empty-small");
});

test("loading, slow and failed", async ({ page }) => {
  // The request is never answered.
  await page.route(isEventListUrl, () => undefined);
  await openExampleAgenda(page, await createParent());
  await expect(getHeading(page, "Upcoming")).toBeVisible();
  await saveScreenshot(page, "upcoming/loading");
  await expect(page.getByText("Taking longer than usual")).toBeVisible();
  await saveScreenshot(page, "upcoming/slow");

  await page.route(isEventListUrl, (route) => route.fulfill({ status: 503, json: {} }));
  await getButton(page, "Retry").click();
  await expect(page.getByText("Couldn’t load your calendars")).toBeVisible();
  await saveScreenshot(page, "upcoming/failed");
});

test("offline", async ({ page, context }) => {
  await openExampleAgenda(page, await createExampleParent());
  await expect(getEventRow(page, "Family dinner")).toBeVisible();
  await openCapture(page, "Text");
  await context.setOffline(true);
  await page.getByRole("textbox", { name: "Event text" }).fill("Book fair Friday 8:30am");
  await getButton(page, "Save for later").click();
  await getButton(page, "Done").click();

  await expect(page.getByText("1 queued")).toBeVisible();
  await saveScreenshot(page, "upcoming/offline");
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(page, "upcoming/offline-small");
});

test("signed-out and unreachable accounts", async ({ page }) => {
  const dana = await createParent({ accounts: buildAgendaAccounts() });
  await refreshCalendars(dana);
  await fakes.revokeGrant(dana.getAccount("microsoft").id);
  await fakes.addFault(dana.getAccount("google").id);
  await openExampleAgenda(page, dana);

  await expect(page.getByText("Outlook signed out")).toBeVisible();
  await expect(page.getByText(/^Can’t reach/)).toBeVisible();
  await saveScreenshot(page, "upcoming/reconnect");
});

test("removal offer", async ({ page }) => {
  const dana = await createExampleParent();
  const events = await dana.listProviderEvents("Family");
  const dentistEvent = events.find(({ title }) => title?.includes("dentist"));
  await fakes.deleteEvent(dana.getCalendar("Family").providerCalendarId, String(dentistEvent?.id));
  await openExampleAgenda(page, dana);

  await expect(getButton(page, "Remove both")).toBeVisible();
  await saveScreenshot(page, "upcoming/removal-offer");
});

test("unconfirmed writes", async ({ page }) => {
  const dana = await createExampleParent();
  const query = { from: getExampleDate(0), to: getExampleDate(14) };
  const { data: list } = await api.refreshEvents({ client: dana.client, query });
  const statuses: api.WriteStatus[] = ["pending", "failed", "waiting_for_phone"];
  const events = list.events.map((event, index) => ({
    ...event,
    writeStatus: statuses[index] ?? null,
  }));
  await page.route(isEventListUrl, (route) => route.fulfill({ json: { ...list, events } }));
  await openExampleAgenda(page, dana);

  await expect(page.getByText("Open Daycatch to finish adding")).toBeVisible();
  await saveScreenshot(page, "upcoming/unconfirmed-writes");
});
