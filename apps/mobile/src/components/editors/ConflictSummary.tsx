import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import type { ConflictResponse } from "~/api/generated";
import { AppText, TextSpan } from "~/components/ui/AppText";
import { Icon } from "~/components/ui/Icon";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import {
  formatCalendarName,
  formatConflictHeading,
  groupConflicts,
  type ConflictGroup,
} from "~/utils/conflicts";
import { formatDuration } from "~/utils/durations";
import { parseApiDate } from "~/utils/event-times";
import { formatList } from "~/utils/text";

const MAX_NAMED_DATE_COUNT = 3;

interface ConflictSummaryProps {
  conflicts: readonly ConflictResponse[];
  /** Adds the dates on which each event overlaps. */
  isSeries: boolean;
}

export function ConflictSummary({ conflicts, isSeries }: ConflictSummaryProps) {
  const groups = groupConflicts(conflicts);
  return (
    <View accessible aria-live="polite" className="flex-row gap-2">
      <View className="pt-px">
        <Icon icon={TriangleAlert} size={18} tone="warning" />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="subtitle" weight="semibold" tone="warning">
          {formatConflictHeading(groups)}
        </AppText>
        {groups.map((group) => (
          <ConflictLine
            key={group[0].id}
            group={group}
            isSeries={isSeries}
            isOnlyGroup={groups.length === 1}
          />
        ))}
      </View>
    </View>
  );
}

interface ConflictLineProps {
  group: ConflictGroup;
  isSeries: boolean;
  isOnlyGroup: boolean;
}

function ConflictLine({ group, isSeries, isOnlyGroup }: ConflictLineProps) {
  const { formatDayMonth } = useDateFormatter();
  const [{ title, calendar, overlapMinutes }] = group;

  const dates = group
    .slice(0, MAX_NAMED_DATE_COUNT)
    .map(({ ownSpan }) => formatDayMonth(parseApiDate(ownSpan.start)));
  if (group.length > dates.length) dates.push(`${group.length - dates.length} more`);

  return (
    <View className={isOnlyGroup ? undefined : "pt-1"}>
      <AppText variant="label">
        {isOnlyGroup ? `with ${title}` : title}
        <TextSpan tone="secondary" weight="regular">
          {` · ${calendar ? formatCalendarName(calendar) : "also in this list"}`}
          {!isOnlyGroup && ` · ${formatDuration(overlapMinutes)}`}
        </TextSpan>
      </AppText>
      {isSeries && (
        <AppText variant="detail" tone="secondary">
          On {formatList(dates)}
        </AppText>
      )}
    </View>
  );
}
