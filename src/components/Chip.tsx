import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme';

import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = ButtonAction & {
  readonly isSelected?: boolean;
  /** Adds a chevron, for a chip that opens a sheet. */
  readonly hasDropdown?: boolean;
  readonly role?: 'button' | 'radio' | 'checkbox';
  readonly 'aria-label'?: string;
};

export function Chip({
  label,
  icon,
  onPress,
  isSelected = false,
  hasDropdown = false,
  role = 'button',
  'aria-label': ariaLabel,
}: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasDropdown && <Icon name="chevron-down" size="sm" color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  target: { maxWidth: '100%', paddingVertical: spacing.xxs, borderRadius: radii.full },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.iconGap,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
