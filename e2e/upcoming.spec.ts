import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { parseISO } from "date-fns/parseISO";

import {
  addEventsFromText,
  buildGoogleAccount,
  buildWorkAccount,
  createCouple,
  createParent,
  expect,
  fakes,
  formatDate,
  getButton,
  getDate,
  getHeading,
  getStackUrl,
  openApp,
  setDeviceTime,
  test,
  type NewFakeEvent,
} from "./support";
import { getDayCell, getDayGroup, getEventRow, refreshCalendars } from "./support/upcoming";

const DAILY_EVENTS = ["08", "12", "18"].map((hour) => ({
  title: "Walk the dog",
  start: `${getDate()}T${hour}:00`,
  rrule: "FREQ=DAILY",
}));

function createParentWithEvents(events: NewFakeEvent[]) {
  return createParent({ accounts: [buildGoogleAccount(events)] });
}

test("overlapping events of two accounts are listed with a conflict badge", async ({ page }) => {
  const accounts = [
    buildGoogleAccount([{ title: "Assembly", start: `${getDate(1)}T09:00` }]),
    buildWorkAccount([{ title: "Supplier call", start: `${getDate(1)}T09:30` }]),
  ];

  await openApp(page, await createParent({ accounts }));

  await expect(getDayGroup(page, getDate(1)).getByRole("button")).toHaveText([
    /Assembly.*Conflict.*Family/,
    /Supplier call.*Conflict.*Work/,
  ]);
});

test("a tap on the day strip scrolls to that day", async ({ page }) => {
  await openApp(page, await createParentWithEvents(DAILY_EVENTS));
  await expect(getDayGroup(page, getDate())).toBeInViewport();

  await getDayCell(page, getDate(10)).click();

  await expect(getDayGroup(page, getDate(10))).toBeInViewport({ ratio: 0.95 });
  await expect(getDayCell(page, getDate(10))).toBeChecked();
});

test("the day strip follows the list as it scrolls", async ({ page }) => {
  await openApp(page, await createParentWithEvents(DAILY_EVENTS));

  await getDayGroup(page, getDate(4)).evaluate((group) => group.scrollIntoView());

  await expect(getDayCell(page, getDate(4))).toBeChecked();
});

test("the list goes on past 14 days on request", async ({ page }) => {
  const dana = await createParentWithEvents([
    { title: "Book fair", start: getDate(1) },
    { title: "Science fair", start: getDate(20) },
  ]);
  await openApp(page, dana);

  await getButton(page, "Show 14 more days").click();

  await expect(getEventRow(page, "Science fair")).toBeVisible();
});

test("the month picker opens a date months ahead", async ({ page }) => {
  const date = getDate(70);
  await openApp(page, await createParentWithEvents([{ title: "Spring concert", start: date }]));
  await getButton(page, "Go to a date").click();
  const monthCount = differenceInCalendarMonths(parseISO(date), parseISO(getDate()));
  for (let index = 0; index < monthCount; index++) await getButton(page, "Next month").click();
  await expect(getDayCell(page, date)).toHaveAccessibleName(/1 event/);

  await getDayCell(page, date).click();

  await expect(getEventRow(page, "Spring concert")).toBeInViewport();
});

test("a partner's new event appears without a refresh", async ({ page }) => {
  const { dana, sam } = await createCouple();
  await openApp(page, dana);
  await expect(getHeading(page, "Nothing in the next 14 days")).toBeVisible();

  await addEventsFromText(sam, `Book fair ${formatDate(getDate(2))} at 9am`);

  await expect(getEventRow(page, "Book fair")).toContainText("From Sam");
});

test("Retry shows the events of a calendar that was unreachable", async ({ page }) => {
  const dana = await createParent();
  const accountId = dana.getAccount("google").id;
  await fakes.addFault(accountId);
  await refreshCalendars(dana);
  await openApp(page, dana);
  await expect(page.getByText("Can’t reach Family")).toBeVisible();
  await fakes.addEvents(dana.getCalendar("Family").providerCalendarId, [
    { title: "Book fair", start: getDate(1) },
  ]);
  await fakes.clearFaults(accountId);

  await getButton(page, "Retry").click();

  await expect(getEventRow(page, "Book fair")).toBeVisible();
  await expect(page.getByText("Can’t reach Family")).toBeHidden();
});

test("a restart without the server on a later day shows the cached events", async ({ page }) => {
  await openApp(page, await createParentWithEvents([{ title: "Book fair", start: getDate(3) }]));
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem("query-cache")))
    .toContain("Book fair");
  await page.route(`${getStackUrl("API")}/**`, (route) => route.abort());
  await setDeviceTime(page, `${getDate(2)}T08:00`);

  await page.reload();

  await expect(page.getByText(`Offline · Updated ${formatDate(getDate(), "MMM d")}`)).toBeVisible();
  await expect(getDayGroup(page, getDate(3))).toContainText(/Tomorrow.*Book fair/);
});
