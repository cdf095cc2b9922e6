import {
  api,
  approveConsent,
  buildWorkAccount,
  createParent,
  expect,
  fakes,
  openApp,
  test,
} from "./support";
import { reviewText } from "./support/review";

async function createRevokedParent() {
  const parent = await createParent({ accounts: [buildWorkAccount()] });
  await fakes.revokeGrant(parent.getAccount("microsoft").id);
  return parent;
}

test("acceptance check 10: opening Calendars finds a revoked Microsoft token", async ({ page }) => {
  const parent = await createRevokedParent();

  await openApp(page, parent, { path: "/calendars" });

  await expect(page.getByText("Outlook signed out")).toBeVisible();
  const { data: accounts } = await api.listAccounts({ client: parent.client });
  expect(accounts).toMatchObject([{ status: "needs_reauth" }]);
});

test("reconnecting in Calendars removes the banner", async ({ page }) => {
  const parent = await createRevokedParent();
  await openApp(page, parent, { path: "/calendars" });

  await page.getByRole("button", { name: "Reconnect" }).click();
  await approveConsent(page, parent.getAccount("microsoft"));

  await expect(page.getByText("Outlook signed out")).toBeHidden();
});

test("acceptance check 10: a draft for a signed-out account can be added only after reconnecting", async ({
  page,
}) => {
  const parent = await createRevokedParent();
  await api.refreshAccounts({ client: parent.client });
  await reviewText(page, parent, "Dentist Friday 3pm");
  const addButton = page.getByRole("button", { name: "Add 1 event" });
  await expect(page.getByText("Reconnect to add")).toBeVisible();
  await expect(addButton).toBeDisabled();

  await page.getByRole("button", { name: "Reconnect" }).click();
  await approveConsent(page, parent.getAccount("microsoft"));
  await addButton.click();

  await expect.poll(() => parent.listProviderEvents("Work")).toMatchObject([{ title: "Dentist" }]);
});
