import { useRouter } from "expo-router";
import { useState } from "react";

import { CalendarPickerList } from "~/components/calendars/CalendarPickerList";
import { ActionButton } from "~/components/ui/ActionButton";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { useCalendars } from "~/hooks/useCalendars";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useMe } from "~/hooks/useMe";
import { useUpdateMe } from "~/hooks/useUpdateMe";
import { OnboardingFrame } from "./OnboardingFrame";

export function DefaultCalendarStep() {
  const router = useRouter();
  const isOnline = useIsOnline();
  const { data: me } = useMe();
  const updateMe = useUpdateMe();
  const [selectedId, setSelectedId] = useState<string>();
  const calendar = useCalendars().getCalendar(selectedId ?? me?.defaultCalendarId);
  const openNextStep = () => router.push("/onboarding/work");

  return (
    <OnboardingFrame
      stepNumber={2}
      title={"Where should new\nevents go?"}
      description="You can pick another calendar for any event before you add it."
      onSkip={openNextStep}
      footer={
        <>
          <OfflineBanner />
          <ErrorBanner error={updateMe.error} />
          <ActionButton
            label={calendar ? `Use ${calendar.name}` : "Pick a calendar"}
            disabled={!calendar || !isOnline}
            loading={updateMe.isPending}
            onPress={() =>
              updateMe.mutate({ defaultCalendarId: calendar?.id }, { onSuccess: openNextStep })
            }
          />
        </>
      }
    >
      <CalendarPickerList selectedId={calendar?.id} onSelect={setSelectedId} />
    </OnboardingFrame>
  );
}
