import { useLocalSearchParams } from "expo-router";

import { InviteScreen } from "~/components/partner/InviteScreen";

export default function InviteRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <InviteScreen key={code} inviteCode={code} />;
}
