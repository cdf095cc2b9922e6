import { EnterView } from "~/components/ui/EnterView";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { useMe } from "~/hooks/useMe";
import { usePartner } from "~/hooks/usePartner";
import { InviteCodeCard } from "./InviteCodeCard";
import { JoinForm } from "./JoinForm";
import { LinkedView } from "./LinkedView";
import { PartnerFrame } from "./PartnerFrame";
import { PartnerIntro } from "./PartnerIntro";
import { PartnerSkeleton } from "./PartnerSkeleton";

export function PartnerScreen() {
  const partnerQuery = usePartner();

  return (
    <PartnerFrame onRefresh={partnerQuery.refetch}>
      <QueryStatusBanner query={partnerQuery} subject="your partner settings" />
      <PartnerContent query={partnerQuery} />
    </PartnerFrame>
  );
}

function PartnerContent({ query }: { query: ReturnType<typeof usePartner> }) {
  const firstName = useMe().data?.partnerFirstName;

  if (query.isLoading) return <PartnerSkeleton />;
  if (query.data?.link) return <LinkedView link={query.data.link} />;
  // The link could not be loaded, but the cached user names the partner.
  if (!query.data && firstName) {
    return (
      <PartnerIntro
        isLinked
        partnerName={firstName}
        title={`Linked with ${firstName}`}
        message="Your sharing settings appear here once they’ve loaded."
      />
    );
  }

  return (
    <>
      <PartnerIntro
        title="Add it once, for both of you"
        message="Link with your partner and new events land on each other’s calendars."
      />
      <EnterView index={1}>
        <InviteCodeCard />
      </EnterView>
      <EnterView index={2}>
        <JoinForm />
      </EnterView>
    </>
  );
}
