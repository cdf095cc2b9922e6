import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Info from "lucide-react-native/icons/info";
import { View } from "react-native";

import { AppText } from "~/components/ui/AppText";
import { ErrorText, InlineMessage } from "~/components/ui/InlineMessage";
import { Spinner } from "~/components/ui/Spinner";
import type { ScheduleCheck } from "~/hooks/useScheduleCheck";
import { hasCheckWarning } from "~/utils/conflicts";
import { formatCount } from "~/utils/text";
import { CheckWarnings } from "./CheckWarnings";

export function ScheduleCheckStatus({ result, isChecking, validationMessage }: ScheduleCheck) {
  if (isChecking) {
    return (
      <View className="flex-row items-center gap-2">
        <Spinner size={16} />
        <AppText variant="detail" tone="secondary">
          Checking your calendars
        </AppText>
      </View>
    );
  }
  if (validationMessage) return <ErrorText>{validationMessage}</ErrorText>;
  if (!result)
    return <InlineMessage icon={CloudOff}>Can’t check for conflicts right now</InlineMessage>;

  if (hasCheckWarning(result.check)) {
    return <CheckWarnings check={result.check} isSeries={result.recurrence !== null} />;
  }

  const { calendars } = result.check;
  if (calendars.length === 0) {
    return (
      <InlineMessage icon={Info}>Conflict checks are off for all your calendars</InlineMessage>
    );
  }
  return (
    <InlineMessage icon={CircleCheck} tone="brand">
      No conflicts in {formatCount(calendars.length, "calendar")}
    </InlineMessage>
  );
}
