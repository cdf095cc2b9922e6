import type { EventResponse, WorkBlockResponse } from "~/api/generated";

export const WAITING_FOR_PHONE_TEXT = "Open Daycatch to finish adding";

/** Returns undefined when no write of the event is outstanding. */
export function describeWriteStatus(event: EventResponse): string | undefined {
  switch (event.writeStatus) {
    case "pending":
      return "Saving to your calendar";
    case "waiting_for_phone":
      return WAITING_FOR_PHONE_TEXT;
    case "failed":
      return event.managedEventId ? "Didn’t finish saving" : "Not saved to your calendar yet";
    default:
      return undefined;
  }
}

export function describeWorkBlock({ title, privacy }: WorkBlockResponse): string {
  return privacy === "private" ? "Colleagues see a private event" : `Colleagues see “${title}”`;
}

/** Returns up to two names, `the work block` and `Sam’s copy`. */
export function listCopyNames(
  event: Pick<EventResponse, "hasWorkBlock" | "hasPartnerCopy">,
  partnerName: string,
): string[] {
  return [
    ...(event.hasWorkBlock ? ["the work block"] : []),
    ...(event.hasPartnerCopy ? [`${partnerName}’s copy`] : []),
  ];
}
