import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, createThemedStyles, type Tone, TONES, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'surface' | 'text';

/** A button as data, for components that choose its appearance themselves. */
export type ButtonAction = {
  readonly label: string;
  readonly icon?: IconName;
  readonly onPress: () => void;
};

type Props = ButtonAction & {
  readonly variant?: ButtonVariant;
  readonly tone?: Tone;
  readonly size?: 'large' | 'small';
  /** Shows a spinner and ignores presses. */
  readonly isLoading?: boolean;
  readonly isDisabled?: boolean;
  readonly 'aria-label'?: string;
  readonly style?: StyleProp<ViewStyle>;
};

function getButtonColors(variant: ButtonVariant, tone: Tone): { fill: ColorName; content: ColorName } {
  switch (variant) {
    case 'filled':
      return { fill: TONES[tone].color, content: TONES[tone].onColor };
    case 'tonal':
      return { fill: TONES[tone].tint, content: TONES[tone].color };
    case 'surface':
      return { fill: 'surface', content: 'text' };
    case 'text':
      return { fill: 'transparent', content: TONES[tone].color };
  }
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'filled',
  tone = 'primary',
  size = 'large',
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, content } = getButtonColors(variant, tone);
  const isLarge = size === 'large';

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[content]} style={!isLarge && styles.smallSpinner} />
      )}
      {icon && !isLoading && <Icon name={icon} size={isLarge ? 'md' : 'sm'} color={content} />}
      <Text variant={isLarge ? 'button' : 'labelStrong'} color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ iconSizes, opacities, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    // Unlike a full radius, this keeps the corners clear of a label on two lines.
    borderRadius: sizes.button / 2,
  },
  large: { minHeight: sizes.button, gap: spacing.sm, paddingHorizontal: spacing.lg },
  small: { gap: spacing.iconGap, paddingHorizontal: spacing.card },
  // The smallest ActivityIndicator has the size of an `md` icon, and replaces an `sm` one here.
  smallSpinner: { width: iconSizes.sm, transform: [{ scale: iconSizes.xs / iconSizes.md }] },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));
