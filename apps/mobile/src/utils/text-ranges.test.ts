import { remapRanges, splitTextByRanges } from "./text-ranges";

function listHighlights(text: string, ranges: { start: number; end: number }[]) {
  return splitTextByRanges(text, ranges)
    .filter(({ isHighlighted }) => isHighlighted)
    .map((segment) => segment.text);
}

describe("splitTextByRanges", () => {
  test("keeps the text around a range", () => {
    expect(splitTextByRanges("Gym at 4pm!", [{ start: 7, end: 10 }])).toEqual([
      { text: "Gym at ", isHighlighted: false },
      { text: "4pm", isHighlighted: true },
      { text: "!", isHighlighted: false },
    ]);
  });

  test("counts an emoji as one code point", () => {
    expect(listHighlights("🎂 Friday", [{ start: 2, end: 8 }])).toEqual(["Friday"]);
  });

  test("repeats no text when ranges overlap or are unordered", () => {
    const ranges = [
      { start: 4, end: 10 },
      { start: 0, end: 6 },
    ];

    expect(listHighlights("Friday 3pm", ranges).join("")).toBe("Friday 3pm");
  });
});

describe("remapRanges", () => {
  const previousText = "Gym Friday, swim Monday";
  const ranges = [
    { start: 4, end: 10 },
    { start: 17, end: 23 },
  ];

  test.each([
    ["an insertion at the end", "Gym Friday, swim Monday at 4", ["Friday", "Monday"]],
    ["an insertion at the start", "🤸 Gym Friday, swim Monday", ["Friday", "Monday"]],
    ["a deletion between ranges", "Gym Friday, Monday", ["Friday", "Monday"]],
    ["an edit inside a range", "Gym Sunday, swim Monday", ["Monday"]],
    ["a replacement of everything", "Piano", []],
  ])("follows %s", (_name, text, expected) => {
    expect(listHighlights(text, remapRanges(ranges, previousText, text))).toEqual(expected);
  });
});
