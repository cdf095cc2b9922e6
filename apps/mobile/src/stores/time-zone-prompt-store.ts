import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { getUserId, useUserId } from "./session-store";

interface TimeZonePromptState {
  isHydrated: boolean;
  /** Only the last one is kept, so that a user who returns from a trip is asked again. */
  lastAnswer?: { userId: string | undefined; deviceTimeZone: string };
}

export const useTimeZonePromptStore = create<TimeZonePromptState>()(
  persist((): TimeZonePromptState => ({ isHydrated: false }), {
    name: "time-zone-prompt",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ lastAnswer }) => ({ lastAnswer }),
    onRehydrateStorage: () => markHydrated,
  }),
);

function markHydrated(): void {
  useTimeZonePromptStore.setState({ isHydrated: true });
}

/** Records that the user chose a time zone while the phone was in `deviceTimeZone`. */
export function markTimeZoneAnswered(deviceTimeZone: string): void {
  const userId = getUserId();
  useTimeZonePromptStore.setState({ lastAnswer: { userId, deviceTimeZone } });
}

export function useIsTimeZoneUnanswered(deviceTimeZone: string): boolean {
  const userId = useUserId();
  const { isHydrated, lastAnswer } = useTimeZonePromptStore();
  const isAnswered = lastAnswer?.deviceTimeZone === deviceTimeZone && lastAnswer.userId === userId;
  return isHydrated && !isAnswered;
}
