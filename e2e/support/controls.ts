import type { Locator, Page } from "@playwright/test";

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole("heading", { name, exact: true });
}

/** Returns the card of a draft or a proposal. */
export function getCard(page: Page, title: string | RegExp): Locator {
  return page.getByRole("group", { name: title, exact: true });
}

/** Sets the system picker behind the pill named `label` to `HH:mm` or `YYYY-MM-DD`. */
export async function setPickerValue(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole("button", { name: `${label},` }).click();
  await page.getByLabel("Picker value").fill(value);
  await getButton(page, "Set").click();
}
