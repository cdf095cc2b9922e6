import Check from "lucide-react-native/icons/check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import type { DraftResponse } from "~/api/generated";
import { StatusBadge } from "~/components/ui/StatusBadge";
import { hasUnacceptedConflict, isAddable, needsConfirmation } from "~/utils/drafts";
import { formatCount } from "~/utils/text";

export function DraftCountBadges({ drafts }: { drafts: readonly DraftResponse[] }) {
  if (drafts.length === 0) return null;
  const selectedDrafts = drafts.filter(({ selected }) => selected);
  const conflictCount = selectedDrafts.filter(hasUnacceptedConflict).length;
  const readyCount = selectedDrafts.filter(
    (draft) => isAddable(draft) && !hasUnacceptedConflict(draft) && !needsConfirmation(draft),
  ).length;
  const attentionCount = selectedDrafts.length - readyCount - conflictCount;
  const duplicateCount = drafts.filter(({ selected, duplicate }) => !selected && duplicate).length;
  const skippedCount = drafts.length - selectedDrafts.length - duplicateCount;

  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1.5">
      {readyCount > 0 && <StatusBadge tone="brand" icon={Check} label={`${readyCount} ready`} />}
      {conflictCount > 0 && (
        <StatusBadge
          tone="warning"
          icon={TriangleAlert}
          label={formatCount(conflictCount, "conflict")}
        />
      )}
      {attentionCount > 0 && (
        <StatusBadge
          tone="warning"
          icon={CircleQuestionMark}
          label={`${attentionCount} to check`}
        />
      )}
      {duplicateCount > 0 && <StatusBadge label={`${duplicateCount} already added`} />}
      {skippedCount > 0 && <StatusBadge label={`${skippedCount} skipped`} />}
    </View>
  );
}
