import { useLocalSearchParams } from "expo-router";

import { RoutineScreen } from "~/components/routines/RoutineScreen";

export default function RoutineRoute() {
  const { routineId } = useLocalSearchParams<{ routineId: string }>();
  return <RoutineScreen routineId={routineId} />;
}
