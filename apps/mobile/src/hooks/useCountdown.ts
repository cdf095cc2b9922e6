import { useEffect, useState } from "react";

const TICK_MS = 1000;

/** Counts down from mount in whole seconds. It reads the clock, since timers pause in the background. */
export function useCountdown(durationMs: number) {
  const [deadline, setDeadline] = useState(() => Date.now() + durationMs);
  const [remainingMs, setRemainingMs] = useState(durationMs);
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      setRemainingMs(Math.max(0, Math.round((deadline - Date.now()) / TICK_MS) * TICK_MS));
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  function restartCountdown() {
    setDeadline(Date.now() + durationMs);
    setRemainingMs(durationMs);
  }

  return { remainingMs, restartCountdown };
}
