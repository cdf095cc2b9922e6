import { clsx } from "clsx";
import Briefcase from "lucide-react-native/icons/briefcase";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Smartphone from "lucide-react-native/icons/smartphone";
import UsersRound from "lucide-react-native/icons/users-round";
import { View } from "react-native";

import type { EventResponse } from "~/api/generated";
import { AppPressable } from "~/components/ui/AppPressable";
import { AppText } from "~/components/ui/AppText";
import { Icon } from "~/components/ui/Icon";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { Spinner } from "~/components/ui/Spinner";
import { useCalendars } from "~/hooks/useCalendars";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useIsNarrow } from "~/hooks/useIsNarrow";
import { colors } from "~/theme/tokens";
import { formatCountdown, hasEventEnded } from "~/utils/agenda-labels";
import { getReadableColor } from "~/utils/colors";
import { describeWriteStatus } from "~/utils/event-writes";
import { ConflictBadge } from "./ConflictBadge";
import { EventTimeColumn } from "./EventTimeColumn";

/** Beside the badge, a longer title would be truncated. */
const MAX_INLINE_TITLE_LENGTH = 28;

interface EventRowProps {
  event: EventResponse;
  /** The day under which the row is listed. */
  date: string;
  now: Date;
  onPress: () => void;
}

export function EventRow({ event, date, now, onPress }: EventRowProps) {
  const { formatEventDateTime } = useDateFormatter();
  const calendar = useCalendars().getCalendar(event.calendarId);
  const isBadgeInline = !useIsNarrow() && event.title.length <= MAX_INLINE_TITLE_LENGTH;
  const hasEnded = hasEventEnded(event, now);
  const countdown = formatCountdown(event, date, now);
  const writeStatusText = describeWriteStatus(event);
  const origin = event.fromPartnerName !== null && `From ${event.fromPartnerName}`;
  const subtitle = [calendar?.name, origin, event.location].filter(Boolean).join(" · ");
  const labelParts = [
    event.title,
    formatEventDateTime(event),
    subtitle,
    countdown,
    event.hasConflict && "Conflict",
    event.hasWorkBlock && "With a work block",
    event.hasPartnerCopy && "With a partner copy",
    writeStatusText,
  ];

  return (
    <AppPressable
      aria-label={labelParts.filter(Boolean).join(", ")}
      feedback="fade"
      onPress={onPress}
      className="min-h-row-tall flex-row gap-3 py-2.5 pl-2.5 pr-4"
    >
      <EventTimeColumn event={event} date={date} hasEnded={hasEnded} />
      <View
        className={clsx("my-0.5 w-1 rounded-pill", hasEnded && "opacity-40")}
        style={{ backgroundColor: getReadableColor(calendar?.color ?? colors.text.tertiary) }}
      />
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <AppText
            variant="item"
            tone={hasEnded ? "secondary" : "primary"}
            numberOfLines={2}
            className="flex-1"
          >
            {event.title}
          </AppText>
          {event.hasConflict && isBadgeInline && <ConflictBadge className="-mt-0.5" />}
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row">
            <AppText variant="detail" tone="secondary" numberOfLines={1} className="shrink">
              {subtitle}
            </AppText>
            {countdown !== undefined && (
              <AppText
                variant="detail"
                tone="brand"
                className="shrink-0"
              >{` · ${countdown}`}</AppText>
            )}
          </View>
          {event.hasWorkBlock && <Icon icon={Briefcase} size={15} tone="secondary" />}
          {(event.hasPartnerCopy || Boolean(origin)) && (
            <Icon icon={UsersRound} size={15} tone="secondary" />
          )}
        </View>
        {event.hasConflict && !isBadgeInline && <ConflictBadge className="mt-1.5 self-start" />}
        {writeStatusText !== undefined && (
          <WriteStatusLine status={event.writeStatus} text={writeStatusText} />
        )}
      </View>
    </AppPressable>
  );
}

function WriteStatusLine({ status, text }: { status: EventResponse["writeStatus"]; text: string }) {
  if (status === "pending") {
    return (
      <View className="mt-1 flex-row items-center gap-2">
        <Spinner size={15} />
        <AppText variant="detail" tone="secondary" className="shrink">
          {text}
        </AppText>
      </View>
    );
  }
  const hasFailed = status === "failed";
  return (
    <InlineMessage
      icon={hasFailed ? CircleAlert : Smartphone}
      tone={hasFailed ? "danger" : "warning"}
      className="mt-1"
    >
      {text}
    </InlineMessage>
  );
}
