import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { View } from "react-native";

import { Icon } from "~/components/ui/Icon";
import { InitialsAvatar } from "~/components/ui/InitialsAvatar";
import { useMe } from "~/hooks/useMe";
import { colors } from "~/theme/tokens";

const AVATAR_SIZE = 72;

export interface PartnerAvatarsProps {
  /** Without it, the second avatar is a dashed placeholder. */
  partnerName?: string;
  isLinked?: boolean;
}

export function PartnerAvatars({ partnerName, isLinked = false }: PartnerAvatarsProps) {
  const displayName = useMe().data?.displayName ?? "";

  return (
    <View aria-hidden className="flex-row items-center justify-center gap-2">
      <InitialsAvatar name={displayName} size={AVATAR_SIZE} color={colors.brand.solid} />
      <View className="flex-row items-center gap-1.5">
        {isLinked ? (
          <>
            <Dots count={2} color={colors.brand.solid} />
            <Icon icon={ArrowLeftRight} tone="brand" />
            <Dots count={2} color={colors.brand.solid} />
          </>
        ) : (
          <Dots count={5} color={colors.text.tertiary} />
        )}
      </View>
      {partnerName === undefined ? (
        <View
          className="items-center justify-center rounded-pill border border-dashed border-input"
          style={{ width: AVATAR_SIZE, height: AVATAR_SIZE }}
        >
          <Icon icon={UserRoundPlus} size={26} tone="tertiary" />
        </View>
      ) : (
        <InitialsAvatar name={partnerName} size={AVATAR_SIZE} color={colors.calendar.violet} />
      )}
    </View>
  );
}

function Dots({ count, color }: { count: number; color: string }) {
  return Array.from({ length: count }, (_, index) => (
    <View key={index} className="size-1 rounded-pill" style={{ backgroundColor: color }} />
  ));
}
