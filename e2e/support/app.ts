import type { Page } from "@playwright/test";

import type { PreviewApi, PreviewShare } from "../../dev/preview/src/preview-api-types";
import type { Parent } from "./parents";
import { getStackUrl } from "./stack";

type PermissionArguments = Parameters<PreviewApi["setPermission"]>;

interface LaunchOptions {
  /** The route to open. */
  path?: string;
  /** An omitted permission is undetermined, and is granted when the app requests it. */
  permissions?: Partial<Record<PermissionArguments[0], PermissionArguments[1]>>;
}

/** Starts the app, signed in as `parent` or signed out. `page.reload()` is then a restart. */
export async function openApp(
  page: Page,
  parent: Parent | null,
  { path = "/", permissions }: LaunchOptions = {},
): Promise<void> {
  const items: Record<string, unknown> = {};
  if (parent) items.session = parent.session;
  if (permissions) items["preview.permissions"] = { state: permissions, version: 0 };

  const initScript = await page.addInitScript(
    ({ origin, entries }) => {
      if (window.location.origin !== origin) return;
      for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
    },
    { origin: getStackUrl("PREVIEW"), entries: Object.entries(items) },
  );
  await page.goto(path);
  // A later page load must not restore the session after a sign-out.
  await initScript.dispose();
}

export function shareToApp(page: Page, content: PreviewShare): Promise<void> {
  return page.evaluate((share) => window.daycatchPreview.share(share), content);
}

export function getPushToken(page: Page): Promise<string> {
  return page.evaluate(() => window.daycatchPreview.getPushToken());
}

/** Sets the phone's clock, which keeps running, to `wallTime` in its own time zone. */
export async function setDeviceTime(page: Page, wallTime: string): Promise<void> {
  await page.clock.setSystemTime(await page.evaluate((time) => new Date(time), wallTime));
}
