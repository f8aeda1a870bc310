import { useWindowDimensions } from 'react-native';

// The narrowest window, in points at the normal font scale, that fits text beside a picture and a button.
const MIN_SCALED_WIDTH = 280;

/** True when the system font scale leaves too little room, so that rows should stack their parts. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
