import type { CaptureResponse, DraftResponse } from "~/api/generated";
import { formatCount, formatList } from "./text";

export interface OutcomeText {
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

  const appliedCount = proposals.filter(({ state }) => state === "applied").length;
  if (appliedCount > 0) {
    return {
      title: `${formatCount(appliedCount, "event")} changed`,
      message: "Any work block or shared copy changes too.",
    };
  }
  if (drafts.length > 0 && drafts.every(({ duplicate }) => duplicate !== null)) {
    const subject = drafts.length === 1 ? "This event is" : `These ${drafts.length} events are`;
    return { title: "Nothing new to add", message: `${subject} already on your calendar.` };
  }
  return { title: "Nothing added", message: "Your calendars are just as they were." };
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
