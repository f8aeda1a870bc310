import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

type Props = { readonly size: number; readonly backgroundColor: string; readonly children: ReactNode };

/** Clips a decorative picture to a circle. */
export function CircleClip({ size, backgroundColor, children }: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 2, overflow: 'hidden', backgroundColor }}
    >
      {children}
    </View>
  );
}
