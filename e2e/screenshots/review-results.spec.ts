import { randomUUID } from "node:crypto";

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
  getDate,
  getHeading,
  saveScreenshot,
  SMALL_PHONE_VIEWPORT,
  test,
} from "../support";
import { openReview, reviewText } from "../support/review";

const dentistNote = `Dentist ${formatDate(getDate(4))} at 3pm`;
const swimSchedule = [
  `Swim practice Tuesdays 5-6pm until ${formatDate(getDate(140))}`,
  `Mia's swim assessment ${formatDate(getDate(6))} at 3pm`,
  `Winter gala ${formatDate(getDate(14))} 10am-12pm`,
].join("\n");
const refusedWrite = { method: "POST", status: 400 } as const;

test("adding and added", async ({ page }) => {
  const { dana } = await createCouple();
  await reviewText(page, dana, swimSchedule);
  await expect(getButton(page, "Add 3 events")).toBeVisible();
  await fakes.addFault(dana.getAccount("google").id, {
    kind: "delay",
    method: "POST",
    delaySeconds: 4,
    count: 1,
  });
  await getButton(page, "Add 3 events").click();
  await expect(getHeading(page, "Adding 3 events")).toBeVisible();
  await saveScreenshot(page, "review/adding");
  await expect(page.getByText("Sam has a copy. They’re blocked at work")).toBeVisible();
  await saveScreenshot(page, "review/added");

  await getButton(page, "Save as a routine").click();
  await saveScreenshot(page, "review/save-routine");
  await getButton(page, "Save routine").click();
  await expect(getHeading(page, "Saved to Routines")).toBeVisible();
  await saveScreenshot(page, "review/routine-saved");
  await getButton(page, "Close").click();

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(page, "review/added-small");
});

test("added earlier, with a failed work block", async ({ page }) => {
  const { dana } = await createCouple();
  await fakes.addFault(dana.getAccount("microsoft").id, refusedWrite);
  await openReview(page, dana, await addEventsFromText(dana, dentistNote));
  await expect(page.getByText("Not blocked at work.")).toBeVisible();
  await saveScreenshot(page, "review/failed-block");
});

test("partly added", async ({ page }) => {
  const dana = await createParent();
  await fakes.addFault(dana.getAccount("google").id, { ...refusedWrite, count: 1 });
  await reviewText(page, dana, swimSchedule);
  await getButton(page, "Add 3 events").click();
  await expect(getHeading(page, "2 of 3 events added")).toBeVisible();
  await saveScreenshot(page, "review/partly-added");
});

test("waiting for another phone", async ({ page }) => {
  const dana = await createParent();
  const calendar = {
    id: "school",
    name: "School",
    color: "#55d6dc",
    writable: true,
    isPrimary: true,
    sourceName: "iCloud",
    supportsPrivateEvents: false,
  };
  const { data: account } = await api.uploadDeviceCalendars({
    client: dana.client,
    path: { installation_id: randomUUID() },
    body: { accountLabel: "Apple Calendar", calendars: [calendar] },
  });
  await api.updateMe({
    client: dana.client,
    body: { defaultCalendarId: account.calendars[0]?.id },
  });
  await reviewText(page, dana, dentistNote);
  await getButton(page, "Add 1 event").click();
  await expect(getHeading(page, "Open Daycatch to finish adding")).toBeVisible();
  await saveScreenshot(page, "review/waiting-for-phone");
});

test("nothing new", async ({ page }) => {
  const dana = await createParent();
  await addEventsFromText(dana, swimSchedule);
  await reviewText(page, dana, swimSchedule);
  await expect(getHeading(page, "Nothing new to add")).toBeVisible();
  await saveScreenshot(page, "review/nothing-new");
});

test("no events found", async ({ page }) => {
  await reviewText(
    page,
    await createParent(),
    "Ask Mrs. Alvarez about the field trip permission slip",
  );
  await expect(getHeading(page, "No events found")).toBeVisible();
  await saveScreenshot(page, "review/no-events");

  await getButton(page, "Add an event by hand").click();
  await saveScreenshot(page, "review/new-event");
});

test("an unreadable photo", async ({ page }, testInfo) => {
  const dana = await createParent();
  const blankPhotoPath = testInfo.outputPath("blank.png");
  await page.screenshot({ path: blankPhotoPath });
  await openReview(page, dana, await captureFile(dana, blankPhotoPath));
  await expect(getButton(page, "Take a new photo")).toBeVisible();
  await saveScreenshot(page, "review/failed");
});

test("loading, processing and deleted", async ({ page }) => {
  const dana = await createParent();
  const capture = await captureText(dana, dentistNote);
  const captureUrl = `**/captures/${capture.id}`;

  await page.route(captureUrl, () => undefined);
  await openReview(page, dana, capture);
  await expect(getHeading(page, "Review")).toBeVisible();
  await saveScreenshot(page, "review/loading");

  // The worker finishes a text before a screenshot could be taken.
  const json = { ...capture, status: "processing", stage: "extracting", drafts: [] };
  await page.route(captureUrl, (route) => route.fulfill({ json }));
  await page.reload();
  await expect(getHeading(page, "Finding your events")).toBeVisible();
  await saveScreenshot(page, "review/processing");

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await api.deleteCapture({ client: dana.client, path: { capture_id: capture.id } });
  await expect(getHeading(page, "This capture was deleted")).toBeVisible();
  await saveScreenshot(page, "review/deleted");
});
