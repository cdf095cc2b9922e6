import CloudOff from "lucide-react-native/icons/cloud-off";

import type { ConflictCheckResponse } from "~/api/generated";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { describeUnverifiedCalendars } from "~/utils/conflicts";
import { ConflictSummary } from "./ConflictSummary";

interface CheckWarningsProps {
  check: ConflictCheckResponse;
  isSeries: boolean;
}

/** Lists the conflicts of `check`, and the calendars that it could not read. */
export function CheckWarnings({ check, isSeries }: CheckWarningsProps) {
  const unverifiedMessage = describeUnverifiedCalendars(check);
  return (
    <>
      {check.conflicts.length > 0 && (
        <ConflictSummary conflicts={check.conflicts} isSeries={isSeries} />
      )}
      {unverifiedMessage !== undefined && (
        <InlineMessage icon={CloudOff} tone="warning">
          {unverifiedMessage}
        </InlineMessage>
      )}
    </>
  );
}
