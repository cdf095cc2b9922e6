import { View } from "react-native";

import { AppMark, Wordmark } from "~/components/ui/AppMark";
import { DottedRings } from "~/components/ui/DottedRings";
import { ScreenBackdrop } from "~/components/ui/ScreenBackdrop";

export function LaunchScreen() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Daycatch"
      className="absolute inset-0 items-center justify-center gap-2 bg-canvas"
    >
      <ScreenBackdrop />
      <DottedRings>
        <AppMark size={76} />
      </DottedRings>
      <Wordmark variant="display" />
    </View>
  );
}
