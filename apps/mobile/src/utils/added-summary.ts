import type { CaptureResponse, DraftResponse, WriteStatus } from "~/api/generated";
import { listChangeStatuses } from "./proposals";
import { formatCount, formatList } from "./text";

interface OutcomeText {
  title: string;
  message: string;
}

interface OutcomeNames {
  /** The calendars that hold the added events. */
  calendarNames: readonly string[];
  partnerName: string;
}

/** Describes a capture whose status is `added`. Only confirmed writes are mentioned. */
export function describeOutcome(capture: CaptureResponse, names: OutcomeNames): OutcomeText {
  const { addedCount, drafts, proposals } = capture;
  if (addedCount > 0) {
    const liveDrafts = drafts.filter(
      ({ state, managedEventId }) => state === "added" && managedEventId !== null,
    );
    return {
      title: `${formatCount(addedCount, "event")} added`,
      message: describeWrites(liveDrafts, names),
    };
  }

  const changeStatuses = listChangeStatuses(proposals);
  if (changeStatuses.length > 0) return describeChanges(changeStatuses);
  if (drafts.length > 0 && drafts.every(({ duplicate }) => duplicate !== null)) {
    const subject = drafts.length === 1 ? "This event is" : `These ${drafts.length} events are`;
    return { title: "Nothing new to add", message: `${subject} already on your calendar.` };
  }
  return { title: "Nothing added", message: "Your calendars are just as they were." };
}

function describeChanges(statuses: readonly WriteStatus[]): OutcomeText {
  const events = formatCount(statuses.length, "event");
  const failedCount = statuses.filter((status) => status === "failed").length;
  if (failedCount > 0) {
    return {
      title: `${formatCount(failedCount, "change")} not saved`,
      message: "Your calendar still has the old plan.",
    };
  }
  if (statuses.includes("waiting_for_phone")) {
    return {
      title: `Changing ${events}`,
      message: "This finishes once Daycatch is open on the phone with that calendar.",
    };
  }
  if (statuses.includes("pending")) {
    return { title: `Changing ${events}`, message: "No need to wait. This finishes by itself." };
  }
  return { title: `${events} changed`, message: "Any work block or shared copy changes too." };
}

function describeWrites(
  drafts: readonly DraftResponse[],
  { calendarNames, partnerName }: OutcomeNames,
): string {
  if (drafts.length === 0) return "Deleted from your calendar since.";
  const subject = drafts.length === 1 ? "It’s" : "They’re";
  const location = `${subject} on ${formatList(calendarNames) || "your calendar"}`;

  const copyCount = drafts.filter(
    ({ writes }) => writes?.partnerCopy?.status === "confirmed",
  ).length;
  const copies = copyCount === drafts.length ? "a copy" : `${copyCount} of them`;
  const firstSentence =
    copyCount > 0 ? `${location}, and ${partnerName} has ${copies}.` : `${location}.`;

  const blocks = drafts.flatMap(({ writes }) =>
    writes?.workBlock?.status === "confirmed" ? [writes.workBlock] : [],
  );
  const [firstBlock] = blocks;
  if (!firstBlock) return firstSentence;
  const blockSubject =
    blocks.length === drafts.length ? subject : formatCount(blocks.length, "is", "are");
  const blockTitle = blocks.every(({ privacy }) => privacy === "generic")
    ? ` as “${firstBlock.title}”`
    : "";
  return `${firstSentence} ${blockSubject} blocked at work${blockTitle}.`;
}
