import { nextSaturday } from "date-fns/nextSaturday";
import { nextTuesday } from "date-fns/nextTuesday";
import { setHours } from "date-fns/setHours";
import { startOfToday } from "date-fns/startOfToday";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Mic from "lucide-react-native/icons/mic";
import { Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText, TextSpan } from "~/components/ui/AppText";
import { DateTile } from "~/components/ui/DateTile";
import { EnterView } from "~/components/ui/EnterView";
import { Icon } from "~/components/ui/Icon";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { fontFamilies, illustrationColors, shadows, type FontWeight } from "~/theme/tokens";

const FLYER_LINES = [
  ["Swim practice", "Tuesdays 5–6pm until 1 June"],
  ["Mia’s swim assessment", "Friday, 3:30pm"],
  ["Club gala", "Saturday, 10am–noon"],
] as const;
const WAVEFORM_HEIGHTS = [6, 12, 20, 14, 24, 16, 9, 18, 22, 12, 7, 14, 8];

/** A flyer, a message and a voice note, whose lower edge `EventsIllustration` covers. */
export function SourcesIllustration() {
  return (
    <EnterView style={{ height: 148, flexDirection: "row", gap: 18, paddingLeft: 10 }}>
      <Flyer />
      <View className="flex-1 items-start gap-4 pr-1 pt-2">
        <View
          className="max-w-52 rounded-card rounded-br-checkbox bg-control px-3.5 py-2.5"
          style={{ transform: [{ rotate: "3deg" }] }}
        >
          <AppText variant="label" weight="regular" allowFontScaling={false}>
            Can Theo come to Ava’s party <TextSpan tone="brand">Saturday at 2</TextSpan>?
          </AppText>
        </View>
        <View
          className="h-[42px] flex-row items-center gap-2 rounded-pill bg-control px-3.5"
          style={{ transform: [{ rotate: "-2deg" }] }}
        >
          <Icon icon={Mic} size={16} tone="secondary" />
          <View className="flex-row items-center gap-[3px]">
            {WAVEFORM_HEIGHTS.map((height, index) => (
              <View
                key={index}
                className="w-[3px] rounded-pill bg-brand-solid"
                style={{ height }}
              />
            ))}
          </View>
          <AppText variant="detail" tone="secondary" allowFontScaling={false}>
            0:06
          </AppText>
        </View>
      </View>
    </EnterView>
  );
}

function Flyer() {
  const { paper, banner } = illustrationColors;
  return (
    <View
      className="mt-2 h-[170px] w-[124px] overflow-hidden rounded-sm"
      style={{ backgroundColor: paper, transform: [{ rotate: "-8deg" }] }}
    >
      <View className="gap-0.5 px-2.5 pt-2.5" style={{ backgroundColor: banner }}>
        <FlyerText size={4.5} weight="semibold" color={paper} text="DATES FOR THIS TERM" />
        <FlyerText size={12} weight="bold" color={paper} text={"Riverside Otters\nSwim Club"} />
      </View>
      <Svg width={124} height={12} style={{ marginTop: -1 }}>
        <Path d="M0 0v7q8 6 16 0t16 0t16 0t16 0t16 0t16 0t16 0t16 0V0z" fill={banner} />
      </Svg>
      {FLYER_LINES.map(([title, detail]) => (
        <View key={title} className="px-2.5 pt-2">
          <FlyerText size={7} weight="bold" text={title} />
          <FlyerText size={6.5} weight="regular" text={detail} />
        </View>
      ))}
    </View>
  );
}

interface FlyerTextProps {
  text: string;
  size: number;
  weight: FontWeight;
  color?: string;
}

function FlyerText({ text, size, weight, color = illustrationColors.ink }: FlyerTextProps) {
  return (
    <Text
      allowFontScaling={false}
      style={{ color, fontFamily: fontFamilies[weight], fontSize: size, lineHeight: size * 1.2 }}
    >
      {text}
    </Text>
  );
}

export function EventsIllustration() {
  const { formatTimeRange } = useDateFormatter();
  const tuesday = nextTuesday(startOfToday());
  const events = [
    { title: "Swim practice", date: tuesday, hour: 17, note: "Every week" },
    { title: "Ava’s party", date: nextSaturday(tuesday), hour: 14, note: "No conflicts" },
  ];

  return (
    <EnterView index={3}>
      <ListGroup style={{ boxShadow: shadows.raised }}>
        {events.map(({ title, date, hour, note }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={`${formatTimeRange(setHours(date, hour), setHours(date, hour + 1))} · ${note}`}
            leading={<DateTile date={date} caption="weekday" />}
            trailing={<Icon icon={CircleCheck} size={22} tone="brand" />}
          />
        ))}
      </ListGroup>
    </EnterView>
  );
}
