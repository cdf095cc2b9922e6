import { useRouter } from "expo-router";
import { useState } from "react";

import { getFieldError } from "~/api/api-error";
import type { RoutineResponse } from "~/api/generated";
import { ActionButton } from "~/components/ui/ActionButton";
import { AppText } from "~/components/ui/AppText";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { StackHeader } from "~/components/ui/StackHeader";
import { useApplyRoutine } from "~/hooks/useApplyRoutine";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useRoutinePreview } from "~/hooks/useRoutinePreview";
import { setRoutineEdits, useRoutineEditsStore } from "~/stores/routine-edits-store";
import type { RoutineEvent } from "~/utils/routine-descriptions";
import { InstancePreview } from "./InstancePreview";
import { validateRoutineEvent } from "./routine-event-schema";
import { RoutineEventFields } from "./RoutineEventFields";
import { RoutineEventTabs } from "./RoutineEventTabs";
import { RoutineMenu } from "./RoutineMenu";

export function RoutineForm({ routine }: { routine: RoutineResponse }) {
  const router = useRouter();
  const isOnline = useIsOnline();
  const events = useRoutineEditsStore((edits) => edits[routine.id]) ?? routine.fields;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const previewQuery = useRoutinePreview(events);
  const { mutate, isPending, error } = useApplyRoutine(routine.id);

  const selectedEvent = events[selectedIndex];
  const untilError = getFieldError(previewQuery.error, "untilDate");
  const isValid = untilError === undefined && !events.some(validateRoutineEvent);

  function changeSelectedEvent(changes: Partial<RoutineEvent>) {
    setRoutineEdits(
      routine.id,
      events.map((event, index) => (index === selectedIndex ? { ...event, ...changes } : event)),
    );
  }

  function applyRoutine() {
    mutate(events, {
      onSuccess: (capture) => {
        router.replace(`/review/${capture.id}`);
        setRoutineEdits(routine.id, undefined);
      },
    });
  }

  return (
    <ScreenFrame
      header={
        <StackHeader
          title={routine.name}
          trailing={routine.ownerId !== null && <RoutineMenu routine={routine} />}
        />
      }
      footer={
        <>
          <ErrorBanner error={error} title="Couldn’t apply that" />
          <AppText variant="detail" tone="secondary" className="text-center">
            You’ll review it before anything is added.
          </AppText>
          <ActionButton
            label="Apply routine"
            disabled={!isOnline || !isValid}
            loading={isPending}
            onPress={applyRoutine}
          />
        </>
      }
      contentClassName="gap-5"
    >
      {events.length > 1 && (
        <RoutineEventTabs
          events={events}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      )}
      {selectedEvent && (
        <RoutineEventFields
          key={selectedIndex}
          event={selectedEvent}
          untilError={selectedEvent.untilDate === null ? undefined : untilError}
          onChange={changeSelectedEvent}
        />
      )}
      <InstancePreview events={events} query={previewQuery} />
    </ScreenFrame>
  );
}
