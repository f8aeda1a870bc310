import { createContext, type Dispatch, type SetStateAction, useContext, useEffect, useId } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The y coordinate at which a screen's content ends and its footer, the tab bar or the keyboard begins. */
export type SnackbarBoundary = { readonly screenId: string; readonly y?: number };

export const SnackbarBoundariesContext = createContext<Dispatch<
  SetStateAction<readonly SnackbarBoundary[]>
> | null>(null);

/** Registers a screen with `SnackbarProvider`, and returns the `onLayout` handler for its content view. */
export function useSnackbarBoundary(): (event: LayoutChangeEvent) => void {
  const setBoundaries = useContext(SnackbarBoundariesContext);
  const screenId = useId();

  useEffect(() => {
    setBoundaries?.((boundaries) => [...boundaries, { screenId }]);
    return () =>
      setBoundaries?.((boundaries) => boundaries.filter((boundary) => boundary.screenId !== screenId));
  }, [screenId, setBoundaries]);

  return ({ nativeEvent: { layout } }) => {
    // A hidden screen has an empty layout.
    if (layout.height === 0) return;
    const y = layout.y + layout.height;
    setBoundaries?.((boundaries) =>
      boundaries.map((boundary) => (boundary.screenId === screenId ? { screenId, y } : boundary)),
    );
  };
}
