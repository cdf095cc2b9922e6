import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Persisted, because the system may end the app while the user is in a browser or mail app. */
export const usePendingLinkStore = create<{ path: string | null }>()(
  persist((): { path: string | null } => ({ path: null }), {
    name: "pending-link",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** `path` is opened once the user has signed in and finished onboarding. */
export function setPendingLink(path: string | null): void {
  usePendingLinkStore.setState({ path });
}
