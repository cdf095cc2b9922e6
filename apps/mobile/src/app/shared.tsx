import { Redirect } from "expo-router";

import { ShareConfirmation } from "~/components/capture/ShareConfirmation";
import { useHomePath } from "~/hooks/useHomePath";
import { useReceivedShare } from "~/sync/received-share-store";

export default function SharedRoute() {
  const share = useReceivedShare();
  const homePath = useHomePath();
  return share ? <ShareConfirmation share={share} /> : <Redirect href={homePath} />;
}
