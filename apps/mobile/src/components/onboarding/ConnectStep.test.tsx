import { screen, waitFor } from "@testing-library/react-native";

import { connectAccount, listAccounts, startOauth } from "~/api/generated";
import { createAccount } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { createFakeOAuth } from "~/testing/fake-oauth";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { ConnectStep } from "./ConnectStep";

function listRequestedProviders() {
  return fakeApi.getRequests(startOauth).map(({ body }) => body.provider);
}

beforeEach(() => fakeApi.setResponse(listAccounts, []));

test("Continue is disabled without a calendar", async () => {
  renderWithProviders(<ConnectStep />);

  expect(await screen.findByRole("button", { name: "Continue" })).toBeDisabled();
});

test("connecting one account enables Continue", async () => {
  fakeApi.setHandler(connectAccount, () => {
    fakeApi.setResponse(listAccounts, [createAccount()]);
    return createAccount();
  });
  renderWithProviders(<ConnectStep />, { services: createFakeOAuth({ code: "code-1" }) });

  await pressButton(/^Connect Google/);

  expect(
    await screen.findByRole("button", { name: "Continue with 1 account", disabled: false }),
  ).toBeVisible();
});

test("a failed option offers Retry on its row", async () => {
  renderWithProviders(<ConnectStep />, { services: createFakeOAuth({ error: "provider_error" }) });

  await pressButton(/^Connect Google/);

  expect(await screen.findByRole("button", { name: /^Retry Google/ })).toBeVisible();
});

test("Connect all continues after a failure", async () => {
  renderWithProviders(<ConnectStep />, { services: createFakeOAuth({ error: "provider_error" }) });

  await pressButton("Connect all");

  await waitFor(() =>
    expect(listRequestedProviders()).toEqual(["google", "microsoft", "microsoft"]),
  );
});

test("Connect all skips a connected provider", async () => {
  fakeApi.setResponse(listAccounts, [createAccount()]);
  renderWithProviders(<ConnectStep />, { services: createFakeOAuth() });
  await screen.findByText("Connected");

  await pressButton("Connect all");

  await waitFor(() => expect(listRequestedProviders()).toEqual(["microsoft", "microsoft"]));
});

test("a closed work sign-in mentions IT approval", async () => {
  renderWithProviders(<ConnectStep />, { services: createFakeOAuth(null) });

  await pressButton("Connect Outlook, Work or school");

  expect(await screen.findByText("Did Microsoft ask for approval?")).toBeVisible();
});
