// tailwind.config.js loads this module in Node, so it must not import React Native.

export const colors = {
  background: {
    canvas: "#061312",
    canvasTop: "#0C2522",
    sheet: "#0A1C1B",
    panel: "#0F2625",
    control: "#183635",
    disabled: "#18363580",
    scrim: "#010606B8",
  },
  border: { subtle: "#1C3C3A", raised: "#26504C", input: "#5A817D" },
  text: { primary: "#ECF4F2", secondary: "#A3BAB7", tertiary: "#87A3A0", inverse: "#04170C" },
  brand: { solid: "#4ADE80", tint: "#143D2D", track: "#1B5A39", selection: "#4ADE80A6" },
  warning: { solid: "#F7BE55", tint: "#33291A", line: "#7A602C" },
  danger: { solid: "#FF8F87", tint: "#352425", line: "#7D4A46" },
  calendar: { violet: "#B79CFF", blue: "#6CB2FF", pink: "#F794C6", cyan: "#55D6DC" },
} as const;

/** Foreground colors of text and icons. */
export const toneColors = {
  ...colors.text,
  brand: colors.brand.solid,
  warning: colors.warning.solid,
  danger: colors.danger.solid,
} as const;

export type Tone = keyof typeof toneColors;

/** Foreground and background pairs of badges and tiles. */
export const statusColors = {
  neutral: { solid: colors.text.secondary, tint: colors.background.control },
  brand: colors.brand,
  warning: colors.warning,
  danger: colors.danger,
} as const;

export type StatusTone = keyof typeof statusColors;

export const illustrationColors = { paper: "#F5EFE3", ink: "#16324F", banner: "#1F5F9E" } as const;

export const providerColors = {
  google: { red: "#EA4335", yellow: "#FBBC05", green: "#34A853", blue: "#4285F4" },
  microsoft: { red: "#F25022", yellow: "#FFB900", green: "#7FBA00", blue: "#00A4EF" },
} as const;

export const radii = { checkbox: 8, tile: 12, field: 16, card: 24, sheet: 32, pill: 999 } as const;

export const sizes = {
  gutter: 16,
  icon: 20,
  badge: 24,
  chip: 36,
  tile: 40,
  target: 44,
  button: 54,
  row: 54,
  "row-tall": 60,
  fab: 64,
} as const;

/** Android ignores `fontWeight` for fonts loaded at run time, so each weight is its own family. */
export const fontFamilies = {
  regular: "Geist_400Regular",
  medium: "Geist_500Medium",
  semibold: "Geist_600SemiBold",
  bold: "Geist_700Bold",
  mono: "GeistMono_600SemiBold",
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  timer: { size: 72, lineHeight: 76, weight: "semibold", tracking: -2.5, maxScale: 1.2 },
  display: { size: 38, lineHeight: 42, weight: "bold", tracking: -1.3, maxScale: 1.3 },
  title: { size: 30, lineHeight: 36, weight: "bold", tracking: -0.9, maxScale: 1.4 },
  heading: { size: 22, lineHeight: 28, weight: "semibold", tracking: -0.5, maxScale: 1.7 },
  subheading: { size: 17, lineHeight: 22, weight: "semibold", tracking: -0.2, maxScale: 2 },
  item: { size: 16, lineHeight: 22, weight: "medium", tracking: 0, maxScale: 2 },
  body: { size: 16, lineHeight: 23, weight: "regular", tracking: 0, maxScale: 2 },
  subtitle: { size: 15, lineHeight: 20, weight: "regular", tracking: 0, maxScale: 2 },
  label: { size: 14, lineHeight: 20, weight: "medium", tracking: 0, maxScale: 2 },
  detail: { size: 13, lineHeight: 18, weight: "regular", tracking: 0, maxScale: 2 },
  badge: { size: 12, lineHeight: 16, weight: "semibold", tracking: 0, maxScale: 2 },
  micro: { size: 11, lineHeight: 14, weight: "medium", tracking: 0, maxScale: 1.3 },
} as const;

export type TextVariant = keyof typeof typography;

export const shadows = {
  fabGlow: `0 4px 22px ${colors.brand.solid}52`,
  raised: `0 -8px 24px ${colors.background.scrim}`,
} as const;

export const motion = {
  press: { durationMs: 100, scale: 0.97, opacity: 0.7 },
  toggle: { durationMs: 180 },
  enter: { durationMs: 240, rise: 8, staggerMs: 40 },
  sheet: { damping: 30, stiffness: 300, mass: 1 },
  pulse: { durationMs: 1200 },
  spin: { durationMs: 900 },
} as const;
