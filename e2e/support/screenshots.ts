import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
// Reanimated runs in JavaScript, so Playwright can neither detect nor skip its transitions.
const TRANSITION_DURATION_MS = 600;
const SAMPLE_INTERVAL_MS = 200;

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function waitForStableSheets(page: Page): Promise<void> {
  const sheets = page.getByRole("dialog");
  const listPositions = () =>
    sheets.evaluateAll((elements) =>
      elements.map((element) => element.getBoundingClientRect().top),
    );
  await expect(async () => {
    const previousPositions = await listPositions();
    await page.waitForTimeout(SAMPLE_INTERVAL_MS);
    expect(await listPositions()).toEqual(previousPositions);
  }).toPass();
}

/** A click on a moving sheet scrolls its clipping container, which a user cannot do. */
async function resetSheetContainers(page: Page): Promise<void> {
  await page.getByRole("dialog").evaluateAll((sheets) => {
    for (const sheet of sheets) {
      for (let parent = sheet.parentElement; parent; parent = parent.parentElement) {
        parent.scrollTop = 0;
      }
    }
  });
}

/** Writes `screenshots/<name>.png`. A serious axe finding fails the test, which still continues. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await waitForStableSheets(page);
  await resetSheetContainers(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
  expect.soft(await listSeriousViolations(page), `axe findings in ${name}`).toEqual([]);
}
