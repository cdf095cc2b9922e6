import { memo } from "react";

import { AppText } from "~/components/ui/AppText";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { formatZonedTime } from "~/utils/time-zones";

interface ZonedTimeProps {
  date: Date;
  timeZone: string;
}

/** Memoized, because each render constructs an `Intl.DateTimeFormat`, which is slow on Hermes. */
export const ZonedTime = memo(function ZonedTime({ date, timeZone }: ZonedTimeProps) {
  const { getLocaleSettings } = useDeviceServices();
  return (
    <AppText variant="subtitle" tone="secondary" tabular>
      {formatZonedTime(date, { ...getLocaleSettings(), timeZone })}
    </AppText>
  );
});
