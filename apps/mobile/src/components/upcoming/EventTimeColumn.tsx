import { useWindowDimensions, View } from "react-native";

import { AppText, type AppTextProps } from "~/components/ui/AppText";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import type { Tone } from "~/theme/tokens";
import { getTimeLabels } from "~/utils/agenda-labels";
import type { TimeParts } from "~/utils/date-formatter";
import type { EventTimes } from "~/utils/event-times";
import { DayPeriod } from "./DayPeriod";

const COLUMN_WIDTH = 66;
const MAX_FONT_SCALE = 1.3;

function TimeLabel({ clock, period, ...textProps }: TimeParts & AppTextProps & { tone: Tone }) {
  return (
    <AppText
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className="text-right"
      {...textProps}
    >
      {clock}
      <DayPeriod text={period} variant="micro" tone={textProps.tone} />
    </AppText>
  );
}

interface EventTimeColumnProps {
  event: EventTimes;
  date: string;
  hasEnded: boolean;
}

export function EventTimeColumn({ event, date, hasEnded }: EventTimeColumnProps) {
  const [firstLabel, secondLabel] = getTimeLabels(event, date, useDateFormatter());
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return (
    <View className="gap-px pt-px" style={{ width: COLUMN_WIDTH * fontScale }}>
      <TimeLabel
        variant="label"
        weight="semibold"
        tone={hasEnded ? "tertiary" : "primary"}
        {...firstLabel}
      />
      {secondLabel && <TimeLabel variant="detail" tone="tertiary" {...secondLabel} />}
    </View>
  );
}
