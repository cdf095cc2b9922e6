import ChevronDown from "lucide-react-native/icons/chevron-down";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { View } from "react-native";

import { ActionButton } from "~/components/ui/ActionButton";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { SkeletonGroup } from "~/components/ui/SkeletonRow";
import type { Agenda } from "~/hooks/useAgenda";
import { useIsOnline } from "~/hooks/useIsOnline";
import { PAGE_DAY_COUNT } from "~/utils/agenda";

export function AgendaFooter({ agenda }: { agenda: Agenda }) {
  const isOnline = useIsOnline();
  const { isComplete, isLoading } = agenda;

  return (
    <View className="pt-3">
      {isLoading && <SkeletonGroup rowCount={2} leading="time" />}
      {!isLoading && !isComplete && (
        <InlineMessage icon={CloudOff} className="justify-center">
          Later days aren’t saved on this phone yet.
        </InlineMessage>
      )}
      {isComplete && agenda.canExtendRange && (
        <ActionButton
          label={`Show ${PAGE_DAY_COUNT} more days`}
          variant="secondary"
          trailingIcon={ChevronDown}
          disabled={!isOnline}
          onPress={agenda.extendRange}
        />
      )}
    </View>
  );
}
