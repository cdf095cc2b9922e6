import { ActionButton } from "~/components/ui/ActionButton";
import { useAuthStatus } from "~/hooks/useAuthStatus";
import { useGoBack } from "~/hooks/useGoBack";
import { setPendingLink } from "~/stores/pending-link-store";
import { InvitePreview } from "./InvitePreview";
import { PartnerFrame } from "./PartnerFrame";
import { PartnerIntro } from "./PartnerIntro";
import { SharingSummary } from "./SharingSummary";

/** The target of an invite link. Its route has no guard, so it also opens before sign-in. */
export function InviteScreen({ inviteCode }: { inviteCode: string }) {
  const authStatus = useAuthStatus();
  const goBack = useGoBack();

  if (authStatus === "loading") return null;
  if (authStatus === "ready") return <InvitePreview inviteCode={inviteCode} />;

  function deferInvite() {
    setPendingLink(`/invite/${encodeURIComponent(inviteCode)}`);
    goBack();
  }
  const nextStep = authStatus === "signedOut" ? "Sign in" : "Finish setup";

  return (
    <PartnerFrame footer={<ActionButton label={`${nextStep} to continue`} onPress={deferInvite} />}>
      <PartnerIntro
        title="You’re invited to link up"
        message={`${nextStep} first. We’ll bring you back here and show you who it’s from.`}
      />
      <SharingSummary />
    </PartnerFrame>
  );
}
