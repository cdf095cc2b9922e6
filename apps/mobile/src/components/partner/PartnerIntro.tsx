import { View } from "react-native";

import { AppText } from "~/components/ui/AppText";
import { EnterView } from "~/components/ui/EnterView";
import { PartnerAvatars, type PartnerAvatarsProps } from "./PartnerAvatars";

interface PartnerIntroProps extends PartnerAvatarsProps {
  title: string;
  message: string | null;
}

export function PartnerIntro({ title, message, ...avatarProps }: PartnerIntroProps) {
  return (
    <EnterView>
      <View className="items-center gap-5 pb-1 pt-3">
        <PartnerAvatars {...avatarProps} />
        <View className="w-full max-w-[300px] gap-1.5">
          <AppText role="heading" variant="heading" className="text-center">
            {title}
          </AppText>
          {message !== null && (
            <AppText tone="secondary" className="text-center">
              {message}
            </AppText>
          )}
        </View>
      </View>
    </EnterView>
  );
}
