import { useLocalSearchParams } from "expo-router";

import { EmailCodeScreen } from "~/components/sign-in/EmailCodeScreen";

export default function EmailCodeRoute() {
  const { email } = useLocalSearchParams<{ email: string }>();
  return <EmailCodeScreen email={email} />;
}
