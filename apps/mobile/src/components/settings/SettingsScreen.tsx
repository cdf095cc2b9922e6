import { EnterView } from "~/components/ui/EnterView";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { Section } from "~/components/ui/SectionHeading";
import { SkeletonGroup } from "~/components/ui/SkeletonRow";
import { StackHeader } from "~/components/ui/StackHeader";
import { WorkBlockSettings } from "~/components/work-blocks/WorkBlockSettings";
import { useMe } from "~/hooks/useMe";
import { AccountActions } from "./AccountActions";
import { ProfileSettings } from "./ProfileSettings";
import { SharedContentSettings } from "./SharedContentSettings";

export function SettingsScreen() {
  const meQuery = useMe();
  const me = meQuery.data;

  return (
    <ScreenFrame header={<StackHeader title="Settings" />} contentClassName="gap-5">
      <QueryStatusBanner query={meQuery} subject="your settings" />
      {meQuery.isLoading && (
        <>
          <SkeletonGroup leading="none" />
          <SkeletonGroup leading="none" />
        </>
      )}
      {me && (
        <>
          <EnterView>
            <ProfileSettings me={me} />
          </EnterView>
          <EnterView index={1}>
            <Section title="Work blocks">
              <WorkBlockSettings />
            </Section>
          </EnterView>
          <EnterView index={2}>
            <Section title="Shared from other apps">
              <SharedContentSettings me={me} />
            </Section>
          </EnterView>
        </>
      )}
      <AccountActions />
    </ScreenFrame>
  );
}
