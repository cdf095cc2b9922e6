import { createParent, openApp, saveScreenshot, SMALL_PHONE_VIEWPORT, test } from "../support";
import { requestEmailCode } from "../support/sign-in";

test("launch", async ({ page }) => {
  await page.route("**/me", () => undefined);
  await openApp(page, await createParent());
  await page.getByLabel("Opening Daycatch").waitFor();
  await saveScreenshot(page, "sign-in-launch");
});

test("sign-in options", async ({ page, context }) => {
  await openApp(page, null, { path: "/sign-in" });
  await page.getByRole("button", { name: "Continue with Google" }).waitFor();
  await saveScreenshot(page, "sign-in");

  await page.route("**/oauth/start", (route) => route.abort());
  await page.getByRole("button", { name: "Continue with Google" }).click();
  await page.getByRole("alert").waitFor();
  await saveScreenshot(page, "sign-in-error");

  await context.setOffline(true);
  await page.getByText("Offline").waitFor();
  await saveScreenshot(page, "sign-in-offline");
});

test("email address", async ({ page }) => {
  await openApp(page, null, { path: "/sign-in/email" });
  await page.getByRole("textbox", { name: "Email" }).waitFor();
  await saveScreenshot(page, "sign-in-email");

  await page.getByRole("textbox", { name: "Email" }).fill("dana.example.com");
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByRole("alert").waitFor();
  await saveScreenshot(page, "sign-in-email-invalid");
});

test("email code", async ({ page }) => {
  await openApp(page, null, { path: "/sign-in" });
  const { wrongCode } = await requestEmailCode(page);
  await page.getByLabel("6-digit code").fill(wrongCode.slice(0, 4));
  await saveScreenshot(page, "sign-in-code");

  await page.getByLabel("6-digit code").fill(wrongCode);
  await page.getByRole("alert").waitFor();
  await saveScreenshot(page, "sign-in-code-wrong");
});

test("small phone", async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openApp(page, null, { path: "/sign-in" });
  await page.getByRole("button", { name: "Continue with Google" }).waitFor();
  await saveScreenshot(page, "sign-in-small");

  await requestEmailCode(page);
  await saveScreenshot(page, "sign-in-code-small");
});

test("unknown link", async ({ page }) => {
  await openApp(page, null, { path: "/unknown" });
  await page.getByRole("button", { name: "Open Daycatch" }).waitFor();
  await saveScreenshot(page, "not-found");
});
