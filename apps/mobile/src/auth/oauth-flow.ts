import { z } from "zod";

import { invalidateAccountData } from "~/api/account-cache";
import { ApiError } from "~/api/api-error";
import { connectAccount, startOauth, type OAuthStartRequest } from "~/api/generated";
import type { DeviceServices } from "~/device/device-services";
import { signIn } from "./sign-in";

const STORAGE_KEY = "oauth-attempt";
const PROVIDER_ERROR = { code: "oauth_failed", message: "That didn’t go through. Try again." };

const attemptSchema = z.object({
  state: z.string(),
  codeVerifier: z.string(),
  purpose: z.enum(["sign_in", "connect"]),
  adminConsentUrl: z.string().nullable(),
});

/** The query parameters of `daycatch://oauth`. */
export type OAuthRedirect = Partial<Record<"state" | "code" | "error", string>>;

export interface OAuthOutcome {
  status: "completed" | "cancelled" | "adminConsentRequired";
  adminConsentUrl: string | null;
}

// On Android one redirect reaches both `runOAuthFlow` and the `oauth` route, and a code works once.
const completionsByState = new Map<string | undefined, Promise<OAuthOutcome>>();
const reportedStates = new Set<string | undefined>();

export async function runOAuthFlow(
  services: DeviceServices,
  request: Omit<OAuthStartRequest, "codeChallenge">,
): Promise<OAuthOutcome> {
  const { codeVerifier, codeChallenge } = await services.oauth.createPkcePair();
  const { data } = await startOauth({ body: { ...request, codeChallenge } });
  const { authorizationUrl, state, adminConsentUrl } = data;

  // The system may end the app while the browser is open.
  const attempt = { state, codeVerifier, purpose: request.purpose, adminConsentUrl };
  await services.secureStorage.setItem(STORAGE_KEY, JSON.stringify(attempt));

  const redirectUrl = await services.oauth.openSession(authorizationUrl);
  // The attempt stays stored, because Android can report a dismissal before a successful redirect.
  if (redirectUrl === null) return { status: "cancelled", adminConsentUrl };

  const redirect: OAuthRedirect = Object.fromEntries(new URL(redirectUrl).searchParams);
  reportedStates.add(redirect.state);
  return completeOAuthFlow(services, redirect);
}

/** True when the caller of `runOAuthFlow` receives the outcome for `state`, and so displays it. */
export function isOutcomeReported(state: string | undefined): boolean {
  return reportedStates.has(state);
}

/** Redeems `redirect` once; a later call with the same `state` gets the same outcome. */
export function completeOAuthFlow(
  services: DeviceServices,
  redirect: OAuthRedirect,
): Promise<OAuthOutcome> {
  const completion = completionsByState.get(redirect.state) ?? redeemRedirect(services, redirect);
  completionsByState.set(redirect.state, completion);
  return completion;
}

async function redeemRedirect(
  { secureStorage, getLocaleSettings }: DeviceServices,
  { state, code, error }: OAuthRedirect,
): Promise<OAuthOutcome> {
  const storedAttempt = await secureStorage.getItem(STORAGE_KEY);
  const attempt = storedAttempt === null ? null : attemptSchema.parse(JSON.parse(storedAttempt));
  if (!attempt || attempt.state !== state) throw new ApiError(400, PROVIDER_ERROR);
  await secureStorage.removeItem(STORAGE_KEY);

  const { codeVerifier, purpose, adminConsentUrl } = attempt;
  if (error === "access_denied") return { status: "cancelled", adminConsentUrl };
  if (error === "admin_consent_required")
    return { status: "adminConsentRequired", adminConsentUrl };
  if (!code) throw new ApiError(400, PROVIDER_ERROR);

  if (purpose === "sign_in") {
    await signIn({ code, state, codeVerifier, timeZone: getLocaleSettings().timeZone });
  } else {
    await connectAccount({ body: { code, state, codeVerifier } });
    await invalidateAccountData();
  }
  return { status: "completed", adminConsentUrl };
}
