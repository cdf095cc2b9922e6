import type { RoutineResponse } from "~/api/generated";
import type { RoutineEvent } from "~/utils/routine-descriptions";

export function createRoutineEvent(overrides: Partial<RoutineEvent> = {}): RoutineEvent {
  return {
    titlePattern: "Swim lesson",
    days: [5],
    startTime: "15:30",
    durationMin: 60,
    untilDate: null,
    location: null,
    reminderMinutes: [],
    ...overrides,
  };
}

export function createRoutine(overrides: Partial<RoutineResponse> = {}): RoutineResponse {
  return {
    id: "routine-1",
    ownerId: "user-1",
    name: "Swim term",
    category: "custom",
    fields: [createRoutineEvent()],
    ...overrides,
  };
}
