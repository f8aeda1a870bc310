import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ChoiceProps, ChoiceValue } from './choice';

// With fewer points of window width per label character, the labels only fit in the smaller type.
const MIN_WIDTH_PER_CHARACTER = 10;

type Props<Value extends ChoiceValue> = ChoiceProps<Value> & {
  /** `tablist` switches between views; `radiogroup` edits a value. */
  readonly role?: 'tablist' | 'radiogroup';
};

export function SegmentedControl<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  role = 'tablist',
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const characterCount = options.map((option) => option.label).join(' ').length;
  const isCompact = width / fontScale / characterCount < MIN_WIDTH_PER_CHARACTER;

  return (
    <View role={role} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            {...(role === 'tablist'
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isCompact ? 'badge' : 'labelStrong'}
                color={isSelected ? 'text' : 'textMuted'}
                style={!isSelected && styles.unselectedLabel}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fontFamilies, radii, shadows, sizes, spacing }) => ({
  // With large text the segments wrap onto a second line instead of being truncated.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xxs,
    borderRadius: sizes.control / 2,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, maxWidth: '100%', padding: spacing.xxs, borderRadius: radii.full },
  segment: {
    minHeight: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
  unselectedLabel: { fontFamily: fontFamilies.medium },
}));
