import type { Locator } from "@playwright/test";

import {
  addEventsFromText,
  api,
  captureFile,
  captureText,
  createCouple,
  createParent,
  expect,
  fakes,
  formatDate,
  getButton,
  getCard,
  getDate,
  getHeading,
  getNextWeekday,
  openApp,
  saveScreenshot,
  SMALL_PHONE_VIEWPORT,
  test,
} from "../support";
import { VOICE_NOTE_PATH } from "../support/capture-steps";
import { openReview, reviewText } from "../support/review";

const friday = getNextWeekday("Friday");
const budgetReview = {
  title: "Budget review",
  start: `${friday}T15:00`,
  rrule: "FREQ=WEEKLY;BYDAY=FR",
};

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test("drafts from a photo", async ({ page }, testInfo) => {
  const flyerPath = testInfo.outputPath("flyer.png");
  await page.setContent(`
    <main style="width: 520px; padding: 32px; background: cornsilk; font: 24px/1.5 sans-serif">
      <h1 style="color: navy">Otters Swim Club</h1>
      <p><b>Swim practice</b><br>Tuesdays 5-6pm until ${formatDate(getDate(140))}<br>Riverside Pool</p>
      <p><b>Swim assessment</b><br>${formatDate(friday, "EEEE, MMMM d")}, 3:30pm<br>Riverside Pool</p>
      <p><b>Winter gala</b><br>${formatDate(getDate(14), "EEEE, MMMM d")}, 10am-12pm<br>Riverside Pool</p>
    </main>`);
  await page.getByRole("main").screenshot({ path: flyerPath });
  const { dana } = await createCouple([budgetReview]);
  await openReview(page, dana, await captureFile(dana, flyerPath));
  await expect(getHeading(page, "3 events found")).toBeVisible();
  await saveScreenshot(page, "review/photo");

  await getButton(page, "View the original").click();
  await saveScreenshot(page, "review/original");
  await page.mouse.dblclick(120, 380, { delay: 40 });
  await saveScreenshot(page, "review/original-zoomed");
  await getButton(page, "Close").click();

  await getButton(page, "More actions").click();
  await saveScreenshot(page, "review/menu");
  await getButton(page.getByRole("dialog"), "What we read").click();
  await saveScreenshot(page, "review/source-text");
  await getButton(page, "Close").click();

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(page, "review/photo-small");
});

test("a question in a voice note", async ({ page }) => {
  const { dana } = await createCouple();
  const capture = await captureFile(dana, VOICE_NOTE_PATH, {
    source: "voice",
    transcript: `Running club ${formatDate(getDate(3), "EEEE")} at 7 in Alder Park, and Theo's haircut is ${formatDate(getDate(6), "EEEE")} at 11am.`,
  });
  await openReview(page, dana, capture);
  await expect(page.getByText("morning or evening?")).toBeVisible();
  await getButton(page, "Play voice note").click();
  await saveScreenshot(page, "review/voice-question");

  await getButton(page, "Correct the text").click();
  await saveScreenshot(page, "review/correct-text");
});

test("a conflict", async ({ page }) => {
  const { dana } = await createCouple([budgetReview]);
  await reviewText(
    page,
    dana,
    `Mia's swim assessment ${formatDate(friday)}, 3:30pm at Riverside Pool`,
  );
  await expect(page.getByText("Overlaps 30 min")).toBeVisible();
  await saveScreenshot(page, "review/conflict");

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await scrollToTop(page.getByText("Overlaps 30 min"));
  await saveScreenshot(page, "review/conflict-small");

  await getButton(page, "Add anyway").click();
  await saveScreenshot(page, "review/conflict-accepted-small");
});

test("several conflicts of a series with a long title", async ({ page }) => {
  const { dana } = await createCouple([
    budgetReview,
    {
      title: "Quarterly planning with the regional leadership team",
      start: `${friday}T16:00`,
      end: `${friday}T16:30`,
    },
  ]);
  const capture = await captureText(dana, "Rehearsal every Friday 3:30-5pm");
  await api.updateDraft({
    client: dana.client,
    path: { draft_id: String(capture.drafts[0]?.id) },
    body: {
      title: "Combined junior and senior orchestra rehearsal for the spring gala concert",
      location: "Margaret Whitfield Performing Arts Center, 1200 North Lakeshore Boulevard",
      notes: "Bring a music stand and a packed snack.",
      excludedDates: [getNextWeekday("Friday", 3)],
      targetCalendarId: dana.getCalendar("Work").id,
      reminderMinutes: [60, 1440],
    },
  });
  await openReview(page, dana, capture);
  await expect(page.getByText("Overlaps 2 events")).toBeVisible();
  await saveScreenshot(page, "review/long-title");
  await scrollToTop(page.getByText("Overlaps 2 events"));
  await saveScreenshot(page, "review/series-conflicts");

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await scrollToTop(getCard(page, /^Combined/));
  await saveScreenshot(page, "review/long-title-small");
});

test("more than 25 drafts", async ({ page }) => {
  const lines = Array.from(
    { length: 28 },
    (_, index) =>
      `${formatDate(getDate(3 + index * 3))}, 10am: ${index % 2 ? "Away" : "Home"} game`,
  );
  await reviewText(page, await createParent(), ["Football fixtures", "", ...lines].join("\n"));
  await expect(page.getByText("3 more events didn’t fit")).toBeVisible();
  await saveScreenshot(page, "review/25-drafts");

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(page, "review/25-drafts-small");
});

test("duplicates, and nothing checked", async ({ page }) => {
  const { dana, sam } = await createCouple();
  const bookFair = `Book fair ${formatDate(getDate(4))} at 9am`;
  const concert = `Spring concert ${formatDate(getDate(6))} at 6pm`;
  await addEventsFromText(dana, bookFair);
  await addEventsFromText(sam, concert);
  await reviewText(page, dana, `${bookFair}\n${concert}\nPajama day ${formatDate(getDate(9))}`);
  await expect(page.getByText("Sam already added this")).toBeVisible();
  await saveScreenshot(page, "review/duplicates");

  await page.getByRole("checkbox", { name: "Pajama day" }).click();
  await saveScreenshot(page, "review/none-checked");
});

test("proposals", async ({ page }) => {
  const { dana } = await createCouple([{ title: "Client dinner", start: `${getDate(5)}T18:30` }]);
  const [swimDay, pianoDay, newDay] = [4, 6, 5].map((offset) => formatDate(getDate(offset)));
  await addEventsFromText(dana, `Swim practice ${swimDay} at 5pm\nPiano lesson ${pianoDay} at 4pm`);
  await reviewText(
    page,
    dana,
    `Swim practice on ${swimDay} is moved to ${newDay} at 6pm.\nPiano lesson on ${pianoDay} is cancelled.`,
  );
  await expect(getHeading(page, "2 changes found")).toBeVisible();
  await saveScreenshot(page, "review/proposals");

  await getButton(page, "Move it").click();
  await getButton(page, "Remove it").click();
  await expect(getHeading(page, "2 events changed")).toBeVisible();
  await saveScreenshot(page, "review/proposals-applied");
});

test("an account to reconnect", async ({ page }) => {
  const { dana } = await createCouple();
  await fakes.revokeGrant(dana.getAccount("google").id);
  await api.refreshAccounts({ client: dana.client });
  await reviewText(page, dana, `Dentist ${formatDate(friday)} at 3pm`);
  await expect(getCard(page, "Dentist")).toContainText("Reconnect to add");
  await saveScreenshot(page, "review/reconnect");

  await getButton(page, "Calendar: Family").click();
  await saveScreenshot(page, "review/editor-calendar");
});

test("no calendar", async ({ page }) => {
  const dana = await createParent();
  await api.removeAccount({
    client: dana.client,
    path: { account_id: dana.getCalendar("Family").accountId },
  });
  const capture = await captureText(dana, `Dentist ${formatDate(friday)} at 3pm`);
  await openApp(page, dana, { path: `/review/${capture.id}`, permissions: { calendar: "denied" } });
  await expect(page.getByText("No calendar to add to")).toBeVisible();
  await saveScreenshot(page, "review/no-calendar");
});

test("offline", async ({ page, context }) => {
  const { dana } = await createCouple([budgetReview]);
  await reviewText(page, dana, `Dentist ${formatDate(friday)} at 3:30pm`);
  await expect(getButton(page, "Calendar: Family")).toBeVisible();
  await context.setOffline(true);
  await getButton(page, "Move to 4:00 PM").click();
  await saveScreenshot(page, "review/offline");
});
