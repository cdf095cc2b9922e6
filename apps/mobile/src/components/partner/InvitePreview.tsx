import { useRouter } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";

import { isTransientError } from "~/api/api-error";
import { ActionButton } from "~/components/ui/ActionButton";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { StateMessage } from "~/components/ui/StateMessage";
import { useGoBack } from "~/hooks/useGoBack";
import { useInvitePreview } from "~/hooks/useInvitePreview";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useJoinPartner } from "~/hooks/useJoinPartner";
import { describeInviteError } from "~/utils/invites";
import { getFirstName } from "~/utils/text";
import { PartnerFrame } from "./PartnerFrame";
import { PartnerIntro } from "./PartnerIntro";
import { PartnerSkeleton } from "./PartnerSkeleton";
import { SharingSummary } from "./SharingSummary";

export function InvitePreview({ inviteCode }: { inviteCode: string }) {
  const previewQuery = useInvitePreview(inviteCode);
  const { data: preview, error } = previewQuery;

  if (preview) return <ValidInvite inviteCode={inviteCode} inviterName={preview.inviterName} />;
  if (error && !isTransientError(error)) return <InvalidInvite error={error} />;

  return (
    <PartnerFrame>
      <QueryStatusBanner
        query={previewQuery}
        subject="this invite"
        offlineDetail="Connect to link up"
      />
      {previewQuery.isLoading ? (
        <PartnerSkeleton />
      ) : (
        <PartnerIntro
          title="You’re invited to link up"
          message="You’ll see who it’s from once the invite has loaded."
        />
      )}
    </PartnerFrame>
  );
}

function ValidInvite({ inviteCode, inviterName }: { inviteCode: string; inviterName: string }) {
  const router = useRouter();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useJoinPartner();

  return (
    <PartnerFrame
      footer={
        <>
          <ErrorBanner error={error} title="Couldn’t link up" />
          <ActionButton
            label={`Link with ${getFirstName(inviterName)}`}
            loading={isPending}
            disabled={!isOnline}
            onPress={() => mutate(inviteCode, { onSuccess: () => router.dismissTo("/partner") })}
          />
          <ActionButton label="Not now" variant="text" onPress={goBack} />
        </>
      }
    >
      <OfflineBanner detail="Connect to link up" />
      <PartnerIntro
        partnerName={inviterName}
        title={`${inviterName} invited you`}
        message="Link up and new events land on each other’s calendars."
      />
      <SharingSummary />
    </PartnerFrame>
  );
}

function InvalidInvite({ error }: { error: Error }) {
  const router = useRouter();
  const { problem, nextStep } = describeInviteError(error);

  return (
    <PartnerFrame
      footer={
        <ActionButton label="Open partner settings" onPress={() => router.dismissTo("/partner")} />
      }
    >
      <StateMessage icon={Unlink} tone="warning" title={problem} message={nextStep} />
    </PartnerFrame>
  );
}
