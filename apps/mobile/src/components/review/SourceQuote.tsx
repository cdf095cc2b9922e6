import { View } from "react-native";

import { AppText } from "~/components/ui/AppText";

/** The words of a capture that an event was read from. */
export function SourceQuote({ quote }: { quote: string }) {
  return (
    <View className="border-l-2 border-input pl-2">
      <AppText variant="detail" tone="secondary" numberOfLines={3}>
        “{quote.replace(/\s+/g, " ")}”
      </AppText>
    </View>
  );
}
