import { useState } from "react";

import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useOnForeground } from "~/device/useOnForeground";

/** Returns the IANA name of the phone's time zone, which is read again on each foreground. */
export function useDeviceTimeZone(): string {
  const { getLocaleSettings } = useDeviceServices();
  const [timeZone, setTimeZone] = useState(() => getLocaleSettings().timeZone);
  useOnForeground(() => setTimeZone(getLocaleSettings().timeZone));
  return timeZone;
}
