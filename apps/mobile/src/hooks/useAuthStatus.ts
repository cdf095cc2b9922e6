import { useSessionStore } from "~/stores/session-store";
import { useMe } from "./useMe";

export type AuthStatus = "signedOut" | "loading" | "onboarding" | "ready";

/** A user whose profile cannot be loaded counts as `ready`, so that offline capture still works. */
export function useAuthStatus(): AuthStatus {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const { data: me, isLoading, isFetched, failureCount } = useMe();

  if (!isSignedIn) return "signedOut";
  if (isLoading && !isFetched && failureCount === 0) return "loading";
  return me?.onboardingDone === false ? "onboarding" : "ready";
}
