import { useEffect } from "react";

import { playHaptic, type HapticName } from "~/theme/haptics";

/** Plays the haptic each time `condition` becomes true, the first render included. */
export function useHapticWhen(condition: boolean, name: HapticName): void {
  useEffect(() => {
    if (condition) playHaptic(name);
  }, [condition, name]);
}
