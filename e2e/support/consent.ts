import type { FrameLocator, Page } from "@playwright/test";

import type { FakeAccount } from "./fake-types";

export function getConsentPage(page: Page): FrameLocator {
  return page.frameLocator('iframe[title="Sign-in browser"]');
}

/** Chooses `account` on the consent page that the app has opened, or is about to open. */
export async function approveConsent(
  page: Page,
  account: Pick<FakeAccount, "provider" | "email">,
  { allowsCalendar = true } = {},
): Promise<void> {
  // The provider's name tells this page from the previous one in a sequence of connections.
  const form = getConsentPage(page)
    .getByRole("main")
    .filter({ hasText: `Stand-in for ${account.provider}` });
  if (!allowsCalendar) await form.getByLabel("See and edit your calendars").uncheck();
  await form.getByLabel("Email").fill(account.email);
  await form.getByRole("button", { name: "Continue" }).click();
}
