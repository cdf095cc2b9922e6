import { addWeeks } from "date-fns/addWeeks";

import type { LocaleSettings } from "~/device/device-services";

const WEEKS_PER_YEAR = 52;

function splitTimeZone(timeZone: string): string[] {
  return timeZone.replaceAll("_", " ").split("/");
}

/** `America/New_York` is `New York`. */
export function getTimeZoneCity(timeZone: string): string {
  return splitTimeZone(timeZone).at(-1) ?? timeZone;
}

/** `America/Argentina/Salta` is `Argentina, America`. */
export function getTimeZoneRegion(timeZone: string): string {
  return splitTimeZone(timeZone).slice(0, -1).reverse().join(", ");
}

/** Sorts by city. The names are ASCII, so they need no `localeCompare`, which is slow on Hermes. */
export function sortTimeZones(timeZones: readonly string[]): string[] {
  return timeZones
    .map((timeZone) => ({
      timeZone,
      sortKey: `${getTimeZoneCity(timeZone)} ${timeZone}`.toLowerCase(),
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ timeZone }) => timeZone);
}

/** IANA names have no diacritics, periods or apostrophes: `St. John’s` is `St_Johns`. */
function splitSearchWords(text: string): string[] {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|[.'’]/g, "")
    .toLowerCase()
    .split(/[\s/_,-]+/);
}

/** Keeps the zones in which every word of `query` is the prefix of a word. */
export function searchTimeZones(timeZones: readonly string[], query: string): string[] {
  const prefixes = splitSearchWords(query);
  return timeZones.filter((timeZone) => {
    const words = splitSearchWords(timeZone);
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
}

/** Returns undefined if `options.timeZone` is newer than the phone's time zone database. */
function createZonedFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat | undefined {
  try {
    return new Intl.DateTimeFormat(locale, { hour: "numeric", minute: "2-digit", ...options });
  } catch {
    return undefined;
  }
}

export function formatZonedTime(
  date: Date,
  { timeZone, locale, uses24HourClock }: LocaleSettings,
): string | undefined {
  const hourCycle = uses24HourClock ? "h23" : "h12";
  return createZonedFormat(locale, { timeZone, hourCycle })?.format(date);
}

/** True if both zones have the same offsets for the next year, as aliases and neighbors do. */
export function areTimeZonesEquivalent(firstZone: string, secondZone: string): boolean {
  if (firstZone === secondZone) return true;
  const firstFormat = createZonedFormat("en", { timeZone: firstZone, weekday: "short" });
  const secondFormat = createZonedFormat("en", { timeZone: secondZone, weekday: "short" });
  if (!firstFormat || !secondFormat) return false;

  const dates = Array.from({ length: WEEKS_PER_YEAR }, (_, index) => addWeeks(new Date(), index));
  return dates.every((date) => firstFormat.format(date) === secondFormat.format(date));
}
