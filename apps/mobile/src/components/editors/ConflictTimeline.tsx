import { View, type ViewStyle } from "react-native";

import type { ConflictResponse } from "~/api/generated";
import { AppText } from "~/components/ui/AppText";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { colors } from "~/theme/tokens";
import { getReadableColor } from "~/utils/colors";
import { splitDayPeriod } from "~/utils/date-formatter";
import type { EventTimes } from "~/utils/event-times";
import { createTimelineAxis, type TimelineRange } from "~/utils/timeline";

const MAX_OTHER_EVENT_COUNT = 3;
/** A narrower bar has its title beside it. */
const MIN_TITLED_BAR_PERCENTAGE = 35;

interface ConflictTimelineProps {
  title: string;
  span: EventTimes;
  color?: string;
  otherEvents: readonly ConflictResponse[];
}

/** Decorative: `ConflictSummary` states the same overlaps as text. */
export function ConflictTimeline({ title, span, color, otherEvents }: ConflictTimelineProps) {
  const { formatTime } = useDateFormatter();
  const axis = createTimelineAxis(span, otherEvents);
  if (!axis) return null;

  const ownRange = axis.getRange(span);
  const otherBars = otherEvents
    .map((event) => ({ event, range: axis.getRange(event) }))
    .filter(({ range }) => range.end > range.start)
    .slice(0, MAX_OTHER_EVENT_COUNT);

  return (
    <View aria-hidden className="gap-1">
      <View className="flex-row justify-between">
        {axis.ticks.map((tick) => (
          <AppText
            key={tick.getTime()}
            variant="micro"
            tone="secondary"
            tabular
            maxFontSizeMultiplier={1.1}
            className="w-9 text-center"
          >
            {splitDayPeriod(formatTime(tick)).clock}
          </AppText>
        ))}
      </View>
      <View className="mx-[18px] gap-1 py-1.5">
        <View className="absolute inset-0 flex-row justify-between">
          {axis.ticks.map((tick) => (
            <View key={tick.getTime()} className="w-px bg-subtle" />
          ))}
        </View>
        {otherBars.map(({ event, range }) => (
          <OverlapBand key={event.id} ranges={[range, ownRange]} />
        ))}
        {otherBars.map(({ event, range }) => (
          <TimelineBar
            key={event.id}
            title={event.title}
            color={event.calendar?.color}
            range={range}
          />
        ))}
        <TimelineBar title={title} color={color} range={ownRange} />
      </View>
    </View>
  );
}

function getRangeStyle({ start, end }: TimelineRange): ViewStyle {
  return { position: "absolute", top: 0, bottom: 0, left: `${start}%`, width: `${end - start}%` };
}

function OverlapBand({ ranges }: { ranges: readonly TimelineRange[] }) {
  const start = Math.max(...ranges.map((range) => range.start));
  const end = Math.min(...ranges.map((range) => range.end));
  if (end <= start) return null;
  return (
    <View
      className="border-x border-warning-solid bg-warning-tint"
      style={getRangeStyle({ start, end })}
    />
  );
}

interface TimelineBarProps {
  title: string;
  color?: string;
  range: TimelineRange;
}

function TimelineBar({ title, color = colors.text.secondary, range }: TimelineBarProps) {
  const isTitleInside = range.end - range.start >= MIN_TITLED_BAR_PERCENTAGE;
  const isTitleBefore = !isTitleInside && range.start > 100 - range.end;
  const outerRange = isTitleBefore
    ? { start: 0, end: range.start }
    : { start: range.end, end: 100 };

  return (
    <View className="h-7">
      <View
        className="rounded-checkbox"
        style={[getRangeStyle(range), { backgroundColor: getReadableColor(color) }]}
      />
      <View
        className="justify-center px-2"
        style={getRangeStyle(isTitleInside ? range : outerRange)}
      >
        <AppText
          variant="badge"
          tone={isTitleInside ? "inverse" : "primary"}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className={isTitleBefore ? "text-right" : undefined}
        >
          {title}
        </AppText>
      </View>
    </View>
  );
}
