import { getCalendars, getLocales } from "expo-localization";

import type { LocaleSettings } from "../device-services";

export function getLocaleSettings(): LocaleSettings {
  const [{ languageTag, languageCode, regionCode }] = getLocales();
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return {
    // The phone's region, not its language, decides the order of day and month.
    locale: languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag,
    timeZone: timeZone ?? "UTC",
    uses24HourClock: uses24hourClock ?? false,
  };
}
