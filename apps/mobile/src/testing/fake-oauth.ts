import { startOauth } from "~/api/generated";
import type { OAuthRedirect } from "~/auth/oauth-flow";
import { createFakeDeviceServices } from "~/device/testing/fake-device-services";
import { fakeApi } from "./fake-api";

export const ADMIN_CONSENT_URL = "https://provider.test/adminconsent";

let attemptCount = 0;

export function getLastOAuthState() {
  return `state-${attemptCount}`;
}

/** Each browser session ends with the next of `redirects`. Null, or none left, closes the browser. */
export function createFakeOAuth(...redirects: (OAuthRedirect | null)[]) {
  fakeApi.setHandler(startOauth, () => {
    attemptCount += 1;
    return {
      authorizationUrl: "https://provider.test/authorize",
      state: getLastOAuthState(),
      adminConsentUrl: ADMIN_CONSENT_URL,
    };
  });

  function openSession() {
    const redirect = redirects.shift();
    const query = new URLSearchParams({ state: getLastOAuthState(), ...redirect }).toString();
    return Promise.resolve(redirect ? `daycatch://oauth?${query}` : null);
  }

  return { oauth: { ...createFakeDeviceServices().oauth, openSession } };
}
