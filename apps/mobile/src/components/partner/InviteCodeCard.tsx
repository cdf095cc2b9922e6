import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useDebouncedCallback } from "use-debounce";

import type { InviteResponse } from "~/api/generated";
import { ActionButton } from "~/components/ui/ActionButton";
import { AppText, TextSpan } from "~/components/ui/AppText";
import { Card } from "~/components/ui/ListGroup";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { SkeletonBlock } from "~/components/ui/SkeletonRow";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useInvite } from "~/hooks/useInvite";
import { useIsOnline } from "~/hooks/useIsOnline";
import { playHaptic } from "~/theme/haptics";
import { radii } from "~/theme/tokens";
import { parseApiDate } from "~/utils/event-times";
import { buildInviteMessage, splitInviteCode } from "~/utils/invites";

const COPIED_LABEL_DURATION_MS = 2000;

export function InviteCodeCard() {
  const { clipboard, openShareSheet } = useDeviceServices();
  const isOnline = useIsOnline();
  const inviteQuery = useInvite();
  const invite = inviteQuery.data;
  const [isCopied, setIsCopied] = useState(false);
  const scheduleLabelReset = useDebouncedCallback(
    () => setIsCopied(false),
    COPIED_LABEL_DURATION_MS,
  );

  async function copyCode(inviteCode: string) {
    await clipboard.setText(inviteCode);
    playHaptic("selection");
    AccessibilityInfo.announceForAccessibility("Code copied");
    setIsCopied(true);
    scheduleLabelReset();
  }

  return (
    <Card className="gap-4 p-4">
      <View className="gap-2 pt-1">
        <AppText variant="label" tone="secondary" className="text-center">
          Your invite code
        </AppText>
        {invite && <InviteCode invite={invite} />}
        {inviteQuery.isLoading && <InviteCodeSkeleton />}
        {!invite && isOnline && <QueryStatusBanner query={inviteQuery} subject="your code" />}
        {!invite && !isOnline && (
          <AppText className="py-5 text-center">Connect to get your code.</AppText>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          label={isCopied ? "Copied" : "Copy"}
          icon={isCopied ? Check : Copy}
          variant="secondary"
          disabled={!invite}
          onPress={() => invite && void copyCode(invite.inviteCode)}
          className="min-w-[114px] grow"
        />
        <ActionButton
          label="Share link"
          icon={Share}
          disabled={!invite}
          onPress={() => invite && void openShareSheet(buildInviteMessage(invite))}
          className="grow-[8]"
        />
      </View>
    </Card>
  );
}

function InviteCode({ invite }: { invite: InviteResponse }) {
  const { formatDate } = useDateFormatter();
  const [firstGroup, secondGroup] = splitInviteCode(invite.inviteCode);

  return (
    <View className="items-center gap-1">
      <AppText
        selectable
        variant="display"
        weight="mono"
        maxFontSizeMultiplier={1.2}
        style={{ fontSize: 34, letterSpacing: 3 }}
      >
        {firstGroup}
        {/* A monospaced space would be as wide as a character. */}
        <TextSpan weight="regular"> </TextSpan>
        {secondGroup}
      </AppText>
      <AppText variant="detail" tone="tertiary" className="text-center">
        Works once · Expires {formatDate(parseApiDate(invite.expiresAt))}
      </AppText>
    </View>
  );
}

function InviteCodeSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading your code"
      className="h-16 items-center justify-center gap-3"
    >
      <View className="flex-row gap-3">
        <SkeletonBlock width={92} height={32} radius={radii.checkbox} />
        <SkeletonBlock width={92} height={32} radius={radii.checkbox} />
      </View>
      <SkeletonBlock width={168} />
    </View>
  );
}
