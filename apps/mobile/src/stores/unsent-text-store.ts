import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { getUserId, useUserId } from "./session-store";

interface UnsentText {
  userId?: string;
  text: string;
}

/** Persisted, because the system may end the app while the user copies text from another one. */
const useUnsentTextStore = create<UnsentText>()(
  persist((): UnsentText => ({ text: "" }), {
    name: "unsent-text",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Returns what the current user has typed in Text capture, and neither submitted nor discarded. */
export function useUnsentText(): string {
  const currentUserId = useUserId();
  return useUnsentTextStore(({ userId, text }) => (userId === currentUserId ? text : ""));
}

export function setUnsentText(text: string): void {
  useUnsentTextStore.setState({ userId: getUserId(), text });
}
