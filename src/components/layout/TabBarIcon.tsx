import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { Icon, type IconName } from '../Icon';

type Props = { readonly icon: IconName; readonly isFocused: boolean };

export function TabBarIcon({ icon, isFocused }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pill, isFocused && styles.focused]}>
      <Icon name={icon} tone={isFocused ? 'primary' : 'neutral'} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  pill: {
    width: sizes.tabPillWidth,
    height: sizes.tabPillHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  focused: { backgroundColor: colors.primaryTint },
}));
