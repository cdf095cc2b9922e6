import Unlink from "lucide-react-native/icons/unlink";
import { useState } from "react";
import { View } from "react-native";

import type { PartnerLinkResponse } from "~/api/generated";
import { ActionButton } from "~/components/ui/ActionButton";
import { AppText } from "~/components/ui/AppText";
import { EnterView } from "~/components/ui/EnterView";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useIsOnline } from "~/hooks/useIsOnline";
import { parseApiDate } from "~/utils/event-times";
import { getFirstName } from "~/utils/text";
import { PartnerIntro } from "./PartnerIntro";
import { RecentEvents } from "./RecentEvents";
import { SharingSettings } from "./SharingSettings";
import { UnlinkSheet } from "./UnlinkSheet";

export function LinkedView({ link }: { link: PartnerLinkResponse }) {
  const { formatDate } = useDateFormatter();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const firstName = getFirstName(link.partnerName);

  return (
    <>
      <PartnerIntro
        isLinked
        partnerName={link.partnerName}
        title={`Linked with ${link.partnerName}`}
        message={link.linkedAt && `Since ${formatDate(parseApiDate(link.linkedAt))}`}
      />
      <EnterView index={1}>
        <SharingSettings link={link} firstName={firstName} />
      </EnterView>
      <EnterView index={2}>
        <RecentEvents events={link.recentEvents} firstName={firstName} />
      </EnterView>
      <View className="mt-auto gap-3">
        <AppText variant="detail" tone="secondary" className="text-center">
          Events already shared stay on both calendars.
        </AppText>
        <ActionButton
          label="Unlink"
          icon={Unlink}
          variant="dangerTint"
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && <UnlinkSheet firstName={firstName} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
