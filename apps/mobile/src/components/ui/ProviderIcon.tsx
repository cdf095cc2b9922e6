import Smartphone from "lucide-react-native/icons/smartphone";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { providerColors, sizes } from "~/theme/tokens";
import { Icon } from "./Icon";

interface ProviderIconProps {
  provider: "google" | "microsoft" | "device";
  size?: number;
}

export function ProviderIcon({ provider, size = sizes.icon }: ProviderIconProps) {
  if (provider === "device") return <Icon icon={Smartphone} size={size} />;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 20 20" fill="none">
        {provider === "google" ? <GoogleMark /> : <MicrosoftMark />}
      </Svg>
    </View>
  );
}

function GoogleMark() {
  const { red, yellow, green, blue } = providerColors.google;
  return (
    <>
      <Path d="M16.5 3.07A9.5 9.5 0 0 0 1.46 5.84l3.14 2.4a5.68 5.68 0 0 1 9.2-2.46z" fill={red} />
      <Path d="M1.46 5.84a9.5 9.5 0 0 0 0 8.32l3.14-2.4a5.68 5.68 0 0 1 0-3.52z" fill={yellow} />
      <Path
        d="M1.46 14.16a9.5 9.5 0 0 0 14.83 2.96l-3.03-2.47a5.68 5.68 0 0 1-8.66-2.89z"
        fill={green}
      />
      <Path
        d="M16.29 17.12a9.5 9.5 0 0 0 3.04-8.92H10v3.7h5.35a5.68 5.68 0 0 1-2.09 2.75z"
        fill={blue}
      />
    </>
  );
}

function MicrosoftMark() {
  const { red, yellow, green, blue } = providerColors.microsoft;
  return (
    <>
      <Path d="M1.5 1.5h8v8h-8z" fill={red} />
      <Path d="M10.5 1.5h8v8h-8z" fill={green} />
      <Path d="M1.5 10.5h8v8h-8z" fill={blue} />
      <Path d="M10.5 10.5h8v8h-8z" fill={yellow} />
    </>
  );
}
