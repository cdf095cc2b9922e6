import CalendarSearch from "lucide-react-native/icons/calendar-search";
import MicOff from "lucide-react-native/icons/mic-off";
import ScanText from "lucide-react-native/icons/scan-text";

import type { CaptureSummaryResponse } from "~/api/generated";
import { getSourceIcon } from "~/utils/capture-sources";
import { NoticeCard } from "./NoticeCard";

const ERROR_ICONS = new Map([
  ["no_events_found", CalendarSearch],
  ["no_readable_text", ScanText],
  ["no_speech", MicOff],
]);

/** Renders nothing unless `capture` has failed. */
export function FailureCard({ capture }: { capture: CaptureSummaryResponse }) {
  const { error, failure, source } = capture;
  if (!error || !failure) return null;
  return (
    <NoticeCard
      icon={ERROR_ICONS.get(error) ?? getSourceIcon(source)}
      tone="danger"
      title={failure.title}
      message={failure.nextStep}
    />
  );
}
