import { randomBytes } from "node:crypto";
import type { Page } from "@playwright/test";

import { fakes } from "./fakes";

/** Goes from Sign-in to the code screen with an address that no other test uses. */
export async function requestEmailCode(page: Page): Promise<{ code: string; wrongCode: string }> {
  const email = `dana.${randomBytes(4).toString("hex")}@example.com`;
  await page.getByRole("button", { name: "Continue with email" }).click();
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByRole("heading", { name: "Check your email" }).waitFor();

  const code = await fakes.getMailCode(email);
  return { code, wrongCode: code === "481902" ? "481903" : "481902" };
}
