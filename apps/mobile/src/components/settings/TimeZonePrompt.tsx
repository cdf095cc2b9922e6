import { usePathname } from "expo-router";
import Globe from "lucide-react-native/icons/globe";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useMemo } from "react";
import { useDebounce } from "use-debounce";

import { AppText } from "~/components/ui/AppText";
import { ConfirmationSheet } from "~/components/ui/ConfirmationSheet";
import { IconTile } from "~/components/ui/IconTile";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { useDeviceTimeZone } from "~/hooks/useDeviceTimeZone";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useMe } from "~/hooks/useMe";
import { useNow } from "~/hooks/useNow";
import { useUpdateMe } from "~/hooks/useUpdateMe";
import { markTimeZoneAnswered, useIsTimeZoneUnanswered } from "~/stores/time-zone-prompt-store";
import { areTimeZonesEquivalent, getTimeZoneCity } from "~/utils/time-zones";
import { ZonedTime } from "./ZonedTime";

const OPEN_DELAY_MS = 500;

/** Offers the phone's time zone on Upcoming when it differs from the user's, once per zone. */
export function TimeZonePrompt() {
  const { mutate, error } = useUpdateMe();
  const isOnline = useIsOnline();
  const isOnUpcoming = usePathname() === "/";
  const deviceTimeZone = useDeviceTimeZone();
  const userTimeZone = useMe().data?.timeZone ?? deviceTimeZone;
  const isUnanswered = useIsTimeZoneUnanswered(deviceTimeZone);
  const isEquivalent = useMemo(
    () => areTimeZonesEquivalent(userTimeZone, deviceTimeZone),
    [userTimeZone, deviceTimeZone],
  );

  const shouldAsk = isOnline && isOnUpcoming && isUnanswered && !isEquivalent;
  // Navigation dismisses every open sheet, which would count as an answer.
  const [hasDelayElapsed] = useDebounce(shouldAsk, OPEN_DELAY_MS);
  const markAnswered = () => markTimeZoneAnswered(deviceTimeZone);
  const deviceCity = getTimeZoneCity(deviceTimeZone);

  return (
    <ConfirmationSheet
      isOpen={shouldAsk && hasDelayElapsed}
      title={`Switch to ${deviceCity} time?`}
      subtitle="Your phone is in another zone."
      confirmLabel={`Use ${deviceCity} time`}
      confirmVariant="primary"
      cancelLabel={`Keep ${getTimeZoneCity(userTimeZone)} time`}
      error={error}
      onConfirm={() => mutate({ timeZone: deviceTimeZone }, { onSuccess: markAnswered })}
      onClose={markAnswered}
    >
      <TimeZoneComparison deviceTimeZone={deviceTimeZone} userTimeZone={userTimeZone} />
      <AppText variant="detail" tone="secondary" className="px-1">
        This decides what “tomorrow at 3” means in a new capture. Events already on your calendars
        don’t move.
      </AppText>
    </ConfirmationSheet>
  );
}

interface TimeZoneComparisonProps {
  deviceTimeZone: string;
  userTimeZone: string;
}

function TimeZoneComparison({ deviceTimeZone, userTimeZone }: TimeZoneComparisonProps) {
  const now = useNow();
  return (
    <ListGroup>
      <ListRow
        title={getTimeZoneCity(deviceTimeZone)}
        subtitle="This phone"
        leading={<IconTile icon={Smartphone} tone="brand" />}
        trailing={<ZonedTime date={now} timeZone={deviceTimeZone} />}
      />
      <ListRow
        title={getTimeZoneCity(userTimeZone)}
        subtitle="Your setting"
        leading={<IconTile icon={Globe} />}
        trailing={<ZonedTime date={now} timeZone={userTimeZone} />}
      />
    </ListGroup>
  );
}
