import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import type { RoutineResponse } from "~/api/generated";
import { AppPressable } from "~/components/ui/AppPressable";
import { AppText } from "~/components/ui/AppText";
import { IconTile } from "~/components/ui/IconTile";
import { Card } from "~/components/ui/ListGroup";
import { SkeletonBlock } from "~/components/ui/SkeletonRow";
import { WEEKDAY_ORDER } from "~/components/ui/WeekdaySelector";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { colors, radii, sizes } from "~/theme/tokens";
import { getTintColor, setOpacity } from "~/utils/colors";
import { describeRoutine, formatRoutineTime } from "~/utils/routine-descriptions";
import { getRoutineIcon } from "./routine-icons";

const GRADIENT_OPACITY = 0.1;

export function RoutineCard({
  routine,
  onPress,
}: {
  routine: RoutineResponse;
  onPress: () => void;
}) {
  const formatter = useDateFormatter();
  const { icon, color } = getRoutineIcon(routine.id);
  const [firstEvent] = routine.fields;

  return (
    <AppPressable
      aria-label={`${routine.name}, ${describeRoutine(routine, formatter)}`}
      onPress={onPress}
      className="grow"
    >
      <Card className="grow gap-3 p-3.5">
        <LinearGradient
          colors={[setOpacity(color, GRADIENT_OPACITY), setOpacity(color, 0)]}
          start={{ x: 0.2, y: 0 }}
          end={{ x: 0.6, y: 0.8 }}
          style={StyleSheet.absoluteFill}
        />
        <IconTile icon={icon} color={color} />
        <View className="grow gap-0.5">
          <AppText variant="subtitle" weight="medium">
            {routine.name}
          </AppText>
          <AppText variant="detail" tone="secondary">
            {firstEvent && formatRoutineTime(firstEvent, formatter)}
          </AppText>
        </View>
        <WeekdayMarks days={routine.fields.flatMap((event) => event.days)} color={color} />
      </Card>
    </AppPressable>
  );
}

function WeekdayMarks({ days, color }: { days: number[]; color: string }) {
  const { formatWeekday } = useDateFormatter();
  return (
    <View className="flex-row gap-0.5">
      {WEEKDAY_ORDER.map((day) => {
        const isIncluded = days.includes(day);
        return (
          <View
            key={day}
            className="aspect-square max-w-6 flex-1 items-center justify-center rounded-pill"
            style={isIncluded && { backgroundColor: getTintColor(color) }}
          >
            <AppText
              variant="micro"
              weight={isIncluded ? "semibold" : "medium"}
              allowFontScaling={false}
              style={{ color: isIncluded ? color : colors.text.tertiary }}
            >
              {formatWeekday(day, "narrow")}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

export function RoutineCardSkeleton() {
  return (
    <Card className="gap-3 p-3.5">
      <SkeletonBlock width={sizes.tile} height={sizes.tile} radius={radii.tile} />
      <View className="gap-2 py-1">
        <SkeletonBlock width="80%" />
        <SkeletonBlock width="55%" height={10} />
      </View>
      <SkeletonBlock width="100%" height={18} />
    </Card>
  );
}
