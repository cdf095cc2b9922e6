import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

import { colors } from "~/theme/tokens";

extend([a11yPlugin]);

const MINIMUM_CONTRAST = 4.5;
const LIGHTNESS_STEP = 0.02;
const TINT_OPACITY = 0.17;

/** Returns the opaque color of `color` at 17% over a card. */
export function getTintColor(color: string): string {
  const foreground = colord(color).toRgb();
  const background = colord(colors.background.panel).toRgb();
  const blendChannel = (channel: "r" | "g" | "b") =>
    foreground[channel] * TINT_OPACITY + background[channel] * (1 - TINT_OPACITY);
  return colord({ r: blendChannel("r"), g: blendChannel("g"), b: blendChannel("b") }).toHex();
}

/** Lightens a provider's calendar color until it is readable on a card and on its own tint. */
export function getReadableColor(providerColor: string): string {
  let color = colord(providerColor).alpha(1);
  while (color.contrast(getTintColor(color.toHex())) < MINIMUM_CONTRAST) {
    color = colord(color.lighten(LIGHTNESS_STEP).toHex());
  }
  return color.toHex();
}

export function setOpacity(color: string, opacity: number): string {
  return colord(color).alpha(opacity).toRgbString();
}
