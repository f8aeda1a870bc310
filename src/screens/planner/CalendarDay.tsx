import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, MAX_BAR_FONT_SCALE } from '@/theme';
import { formatLongDate } from '@/utils/dateFormat';

const DOT_SIZE = 6;

export type DayMarking = NonNullable<CalendarProps['markedDates']>[string];

type Props = {
  readonly date?: DateData;
  readonly marking?: DayMarking;
  readonly onPress?: (date: DateData) => void;
};

export function CalendarDay({ date, marking = {}, onPress }: Props): ReactElement | null {
  const styles = useStyles();
  if (!date) return null;
  const { selected: isSelected = false, today: isToday, dots = [], accessibilityLabel } = marking;
  const unselectedColor = isToday ? 'primary' : 'text';

  return (
    <Touchable
      aria-label={[isToday && 'Today', formatLongDate(date.dateString), accessibilityLabel]
        .filter(Boolean)
        .join(', ')}
      aria-selected={isSelected}
      onPress={() => onPress?.(date)}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text
        variant={isSelected || isToday ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {date.day}
      </Text>
      <View style={styles.dots}>
        {dots.map(({ color }) => (
          <View key={color} style={[styles.dot, !isSelected && { backgroundColor: color }]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.xs,
    borderRadius: radii.input,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: spacing.xxs, height: DOT_SIZE },
  dot: { width: DOT_SIZE, borderRadius: radii.full, backgroundColor: colors.onPrimary },
}));
