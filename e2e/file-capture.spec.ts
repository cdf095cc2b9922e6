import {
  createParent,
  expect,
  formatDate,
  getDate,
  getNextWeekday,
  openApp,
  test,
  TIME_ZONE,
} from "./support";
import { chooseFile, DAMAGED_PDF, waitForOnlyCapture } from "./support/capture-steps";

test("a PDF letter opens Review with its events", async ({ page, secondPage }) => {
  const dana = await createParent();
  await secondPage.setContent(`
    <h1>Oakfield School</h1>
    <p>Science fair: ${formatDate(getDate(10))} at 6pm</p>
    <p>Spring concert: ${formatDate(getDate(20))} at 7pm</p>`);
  const buffer = await secondPage.pdf();
  await openApp(page, dana, { path: "/capture/photo" });

  await chooseFile(page, "Choose a file", {
    name: "letter.pdf",
    mimeType: "application/pdf",
    buffer,
  });

  const { drafts } = await waitForOnlyCapture(dana);
  expect(drafts).toMatchObject([{ title: "Science fair" }, { title: "Spring concert" }]);
  await expect(page.getByRole("button", { name: "Add 2 events" })).toBeVisible();
});

test("a series in an iCalendar file reaches the calendar", async ({ page }) => {
  const dana = await createParent();
  const monday = getNextWeekday("Monday");
  const lines = [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "BEGIN:VEVENT",
    "UID:chess@oakfield.example",
    "SUMMARY:Chess club",
    `DTSTART;TZID=${TIME_ZONE}:${formatDate(monday, "yyyyMMdd")}T153000`,
    "DURATION:PT45M",
    "RRULE:FREQ=WEEKLY;COUNT=6",
    "END:VEVENT",
    "END:VCALENDAR",
  ];
  const buffer = Buffer.from(lines.join("\r\n"));
  await openApp(page, dana, { path: "/capture/photo" });

  await chooseFile(page, "Choose a file", { name: "chess.ics", mimeType: "text/calendar", buffer });
  await page.getByRole("button", { name: "Add 1 event" }).click();

  await expect
    .poll(() => dana.listProviderEvents("Family"))
    .toMatchObject([
      {
        title: "Chess club",
        start: `${monday}T15:30`,
        end: `${monday}T16:15`,
        rrule: expect.stringContaining("COUNT=6"),
      },
    ]);
});

test("a damaged PDF explains what to do instead", async ({ page }) => {
  const dana = await createParent();
  await openApp(page, dana, { path: "/capture/photo" });

  await chooseFile(page, "Choose a file", DAMAGED_PDF);

  await waitForOnlyCapture(dana);
  await expect(page.getByRole("alert")).toContainText("Save it again, or send a screenshot.");
});
