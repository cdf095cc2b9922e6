import Share from "lucide-react-native/icons/share";
import { View } from "react-native";

import type { InviteResponse } from "~/api/generated";
import { ActionButton } from "~/components/ui/ActionButton";
import { AppText, TextSpan } from "~/components/ui/AppText";
import { CopyButton } from "~/components/ui/CopyButton";
import { Card } from "~/components/ui/ListGroup";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { SkeletonBlock } from "~/components/ui/SkeletonRow";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useInvite } from "~/hooks/useInvite";
import { useIsOnline } from "~/hooks/useIsOnline";
import { radii } from "~/theme/tokens";
import { parseApiDate } from "~/utils/event-times";
import { buildInviteMessage, splitInviteCode } from "~/utils/invites";

export function InviteCodeCard() {
  const { openShareSheet } = useDeviceServices();
  const isOnline = useIsOnline();
  const inviteQuery = useInvite();
  const invite = inviteQuery.data;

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
        <CopyButton text={invite?.inviteCode} className="min-w-[114px] grow" />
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
