import { useEffect, useState } from "react";
import { MS_PER_SECOND } from "@/lib/time";

/** Returns the whole seconds left of `durationSec`, counted from the epoch time `startTimeMs`. */
export function useCountdown(startTimeMs: number, durationSec: number): number {
  const [currentTimeMs, setCurrentTimeMs] = useState(startTimeMs);
  const elapsedSec = Math.max(0, Math.floor((currentTimeMs - startTimeMs) / MS_PER_SECOND));
  const isRunning = elapsedSec < durationSec;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setCurrentTimeMs(Date.now()), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [isRunning]);

  return isRunning ? durationSec - elapsedSec : 0;
}
