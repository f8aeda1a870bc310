import { vi } from 'vitest';

/** Moves `Date` forward and leaves the timers real. */
export function advanceClock({ minutes }: { minutes: number }) {
  vi.setSystemTime(Date.now() + minutes * 60_000);
}
