import type { Page } from "@playwright/test";

import { api } from "./api";
import { getButton } from "./controls";
import type { Parent } from "./parents";

export async function createInviteCode(inviter: Parent): Promise<string> {
  return (await api.createInvite({ client: inviter.client })).data.inviteCode;
}

export async function getPartnerLink(parent: Parent): Promise<api.PartnerLinkResponse | null> {
  return (await api.getPartner({ client: parent.client })).data.link;
}

/** Returns the code as the Partner screen shows it, such as `K7MQ 4XRD`. */
export function readInviteCode(page: Page): Promise<string> {
  return page.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();
}

export async function enterInviteCode(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox", { name: "Have a code from your partner?" }).fill(text);
  await getButton(page, "Link up").click();
}
