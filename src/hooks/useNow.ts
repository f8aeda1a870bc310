import { useEffect, useState } from 'react';

import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the current time, refreshed every minute and on foreground, for labels such as "Overdue". */
export function useNow(): Date {
  const { appState } = useServices();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshNow = (): void => setNow(new Date());
    const timer = setInterval(refreshNow, REFRESH_INTERVAL_MS);
    const unsubscribe = appState.onForeground(refreshNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState]);

  return now;
}
