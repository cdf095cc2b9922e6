import { GeistMono_600SemiBold } from "@expo-google-fonts/geist-mono/600SemiBold";
import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_500Medium } from "@expo-google-fonts/geist/500Medium";
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold";
import { Geist_700Bold } from "@expo-google-fonts/geist/700Bold";

import { fontFamilies } from "./tokens";

export const fontAssets = {
  [fontFamilies.regular]: Geist_400Regular,
  [fontFamilies.medium]: Geist_500Medium,
  [fontFamilies.semibold]: Geist_600SemiBold,
  [fontFamilies.bold]: Geist_700Bold,
  [fontFamilies.mono]: GeistMono_600SemiBold,
};
