import { api } from "./api";
import { captureText } from "./captures";
import type { Parent } from "./parents";

const SWIM_TERM_TEXT = `Swim lesson every Tuesday at 5pm
Diving club every Thursday at 6pm
Family swim every Saturday at 10am`;

/** Saves "Swim term", an own routine with three weekly events. */
export async function saveSwimTerm(parent: Parent): Promise<api.RoutineResponse> {
  const capture = await captureText(parent, SWIM_TERM_TEXT);
  const body = { name: "Swim term", captureId: capture.id };
  return (await api.saveRoutine({ client: parent.client, body })).data;
}
