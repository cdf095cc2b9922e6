const path = require("node:path");

const { colors, radii, sizes } = require("./src/theme/tokens");

function convertToPixels(scale) {
  return Object.fromEntries(Object.entries(scale).map(([name, value]) => [name, `${value}px`]));
}

const { background, border, text, ...accentColors } = colors;

module.exports = {
  darkMode: "class",
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  theme: {
    colors: { transparent: "transparent", ...accentColors },
    extend: {
      backgroundColor: { ...background, ...border },
      borderColor: border,
      textColor: text,
      borderRadius: convertToPixels(radii),
      spacing: convertToPixels(sizes),
    },
  },
};
