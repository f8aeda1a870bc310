import {
  addMonths,
  eachDayOfInterval,
  endOfISOWeek,
  isSameMonth,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { createThemedStyles, MAX_BAR_FONT_SCALE } from '@/theme';
import { formatMonthAndYear, formatWeekdayInitial } from '@/utils/dateFormat';
import { toDateString, type DateString } from '@/utils/dates';

type Props = {
  readonly month: Date;
  readonly now: Date;
  readonly onSelectDay: (day: DateString) => void;
};

/** The month's name between its arrows, above the weekday initials from Monday. */
export function CalendarHeader({ month, now, onSelectDay }: Props): ReactElement {
  const styles = useStyles();
  const weekdays = eachDayOfInterval({ start: startOfISOWeek(month), end: endOfISOWeek(month) });
  const isCurrentMonth = isSameMonth(month, now);

  function selectMonth(date: Date): void {
    onSelectDay(toDateString(isSameMonth(date, now) ? now : startOfMonth(date)));
  }

  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => selectMonth(addMonths(month, -1))}
        />
        <Text
          role="heading"
          variant="name"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.cell, !isCurrentMonth && styles.offsetTitle]}
        >
          {formatMonthAndYear(month)}
        </Text>
        {!isCurrentMonth && (
          <IconButton
            icon="calendar-today"
            label="Go to today"
            color="primary"
            onPress={() => selectMonth(now)}
          />
        )}
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => selectMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekdays.map((weekday) => (
          <Text
            key={weekday.getDay()}
            variant="caption"
            tone="neutral"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.cell}
          >
            {formatWeekdayInitial(weekday)}
          </Text>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.xs },
  cell: { flex: 1 },
  // Keeps the title centred beside the extra button.
  offsetTitle: { marginLeft: sizes.touchTarget },
}));
