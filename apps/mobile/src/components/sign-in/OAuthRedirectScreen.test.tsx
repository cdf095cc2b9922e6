import { act, screen, waitFor } from "@testing-library/react-native";

import { connectAccount } from "~/api/generated";
import { runOAuthFlow, type OAuthRedirect } from "~/auth/oauth-flow";
import { createFakeDeviceServices } from "~/device/testing/fake-device-services";
import { createAccount } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { createFakeOAuth, getLastOAuthState } from "~/testing/fake-oauth";
import { fakeRouter } from "~/testing/fake-router";
import { renderWithProviders } from "~/testing/render-with-providers";
import { OAuthRedirectScreen } from "./OAuthRedirectScreen";

async function renderRedirect(redirect: OAuthRedirect, { reachesBrowserSession = false } = {}) {
  const services = createFakeDeviceServices(
    createFakeOAuth(reachesBrowserSession ? redirect : null),
  );
  await runOAuthFlow(services, { provider: "microsoft", purpose: "connect" });
  renderWithProviders(<OAuthRedirectScreen state={getLastOAuthState()} {...redirect} />, {
    services,
  });
  await act(() => Promise.resolve());
}

test("goes back once the account is connected", async () => {
  fakeApi.setResponse(connectAccount, createAccount());

  await renderRedirect({ code: "code-1" });

  await waitFor(() => expect(fakeRouter.back).toHaveBeenCalledTimes(1));
});

test("shows a failure that no other screen received", async () => {
  await renderRedirect({ error: "provider_error" });

  expect(await screen.findByText("Couldn’t finish signing in")).toBeVisible();
});

test("leaves a problem to the screen that also received it", async () => {
  await renderRedirect({ error: "admin_consent_required" }, { reachesBrowserSession: true });

  await waitFor(() => expect(fakeRouter.back).toHaveBeenCalledTimes(1));
});
