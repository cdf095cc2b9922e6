import { useState } from "react";

import type { LocaleSettings } from "~/device/device-services";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useOnForeground } from "~/device/useOnForeground";
import { createDateFormatter, type DateFormatter } from "~/utils/date-formatter";

// Constructing Intl.DateTimeFormat is slow on Hermes, so components share one formatter per locale.
const formatterCache = new Map<string, DateFormatter>();

function getDateFormatter(settings: LocaleSettings): DateFormatter {
  const cacheKey = JSON.stringify(settings);
  const formatter = formatterCache.get(cacheKey) ?? createDateFormatter(settings);
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** Formats in the device's locale and time zone, which are read again on each foreground. */
export function useDateFormatter(): DateFormatter {
  const { getLocaleSettings } = useDeviceServices();
  const [formatter, setFormatter] = useState(() => getDateFormatter(getLocaleSettings()));
  useOnForeground(() => setFormatter(getDateFormatter(getLocaleSettings())));
  return formatter;
}
