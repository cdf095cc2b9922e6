import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { colors, type TextVariant } from "~/theme/tokens";
import { AppText, TextSpan } from "./AppText";

/** `size` is the height of the mark itself; it has no padding. */
export function AppMark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="25 23 82 82">
        <Path
          d="M38 31h26a33 33 0 0 1 0 66H38"
          fill="none"
          stroke={colors.brand.solid}
          strokeWidth={16}
          strokeLinecap="round"
        />
        <Circle cx={47} cy={64} r={16} fill={colors.text.primary} />
      </Svg>
    </View>
  );
}

export function Wordmark({ variant }: { variant: TextVariant }) {
  return (
    <AppText variant={variant} weight="bold">
      Day<TextSpan tone="brand">catch</TextSpan>
    </AppText>
  );
}
