import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { type Theme, useTheme } from '@/theme';

type Props = ViewProps & { readonly gap?: keyof Theme['spacing'] };

export function Column({ gap = 'md', style, ...viewProps }: Props): ReactElement {
  const { spacing } = useTheme();
  return <View {...viewProps} style={[{ gap: spacing[gap] }, style]} />;
}
