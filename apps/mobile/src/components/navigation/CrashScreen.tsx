import type { ErrorBoundaryProps } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { View } from "react-native";

import { queryClient } from "~/api/query-client";
import { ActionButton } from "~/components/ui/ActionButton";
import { ScreenBackdrop } from "~/components/ui/ScreenBackdrop";
import { StateMessage } from "~/components/ui/StateMessage";

/** Renders outside `AppProviders`, so it cannot use `ScreenFrame`. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  function restartApp() {
    // Cached data that caused the error would cause it again.
    queryClient.clear();
    void retry();
  }

  return (
    <View className="flex-1 bg-canvas px-4">
      <ScreenBackdrop />
      <StateMessage
        icon={CircleAlert}
        tone="danger"
        title="Something went wrong"
        message="Your events and captures are safe."
      >
        <ActionButton label="Try again" onPress={restartApp} />
      </StateMessage>
    </View>
  );
}
