import { useRouter } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { ActionButton } from "~/components/ui/ActionButton";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { WorkBlockControls } from "~/components/work-blocks/WorkBlockControls";
import { WorkPrivacyPreview } from "~/components/work-blocks/WorkPrivacyPreview";
import { useCalendars } from "~/hooks/useCalendars";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useMe } from "~/hooks/useMe";
import { useUpdateMe } from "~/hooks/useUpdateMe";
import { validateGenericTitle, type WorkBlockValues } from "~/utils/work-blocks";
import { OnboardingFrame } from "./OnboardingFrame";

export function WorkStep() {
  const router = useRouter();
  const isOnline = useIsOnline();
  const { data: me } = useMe();
  const updateMe = useUpdateMe();
  const { calendars } = useCalendars();
  const [changes, setChanges] = useState<Partial<WorkBlockValues>>({});
  if (!me) return null;

  // An account lists its primary calendar first.
  const suggestedCalendar = calendars.find(
    ({ id, account, writable }) =>
      account.kind === "work" && writable && id !== me.defaultCalendarId,
  );
  const values = {
    ...me,
    workCalendarId: me.workCalendarId ?? suggestedCalendar?.id ?? null,
    ...changes,
  };
  const isTitleValid = validateGenericTitle(values.genericTitle) === undefined;
  const isTitleShown = values.workCalendarId !== null && values.workPrivacy === "generic";
  const body = {
    ...changes,
    workCalendarId: values.workCalendarId,
    genericTitle: isTitleValid ? values.genericTitle : me.genericTitle,
  };
  const openNextStep = () => router.push("/onboarding/notifications");

  return (
    <OnboardingFrame
      stepNumber={3}
      title={"Block the time\nat work"}
      description="Add a family event and we’ll hold the same time on your work calendar."
      onSkip={openNextStep}
      footer={
        <>
          <OfflineBanner />
          <ErrorBanner error={updateMe.error} />
          <ActionButton
            label="Continue"
            disabled={!isOnline || (isTitleShown && !isTitleValid)}
            loading={updateMe.isPending}
            onPress={() => updateMe.mutate(body, { onSuccess: openNextStep })}
          />
        </>
      }
    >
      <View className="gap-3">
        <WorkBlockControls
          values={values}
          onChange={(newChanges) => setChanges({ ...changes, ...newChanges })}
          onTitleChange={(genericTitle) => setChanges({ ...changes, genericTitle })}
        />
        <WorkPrivacyPreview values={values} />
      </View>
    </OnboardingFrame>
  );
}
