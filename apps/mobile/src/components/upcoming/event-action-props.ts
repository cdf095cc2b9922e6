import type { EventResponse, ManagedEventResponse } from "~/api/generated";

export interface EventActionProps {
  /** The occurrence that the user opened. */
  event: EventResponse;
  managedEvent: ManagedEventResponse;
  /** Called once the server has accepted the change. */
  onDone: () => void;
  onClose: () => void;
}
