import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorName, createThemedStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

type Props = {
  readonly icon: IconName;
  /** The accessible name. The badge is not read out, so include its count. */
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: 'plain' | 'filled';
  readonly color?: ColorName;
  readonly badgeCount?: number;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'onPrimary' : 'text',
  badgeCount = 0,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'filled' && styles.filled, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" color="surface" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  filled: { backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xxs,
    minWidth: sizes.countBadge,
    height: sizes.countBadge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
}));
