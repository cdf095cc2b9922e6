import { useState } from "react";
import { RefreshControl } from "react-native";

import { colors } from "~/theme/tokens";
import { useIsOnline } from "./useIsOnline";

/** Returns the `refreshControl` of a list. It spins for the user's pull only, not for a refetch. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      // A refetch stays pending for as long as the device is offline.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.brand.solid}
      colors={[colors.brand.solid]}
      progressBackgroundColor={colors.background.control}
    />
  );
}
