// `toLocaleString` constructs a format on each call, which is slow on Hermes.
const NUMBER_FORMAT = new Intl.NumberFormat("en");

/** `20,000` */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** `formatCount(2, "event")` is `2 events`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `A, B and C`. Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join("");
  return `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

/** Returns the first letters of the first and last word of `name`. */
export function extractInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? "");
  return (letters.length > 2 ? [letters[0], letters.at(-1)] : letters).join("").toUpperCase();
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? "";
}
