import { isSameDay } from "date-fns/isSameDay";
import { isSameMinute } from "date-fns/isSameMinute";
import { useState } from "react";

import type { ScheduleCheckResponse } from "~/api/generated";
import { Card } from "~/components/ui/ListGroup";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useHapticWhen } from "~/hooks/useHapticWhen";
import { useScheduleCheck, type ScheduleSubject } from "~/hooks/useScheduleCheck";
import type { DateFormatter } from "~/utils/date-formatter";
import { parseApiDate, type EventTimes } from "~/utils/event-times";
import { getSpan, isSameSpan, isValidSpan } from "~/utils/spans";
import { ConflictTimeline } from "./ConflictTimeline";
import type { EditorSheetProps } from "./editor-sheet-props";
import { EditorFooter } from "./EditorFooter";
import { FreeTimeChips } from "./FreeTimeChips";
import { ScheduleCheckStatus } from "./ScheduleCheckStatus";
import { SpanFields } from "./SpanFields";

interface TimeSheetProps extends EditorSheetProps<EventTimes> {
  subject: ScheduleSubject;
  eventTitle: string;
  /** The color of the event's calendar. */
  color?: string;
  span: EventTimes;
}

export function TimeSheet({
  subject,
  eventTitle,
  color,
  span: savedSpan,
  onSave,
  onClose,
  isSaving,
  error,
  children,
}: TimeSheetProps) {
  const formatter = useDateFormatter();
  const [span, setSpan] = useState(() => getSpan(savedSpan));
  const isValid = isValidSpan(span);
  const scheduleCheck = useScheduleCheck(subject, { span }, { enabled: isValid });
  const { result, isChecking, validationMessage } = scheduleCheck;
  const firstConflict = isChecking ? undefined : result?.check.conflicts[0];
  useHapticWhen(firstConflict !== undefined, "warning");

  // The free times and the event to avoid stay on screen after the conflict is resolved.
  const [lastConflictResult, setLastConflictResult] = useState<ScheduleCheckResponse>();
  if (firstConflict && result !== lastConflictResult) setLastConflictResult(result);

  const timelineSpan = firstConflict?.ownSpan ?? span;
  const otherEvents = (lastConflictResult?.check.conflicts ?? []).filter(({ ownSpan }) =>
    startsOnSameDay(ownSpan, timelineSpan),
  );

  return (
    <ModalSheet
      title="Change time"
      subtitle={eventTitle}
      onClose={onClose}
      footer={
        <EditorFooter
          label={getSaveLabel(savedSpan, span, formatter)}
          disabled={!isValid || validationMessage !== undefined}
          isSaving={isSaving}
          error={error}
          onPress={() => (isSameSpan(span, savedSpan) ? onClose() : onSave(span))}
        />
      }
    >
      {children}
      <SpanFields span={span} onChange={setSpan} />
      {lastConflictResult && !span.allDay && startsOnSameDay(lastConflictResult, span) && (
        <FreeTimeChips
          freeTimes={lastConflictResult.check.freeTimes}
          isSeries={lastConflictResult.recurrence !== null}
          selectedSpan={span}
          onSelect={setSpan}
        />
      )}
      {isValid && (
        <Card className="gap-2.5 px-4 py-3.5">
          {otherEvents.length > 0 && (
            <ConflictTimeline
              title={eventTitle}
              span={timelineSpan}
              color={color}
              otherEvents={otherEvents}
            />
          )}
          <ScheduleCheckStatus {...scheduleCheck} />
        </Card>
      )}
    </ModalSheet>
  );
}

function startsOnSameDay(first: EventTimes, second: EventTimes): boolean {
  return isSameDay(parseApiDate(first.start), parseApiDate(second.start));
}

function getSaveLabel(savedSpan: EventTimes, span: EventTimes, formatter: DateFormatter): string {
  const start = parseApiDate(span.start);
  if (!startsOnSameDay(savedSpan, span)) return `Move to ${formatter.formatDate(start)}`;
  if (span.allDay || isSameMinute(start, parseApiDate(savedSpan.start))) return "Done";
  return `Move to ${formatter.formatTime(start)}`;
}
