import type { Page } from "@playwright/test";

import {
  addEventsFromText,
  createCouple,
  expect,
  fakes,
  formatDate,
  getButton,
  getDate,
  listEventTitles,
  openApp,
  setPickerValue,
  test,
  type Parent,
} from "./support";
import { getDayGroup, getEventRow, refreshCalendars } from "./support/upcoming";

type Couple = Awaited<ReturnType<typeof createCouple>>;

const [FIRST_DATE, SECOND_DATE, THIRD_DATE] = [getDate(2), getDate(9), getDate(16)];
const SERIES_STARTS = [FIRST_DATE, SECOND_DATE, THIRD_DATE].map((date) => `${date}T17:00`);
const SINGLE_TEXT = `Swim practice ${formatDate(FIRST_DATE)} at 5pm`;
const SERIES_TEXT = `Swim practice every ${formatDate(FIRST_DATE, "EEEE")} at 5pm until ${formatDate(THIRD_DATE)}`;

async function createCoupleWithEvent(text: string): Promise<Couple> {
  const couple = await createCouple();
  await addEventsFromText(couple.dana, text);
  await expectStarts(couple, text === SERIES_TEXT ? SERIES_STARTS : [`${FIRST_DATE}T17:00`]);
  return couple;
}

async function listStarts(parent: Parent, calendarName: string): Promise<string[]> {
  const calendarId = parent.getCalendar(calendarName).providerCalendarId;
  const occurrences = await fakes.listOccurrences(calendarId, getDate(), getDate(60));
  return occurrences.map(({ start }) => start).sort();
}

/** Asserts on Dana's family and work calendars, and on Sam's. */
async function expectStarts({ dana, sam }: Couple, starts: string[]): Promise<void> {
  await expect.poll(() => listStarts(dana, "Family")).toEqual(starts);
  await expect.poll(() => listStarts(dana, "Work")).toEqual(starts);
  await expect.poll(() => listStarts(sam, "Family")).toEqual(starts);
}

async function openEvent(page: Page, parent: Parent, date: string): Promise<void> {
  await openApp(page, parent);
  await getEventRow(getDayGroup(page, date), "Swim practice").click();
}

async function moveStartTime(page: Page, time: string): Promise<void> {
  await getButton(page, /^Date and time/).click();
  await setPickerValue(page, "Start time", time);
  await getButton(page, /^Move to/).click();
}

async function getProviderIds(parent: Parent): Promise<[calendarId: string, eventId: string]> {
  const [event] = await parent.listProviderEvents("Family");
  return [parent.getCalendar("Family").providerCalendarId, String(event?.id)];
}

test("moving one occurrence changes it on three calendars and no other occurrence", async ({
  page,
}) => {
  const couple = await createCoupleWithEvent(SERIES_TEXT);
  await openEvent(page, couple.dana, SECOND_DATE);
  await getButton(page, "Edit").click();

  await moveStartTime(page, "18:30");

  await expectStarts(couple, [
    `${FIRST_DATE}T17:00`,
    `${SECOND_DATE}T18:30`,
    `${THIRD_DATE}T17:00`,
  ]);
  await expect(getEventRow(page, "Swim practice")).toHaveText([/^5:00 PM/, /^6:30 PM/]);
});

test("moving the series from a later occurrence keeps all its dates", async ({ page }) => {
  const couple = await createCoupleWithEvent(SERIES_TEXT);
  await openEvent(page, couple.dana, SECOND_DATE);
  await getButton(page, "Edit").click();
  await page.getByRole("radio", { name: "Whole series" }).click();

  await moveStartTime(page, "18:30");

  await expectStarts(
    couple,
    SERIES_STARTS.map((start) => start.replace("17:00", "18:30")),
  );
});

test("a new title reaches the partner's copy and not the generic work block", async ({ page }) => {
  const { dana, sam } = await createCoupleWithEvent(SINGLE_TEXT);
  await openEvent(page, dana, FIRST_DATE);
  await getButton(page, "Edit").click();
  await getButton(page, /^Title, place and notes/).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Swim gala");

  await getButton(page, "Done").click();

  await expect(getEventRow(page, "Swim gala")).toBeVisible();
  await expect.poll(() => listEventTitles(sam, "Family")).toEqual(["Swim gala"]);
  expect(await listEventTitles(dana, "Work")).toEqual(["Busy"]);
});

test("deleting one occurrence leaves the others on three calendars", async ({ page }) => {
  const couple = await createCoupleWithEvent(SERIES_TEXT);
  await openEvent(page, couple.dana, SECOND_DATE);
  await getButton(page, "Delete").click();

  await getButton(page, "Delete this one").click();

  await expectStarts(couple, [`${FIRST_DATE}T17:00`, `${THIRD_DATE}T17:00`]);
  await expect(getEventRow(page, "Swim practice")).toHaveCount(1);
});

test("deleting a series keeps the partner's copy when it is unchecked", async ({ page }) => {
  const { dana, sam } = await createCoupleWithEvent(SERIES_TEXT);
  await openEvent(page, dana, FIRST_DATE);
  await getButton(page, "Delete").click();
  await page.getByRole("radio", { name: "Whole series" }).click();
  await page.getByRole("checkbox", { name: /Sam’s copy/ }).click();

  await getButton(page, "Delete the whole series").click();

  await expect.poll(() => listStarts(dana, "Family")).toEqual([]);
  await expect.poll(() => listStarts(dana, "Work")).toEqual([]);
  expect(await listStarts(sam, "Family")).toEqual(SERIES_STARTS);
});

test("the block and the copy follow an event that was moved in the calendar app", async ({
  page,
}) => {
  const couple = await createCoupleWithEvent(SINGLE_TEXT);
  await openApp(page, couple.dana);
  await expect(getEventRow(page, "Swim practice")).toBeVisible();

  await fakes.changeEvent(...(await getProviderIds(couple.dana)), {
    start: `${SECOND_DATE}T10:00`,
  });
  await refreshCalendars(couple.dana);

  await expectStarts(couple, [`${SECOND_DATE}T10:00`]);
  await expect(getEventRow(getDayGroup(page, SECOND_DATE), "Swim practice")).toBeVisible();
});

test("Upcoming offers to remove the block and the copy of an event deleted elsewhere", async ({
  page,
}) => {
  const couple = await createCoupleWithEvent(SINGLE_TEXT);
  await fakes.deleteEvent(...(await getProviderIds(couple.dana)));
  await refreshCalendars(couple.dana);
  await openApp(page, couple.dana);

  await getButton(page, "Remove both").click();

  await expectStarts(couple, []);
  await expect(getButton(page, "Remove both")).toBeHidden();
});

test("Retry writes a work block that had failed", async ({ page }) => {
  const { dana } = await createCouple();
  const accountId = dana.getAccount("microsoft").id;
  await fakes.addFault(accountId, { method: "POST", status: 400 });
  await addEventsFromText(dana, SINGLE_TEXT);
  await openEvent(page, dana, FIRST_DATE);
  await expect(page.getByText("Work block not saved")).toBeVisible();
  await fakes.clearFaults(accountId);

  await getButton(page, "Retry").click();

  await expect(page.getByText("Blocked at work")).toBeVisible();
  expect(await listEventTitles(dana, "Work")).toEqual(["Busy"]);
});
