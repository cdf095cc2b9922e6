import { create } from "zustand";

import type { RoutineEvent } from "~/utils/routine-descriptions";
import { useSessionStore } from "./session-store";

/** Unapplied form values by routine id, so that leaving the form loses nothing. */
export const useRoutineEditsStore = create<Partial<Record<string, RoutineEvent[]>>>(() => ({}));

export function setRoutineEdits(routineId: string, events: RoutineEvent[] | undefined): void {
  useRoutineEditsStore.setState({ [routineId]: events });
}

useSessionStore.subscribe(({ session }) => {
  if (!session) useRoutineEditsStore.setState({}, true);
});
