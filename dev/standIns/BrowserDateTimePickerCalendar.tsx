import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import type { DateBounds } from '@/components/form/DateTimeButton';
import { createThemedStyles } from '@/theme';
import {
  formatLongDate,
  formatMonth,
  formatMonthAndYear,
  formatWeekdayInitial,
  formatYear,
} from '@/utils/dateFormat';
import {
  addMonths,
  clamp,
  eachDayOfInterval,
  eachMonthOfInterval,
  eachYearOfInterval,
  endOfDay,
  endOfISOWeek,
  endOfMonth,
  endOfYear,
  getISODay,
  isSameDay,
  isSameMonth,
  isSameYear,
  setMonth,
  setYear,
  startOfISOWeek,
  startOfMonth,
  startOfYear,
} from 'date-fns';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BrowserDateTimePickerGrid, type GridProps } from './BrowserDateTimePickerGrid';

const DEFAULT_MINIMUM_DATE = new Date(1980, 0, 1);
const DEFAULT_MAXIMUM_DATE = new Date(new Date().getFullYear() + 10, 11, 31);
// The header, the weekday initials and six weeks, so that the sheet keeps its height from month to month.
const CALENDAR_HEIGHT = 352;

type Props = DateBounds & { readonly value: Date; readonly onChange: (value: Date) => void };
type Unit = 'day' | 'month' | 'year';

export function BrowserDateTimePickerCalendar({
  value,
  onChange,
  minimumDate = DEFAULT_MINIMUM_DATE,
  maximumDate = DEFAULT_MAXIMUM_DATE,
}: Props): ReactElement {
  const styles = useStyles();
  const [unit, setUnit] = useState<Unit>('day');

  function selectDate(date: Date, nextUnit: Unit = 'day'): void {
    onChange(clamp(date, { start: minimumDate, end: maximumDate }));
    setUnit(nextUnit);
  }

  const gridBuilders: Record<Unit, () => GridProps> = {
    day: () => ({
      columnCount: 7,
      columnTitles: eachDayOfInterval({ start: startOfISOWeek(value), end: endOfISOWeek(value) }).map(
        formatWeekdayInitial,
      ),
      offset: getISODay(startOfMonth(value)) - 1,
      cells: eachDayOfInterval({ start: startOfMonth(value), end: endOfMonth(value) }).map((day) => ({
        text: String(day.getDate()),
        label: formatLongDate(day),
        isSelected: isSameDay(day, value),
        isDisabled: endOfDay(day) < minimumDate || day > maximumDate,
        onPress: () => selectDate(day),
      })),
    }),
    month: () => ({
      columnCount: 3,
      cells: eachMonthOfInterval({ start: startOfYear(value), end: endOfYear(value) }).map((month) => ({
        text: formatMonth(month),
        isSelected: isSameMonth(month, value),
        isDisabled: endOfMonth(month) < minimumDate || month > maximumDate,
        onPress: () => selectDate(setMonth(value, month.getMonth())),
      })),
    }),
    year: () => ({
      columnCount: 5,
      cells: eachYearOfInterval({ start: maximumDate, end: minimumDate }).map((year) => ({
        text: formatYear(year),
        isSelected: isSameYear(year, value),
        onPress: () => selectDate(setYear(value, year.getFullYear()), 'month'),
      })),
    }),
  };

  return (
    <Card style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={isSameMonth(value, minimumDate)}
          onPress={() => selectDate(addMonths(value, -1))}
        />
        <Chip
          hasDropdown
          aria-label="Choose year and month"
          label={formatMonthAndYear(value)}
          onPress={() => setUnit(unit === 'year' ? 'day' : 'year')}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={isSameMonth(value, maximumDate)}
          onPress={() => selectDate(addMonths(value, 1))}
        />
      </View>
      <BrowserDateTimePickerGrid {...gridBuilders[unit]()} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  calendar: { minHeight: CALENDAR_HEIGHT },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
}));
