import { useRouter } from "expo-router";

import { useHomePath } from "./useHomePath";

/** Returns a function that goes back, or to the first screen when a deep link left no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  const homePath = useHomePath();
  return () => (router.canGoBack() ? router.back() : router.replace(homePath));
}
