import User from "lucide-react-native/icons/user-round";
import { View } from "react-native";

import { colors, sizes } from "~/theme/tokens";
import { getTintColor, setOpacity } from "~/utils/colors";
import { extractInitials } from "~/utils/text";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface InitialsAvatarProps {
  name: string;
  size?: number;
  /** Tints the avatar, which is neutral without it. */
  color?: string;
}

export function InitialsAvatar({ name, size = sizes.target, color }: InitialsAvatarProps) {
  const initials = extractInitials(name);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-pill border"
      style={{
        width: size,
        height: size,
        backgroundColor: color ? getTintColor(color) : colors.background.control,
        borderColor: color ? setOpacity(color, 0.45) : colors.border.raised,
      }}
    >
      {initials ? (
        <AppText
          variant={size > sizes.button ? "heading" : "label"}
          weight="semibold"
          allowFontScaling={false}
          style={{ color: color ?? colors.text.primary }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon icon={User} tone="secondary" color={color} />
      )}
    </View>
  );
}
