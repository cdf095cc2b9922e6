import {
  createParent,
  expect,
  openApp,
  saveScreenshot,
  shareToApp,
  SMALL_PHONE_VIEWPORT,
  test,
} from "../support";
import { getCapturesUrl, openInbox } from "../support/capture-steps";
import { shareSchedulePhoto } from "../support/schedule-photo";

const NOTE = { title: "Oakfield newsletter", text: "Book fair Friday 8:30am" };
const VIDEO = { name: "recital.mp4", mimeType: "video/mp4", base64: "AAAA" };

test("share that is accepted", async ({ page, context }) => {
  const heading = page.getByRole("heading", { name: "Got it" });
  await openInbox(page, await createParent());

  await shareToApp(page, NOTE);
  await page.getByText("Sent", { exact: true }).waitFor();
  await saveScreenshot(page, "share/received");
  await expect(heading).toBeHidden();

  await context.setOffline(true);
  await shareSchedulePhoto(page);
  await heading.waitFor();
  await saveScreenshot(page, "share/offline");
});

test("share with notifications off", async ({ page }) => {
  // The confirmation stays open while the upload is pending.
  await page.route(getCapturesUrl(), () => undefined);
  await openApp(page, await createParent(), { permissions: { notifications: "denied" } });
  await shareToApp(page, NOTE);
  await expect(page.getByText("Notifications are off")).toBeVisible();
  await saveScreenshot(page, "share/notifications-off");
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(page, "share/notifications-off-small");
});

test("share while signed out", async ({ page }) => {
  await openApp(page, null);
  await shareToApp(page, { title: "Spring term dates", text: "https://oakfield.example/dates" });
  await expect(page.getByRole("heading", { name: "Got it" })).toBeVisible();
  await saveScreenshot(page, "share/signed-out");
});

test("share with unsupported content", async ({ page }) => {
  await openInbox(page, await createParent());
  await shareToApp(page, { files: [VIDEO] });
  await expect(page.getByText("Can’t read this kind of file")).toBeVisible();
  await saveScreenshot(page, "share/unsupported");

  await shareToApp(page, { ...NOTE, files: [VIDEO] });
  await expect(page.getByText("1 item was left out")).toBeVisible();
  await saveScreenshot(page, "share/partly-unsupported");
});
