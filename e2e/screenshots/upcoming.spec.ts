import {
  buildGoogleAccount,
  buildWorkAccount,
  createParent,
  expect,
  getButton,
  getStackUrl,
  PHONE_VIEWPORT,
  saveScreenshot,
  SMALL_PHONE_VIEWPORT,
  test,
} from "../support";
import {
  buildExampleEvent,
  createExampleParent,
  getExampleDate,
  openExampleAgenda,
} from "../support/example-agenda";
import { getDayCell, getDayGroup, getEventRow } from "../support/upcoming";

test("agenda and month picker", async ({ page }) => {
  await page.route(`${getStackUrl("API")}/captures/counts`, (route) =>
    route.fulfill({ json: { attentionCount: 3, processingCount: 2 } }),
  );
  await openExampleAgenda(page, await createExampleParent());
  await expect(getEventRow(page, "Family dinner")).toBeVisible();
  await saveScreenshot(page, "upcoming/agenda");
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(page, "upcoming/agenda-small");
  await page.setViewportSize(PHONE_VIEWPORT);

  await getDayCell(page, getExampleDate(3)).click();
  await saveScreenshot(page, "upcoming/selected-day");
  await getDayCell(page, getExampleDate(13)).click();
  await expect(getDayGroup(page, getExampleDate(13))).toBeInViewport();
  await saveScreenshot(page, "upcoming/last-days");

  await getButton(page, "Go to a date").click();
  await expect(page.getByRole("progressbar", { name: "Loading events" })).toBeHidden();
  await saveScreenshot(page, "upcoming/month-picker");
  await getButton(page, "Next month").click();

  await page.getByRole("dialog").getByText("15", { exact: true }).click();
  await expect(getButton(page, /Back to today/)).toBeVisible();
  await expect(getButton(page, "Show 14 more days")).toBeAttached();
  await expect(page.getByRole("dialog")).toBeHidden();
  await saveScreenshot(page, "upcoming/later-date");
});

test("crowded day with long titles", async ({ page }) => {
  const familyEvents = [
    { title: "Grandparents visiting", start: getExampleDate(-2), end: getExampleDate(10) },
    buildExampleEvent("School drop-off", 0, "08:15-08:35"),
    buildExampleEvent(
      "Oakfield Elementary parent and teacher association winter fundraising committee meeting",
      0,
      "10:30-12:00",
      { location: "Oakfield Elementary School, 1200 North Riverside Drive, multipurpose room" },
    ),
    buildExampleEvent("Pick up Mia and Theo", 0, "15:15-15:35"),
    buildExampleEvent("Museum sleepover", 0, "18:00-09:00", { end: `${getExampleDate(1)}T09:00` }),
  ];
  const workEvents = [
    buildExampleEvent("Stand-up", 0, "09:30-10:00"),
    buildExampleEvent("Quarterly planning with the regional leads", 0, "11:00-12:30"),
    buildExampleEvent("Doctor", 0, "13:00-14:00", { isPrivate: true }),
  ];
  const accounts = [buildGoogleAccount(familyEvents), buildWorkAccount(workEvents)];
  await openExampleAgenda(page, await createParent({ accounts }));
  const longRow = getEventRow(page, "Oakfield");
  await expect(longRow).toBeVisible();
  await saveScreenshot(page, "upcoming/crowded");

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await getEventRow(page, "Quarterly").scrollIntoViewIfNeeded();
  await saveScreenshot(page, "upcoming/crowded-small");
  await longRow.click();
  await saveScreenshot(page, "upcoming/detail-long-title-small");
  await getButton(page, "Close").click();
  await getButton(page, "Go to a date").click();
  await saveScreenshot(page, "upcoming/month-picker-small");
});
