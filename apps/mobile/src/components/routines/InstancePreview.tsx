import { clsx } from "clsx";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { View } from "react-native";

import { getFieldError } from "~/api/api-error";
import type { ScheduleCheckResponse } from "~/api/generated";
import { AppText, TextSpan } from "~/components/ui/AppText";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { Card, ListGroup } from "~/components/ui/ListGroup";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { Section } from "~/components/ui/SectionHeading";
import { SkeletonGroup } from "~/components/ui/SkeletonRow";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useHapticWhen } from "~/hooks/useHapticWhen";
import type { useRoutinePreview } from "~/hooks/useRoutinePreview";
import { describeUnverifiedCalendars } from "~/utils/conflicts";
import type { RoutineEvent } from "~/utils/routine-descriptions";
import {
  countInstances,
  describeRemainingInstances,
  listPreviewInstances,
} from "~/utils/routine-preview";
import { formatCount } from "~/utils/text";
import { InstanceRow } from "./InstanceRow";

const LISTED_INSTANCE_COUNT = 5;

interface InstancePreviewProps {
  events: RoutineEvent[];
  query: ReturnType<typeof useRoutinePreview>;
}

export function InstancePreview({ events, query }: InstancePreviewProps) {
  if (!query.isEnabled || getFieldError(query.error, "untilDate")) {
    return (
      <Section title="Preview">
        <Card className="p-4">
          <AppText variant="subtitle" tone="secondary">
            {query.isEnabled ? "Pick a later end" : "Pick a day"} to see the dates.
          </AppText>
        </Card>
      </Section>
    );
  }

  // Offline, the previous results would stay on screen although the form has changed.
  const results = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  const detail = query.isFetching ? "Checking your calendars" : results && describeTotal(results);

  return (
    <Section title="Preview" detail={detail}>
      <QueryStatusBanner
        query={query}
        subject="the preview"
        offlineDetail="Connect to preview and apply"
        className="mb-2"
      />
      {query.isLoading && <SkeletonGroup rowCount={4} leading="none" />}
      {results && (
        <View className={clsx("gap-2", query.isPlaceholderData && "opacity-60")}>
          <InstanceList events={events} results={results} />
        </View>
      )}
    </Section>
  );
}

function describeTotal(results: ScheduleCheckResponse[]): string {
  const count = countInstances(results);
  return count === Infinity ? "Repeats weekly" : formatCount(count, "time");
}

function InstanceList({
  events,
  results,
}: {
  events: RoutineEvent[];
  results: ScheduleCheckResponse[];
}) {
  const formatter = useDateFormatter();
  const instances = listPreviewInstances(results);
  const listedInstances = instances.slice(0, LISTED_INSTANCE_COUNT);
  const conflictingInstances = instances.filter(({ conflicts }) => conflicts.length > 0);
  const laterConflict = conflictingInstances.find(
    (instance) => !listedInstances.includes(instance),
  );
  const remainderText = describeRemainingInstances(results, listedInstances.length, formatter);
  const unverifiedMessage = describeUnverifiedCalendars({
    calendars: results.flatMap(({ check }) => check.calendars),
  });
  useHapticWhen(conflictingInstances.length > 0, "warning");

  return (
    <>
      <ListGroup>
        {listedInstances.map((instance) => (
          <InstanceRow
            key={`${instance.eventIndex} ${instance.span.start}`}
            instance={instance}
            title={events.length > 1 ? events[instance.eventIndex]?.titlePattern : undefined}
          />
        ))}
        {remainderText !== undefined && (
          <AppText variant="detail" tone="secondary" className="px-4 py-3">
            {remainderText}
            {laterConflict && (
              <TextSpan tone="warning">
                {`\nNext conflict: ${formatter.formatEventDates(laterConflict.span)}`}
              </TextSpan>
            )}
          </AppText>
        )}
      </ListGroup>
      {unverifiedMessage !== undefined && (
        <InlineMessage icon={CloudOff} tone="warning" className="px-1">
          {unverifiedMessage}
        </InlineMessage>
      )}
    </>
  );
}
