import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from './useTheme';

export function useNavigationTheme(): NavigationTheme {
  const { scheme, colors, fontFamilies } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
      fonts: {
        regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
        medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
        bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
        heavy: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
      },
    }),
    [scheme, colors, fontFamilies],
  );
}
