import { useEffect, useRef, useState } from 'react';

/** The longest time between the two presses of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns true for `DOUBLE_TAP_INTERVAL_MS` after each new `content`, which is compared by identity. */
export function useIsNewlyShown(content: object): boolean {
  const [debouncedContent, setDebouncedContent] = useState<object>();

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedContent(content), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return content !== debouncedContent;
}

/**
 * Returns a function that runs an action unless it is the second press of a double tap. Use it where the
 * first press moves another control under the finger, such as the same button of the next row.
 */
export function useDoubleTapGuard(): (action: () => void) => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  return (action) => {
    if (timerRef.current !== undefined) return;
    timerRef.current = setTimeout(() => {
      timerRef.current = undefined;
    }, DOUBLE_TAP_INTERVAL_MS);
    action();
  };
}
