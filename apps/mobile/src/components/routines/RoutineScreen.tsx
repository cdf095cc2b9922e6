import { useRouter } from "expo-router";
import Repeat from "lucide-react-native/icons/repeat";

import { ActionButton } from "~/components/ui/ActionButton";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { SkeletonGroup } from "~/components/ui/SkeletonRow";
import { StackHeader } from "~/components/ui/StackHeader";
import { StateMessage } from "~/components/ui/StateMessage";
import { useRoutines } from "~/hooks/useRoutines";
import { RoutineForm } from "./RoutineForm";

export function RoutineScreen({ routineId }: { routineId: string }) {
  const router = useRouter();
  const query = useRoutines();
  const routine = query.data?.find(({ id }) => id === routineId);

  if (routine) return <RoutineForm key={routine.id} routine={routine} />;
  return (
    <ScreenFrame header={<StackHeader title="Routine" />} contentClassName="gap-5">
      <QueryStatusBanner query={query} subject="this routine" />
      {query.isLoading && <SkeletonGroup rowCount={4} leading="none" />}
      {query.isSuccess && (
        <StateMessage
          icon={Repeat}
          title="This routine was deleted"
          message="Events that you added with it stay on your calendars."
        >
          <ActionButton label="See all routines" onPress={() => router.dismissTo("/routines")} />
        </StateMessage>
      )}
    </ScreenFrame>
  );
}
