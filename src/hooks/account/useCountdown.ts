import { useEffect, useState } from 'react';

interface Countdown {
  readonly remainingSeconds: number;
  readonly restartCountdown: () => void;
}

/** Counts down from the first render. It reads the clock, because timers stop in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setElapsedSeconds(Math.round((Date.now() - startedAtMs) / 1000)), 1000);
    return () => clearInterval(timer);
  }, [isRunning, startedAtMs]);

  return {
    remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds),
    restartCountdown: () => {
      setStartedAtMs(Date.now());
      setElapsedSeconds(0);
    },
  };
}
