import type { TextRangeResponse } from "~/api/generated";

export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

function countCommonPrefix(first: string[], second: string[]): number {
  const index = first.findIndex((character, position) => character !== second[position]);
  return index === -1 ? first.length : index;
}

/** Maps code point `ranges` of `previousText` to `text`, and drops those that the edit touched. */
export function remapRanges(
  ranges: TextRangeResponse[],
  previousText: string,
  text: string,
): TextRangeResponse[] {
  const previousCharacters = Array.from(previousText);
  const characters = Array.from(text);
  const editStart = countCommonPrefix(previousCharacters, characters);
  const suffixLength = countCommonPrefix(
    previousCharacters.slice(editStart).reverse(),
    characters.slice(editStart).reverse(),
  );
  const editEnd = previousCharacters.length - suffixLength;
  const offset = characters.length - previousCharacters.length;

  return ranges.flatMap(({ start, end }) => {
    if (end <= editStart) return [{ start, end }];
    return start >= editEnd ? [{ start: start + offset, end: end + offset }] : [];
  });
}

/** Splits `text` at code point `ranges`, which may overlap. The segments concatenate to `text`. */
export function splitTextByRanges(text: string, ranges: TextRangeResponse[]): TextSegment[] {
  const characters = Array.from(text);
  const segments: TextSegment[] = [];
  let offset = 0;

  function appendSegment(end: number, isHighlighted: boolean) {
    if (end <= offset) return;
    segments.push({ text: characters.slice(offset, end).join(""), isHighlighted });
    offset = end;
  }

  for (const { start, end } of [...ranges].sort((first, second) => first.start - second.start)) {
    appendSegment(start, false);
    appendSegment(end, true);
  }
  appendSegment(characters.length, false);
  return segments;
}
