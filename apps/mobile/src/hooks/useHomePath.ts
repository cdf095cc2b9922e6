import { useAuthStatus, type AuthStatus } from "./useAuthStatus";

const HOME_PATHS: Record<AuthStatus, string> = {
  signedOut: "/sign-in",
  loading: "/",
  onboarding: "/onboarding",
  ready: "/",
};

/** Returns the first screen that the user may open. The router ignores a guarded path. */
export function useHomePath(): string {
  return HOME_PATHS[useAuthStatus()];
}
