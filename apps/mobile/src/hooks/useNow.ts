import { useEffect, useState } from "react";

import { useOnForeground } from "~/device/useOnForeground";

const MINUTE_MS = 60_000;

/** Returns the current time, updated at the start of each minute and on foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useOnForeground(() => setNow(new Date()));

  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);

  return now;
}
