import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import { View } from "react-native";

import { AppText, type AppTextProps } from "~/components/ui/AppText";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { Card } from "~/components/ui/ListGroup";
import { useCalendars } from "~/hooks/useCalendars";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { colors } from "~/theme/tokens";
import { getTintColor } from "~/utils/colors";
import { splitDayPeriod } from "~/utils/date-formatter";
import { parseClockTime } from "~/utils/event-times";
import type { WorkBlockValues } from "~/utils/work-blocks";

const EXAMPLE_EVENT = { title: "Theo’s dentist", location: "Maple Dental" };
const GRID_TIMES = ["14:00", "14:30", "15:00"];
const HALF_HOUR_HEIGHT = 46;

const PRIVACY_NOTES = {
  full: { icon: Eye, text: "Colleagues see the title, place and notes." },
  private: {
    icon: Lock,
    text: "The title is there, marked private. Admins and delegates may still see it.",
  },
  generic: { icon: EyeOff, text: "The title, place and notes stay with you." },
};
const FALLBACK_NOTE = {
  icon: EyeOff,
  text: "This calendar can’t mark events private, so blocks get the generic title.",
};

export function WorkPrivacyPreview({ values }: { values: WorkBlockValues }) {
  const { formatTime } = useDateFormatter();
  const workCalendar = useCalendars().getCalendar(values.workCalendarId);
  const isFallback =
    values.workPrivacy === "private" && workCalendar?.supportsPrivateEvents === false;
  const privacy = isFallback ? "generic" : values.workPrivacy;
  const note = isFallback ? FALLBACK_NOTE : PRIVACY_NOTES[privacy];
  const workBlock = {
    full: EXAMPLE_EVENT,
    private: { title: "Private event" },
    generic: { title: values.genericTitle.trim() },
  }[privacy];

  return (
    <Card className="gap-3.5 px-4 py-3.5">
      <View>
        <View aria-hidden className="absolute inset-x-0 top-[26px]">
          {GRID_TIMES.map((clockTime) => (
            <View key={clockTime} className="flex-row" style={{ height: HALF_HOUR_HEIGHT }}>
              <DiagramText variant="micro" tone="secondary" tabular className="w-10">
                {splitDayPeriod(formatTime(parseClockTime(clockTime))).clock}
              </DiagramText>
              <View className="mt-[7px] h-px flex-1 bg-raised" />
            </View>
          ))}
        </View>
        <View className="flex-row gap-2 pl-10">
          <CalendarColumn heading="You see" color={colors.calendar.violet} {...EXAMPLE_EVENT} />
          <CalendarColumn
            heading="Colleagues see"
            color={colors.calendar.blue}
            isEmphasized
            {...workBlock}
          />
        </View>
      </View>
      <InlineMessage icon={note.icon}>{note.text}</InlineMessage>
    </Card>
  );
}

interface CalendarColumnProps {
  heading: string;
  title: string;
  location?: string;
  color: string;
  isEmphasized?: boolean;
}

function CalendarColumn({
  heading,
  title,
  location,
  color,
  isEmphasized = false,
}: CalendarColumnProps) {
  const { formatTimeRange } = useDateFormatter();

  return (
    <View
      accessible
      role="img"
      aria-label={`${heading}: ${[title, location].filter(Boolean).join(", ")}`}
      className="flex-1"
    >
      <DiagramText
        variant="detail"
        weight={isEmphasized ? "medium" : "regular"}
        tone={isEmphasized ? "primary" : "secondary"}
        className="mb-[17px]"
      >
        {heading}
      </DiagramText>
      <View
        className="mb-[3px] justify-center rounded-tile bg-control px-3"
        style={{ height: HALF_HOUR_HEIGHT - 3 }}
      >
        <DiagramText variant="detail" tone="secondary">
          Check-in
        </DiagramText>
      </View>
      <View
        className="flex-row gap-2 rounded-tile py-1.5 pl-2 pr-1"
        style={{ height: HALF_HOUR_HEIGHT * 1.5, backgroundColor: getTintColor(color) }}
      >
        <View className="my-0.5 w-1 rounded-pill" style={{ backgroundColor: color }} />
        <View className="flex-1">
          <DiagramText variant="label" weight="semibold">
            {title}
          </DiagramText>
          <DiagramText variant="detail" style={{ color }}>
            {
              splitDayPeriod(formatTimeRange(parseClockTime("14:30"), parseClockTime("15:15")))
                .clock
            }
          </DiagramText>
          <DiagramText variant="detail" style={{ color }}>
            {location}
          </DiagramText>
        </View>
      </View>
    </View>
  );
}

/** The diagram has a fixed time scale, so its text cannot grow. The note below it does. */
function DiagramText(textProps: AppTextProps) {
  return <AppText allowFontScaling={false} numberOfLines={1} {...textProps} />;
}
