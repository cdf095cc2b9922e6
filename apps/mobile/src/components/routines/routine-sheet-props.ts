import type { RoutineEvent } from "~/utils/routine-descriptions";

/** These sheets report each change at once, so the preview follows while they are open. */
export interface RoutineSheetProps {
  event: RoutineEvent;
  onChange: (changes: Partial<RoutineEvent>) => void;
  onClose: () => void;
}
