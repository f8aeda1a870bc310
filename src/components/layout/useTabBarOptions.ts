import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme';

/** The `screenOptions` that style the bottom tab bar around `TabBarIcon`. */
export function useTabBarOptions(): BottomTabNavigationOptions {
  const { colors, sizes, spacing, typography } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarLabelPosition: 'below-icon',
    // Five labels only fit at their normal size.
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: sizes.tabBar + insets.bottom, paddingTop: spacing.xxs },
    tabBarIconStyle: { width: sizes.tabPillWidth, height: sizes.tabPillHeight },
    tabBarLabelStyle: { ...typography.tabLabel, marginTop: spacing.xxs },
  };
}
