import { z } from "zod";

import { eventFieldsSchema } from "~/components/editors/event-fields-schema";
import type { RoutineEvent } from "~/utils/routine-descriptions";

const routineEventSchema = z.object({
  titlePattern: eventFieldsSchema.shape.title,
  days: z.array(z.number()).min(1, "Pick at least one day."),
});

/** Returns the messages by field name, or undefined when `event` is valid. */
export function validateRoutineEvent(event: RoutineEvent) {
  const { error } = routineEventSchema.safeParse(event);
  return error && z.flattenError(error).fieldErrors;
}
