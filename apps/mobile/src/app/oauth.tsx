import { useLocalSearchParams } from "expo-router";

import type { OAuthRedirect } from "~/auth/oauth-flow";
import { OAuthRedirectScreen } from "~/components/sign-in/OAuthRedirectScreen";

export default function OAuthRoute() {
  const { state, code, error } = useLocalSearchParams<OAuthRedirect>();
  return <OAuthRedirectScreen key={state} state={state} code={code} error={error} />;
}
