import { colord } from "colord";

import { colors } from "~/theme/tokens";
import { getReadableColor } from "./colors";

test.each(["#000000", "#0B8043", "#3F51B5", "#D50000", "#00000000", "auto"])(
  "provider color %s is lightened to a contrast of 4.5",
  (providerColor) => {
    const contrast = colord(getReadableColor(providerColor)).contrast(colors.background.panel);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  },
);

test("a readable color is unchanged", () => {
  expect(getReadableColor("#b79cff")).toBe("#b79cff");
});
