import { startOfMonth } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { Card } from '@/components/Card';
import type { Occurrence } from '@/selectors/plannerSections';
import { createThemedStyles, TONES, useTheme, type Theme } from '@/theme';
import { parseDateString, toDateString, type DateString } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { CalendarDay, type DayMarking } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';
import { getActTone } from './actAppearance';

const MONDAY = 1;
const MAX_DOT_COUNT = 3;
// The library reads its theme only on mount, so the card and the days supply every colour.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

type Props = {
  readonly selectedDay: DateString;
  readonly occurrencesByDay: ReadonlyMap<DateString, readonly Occurrence[]>;
  readonly now: Date;
  readonly onSelectDay: (day: DateString) => void;
};

/** The month of `selectedDay`, with a dot for each kind of act that is due on a day. */
export function MonthCalendar({ selectedDay, occurrencesByDay, now, onSelectDay }: Props): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const month = startOfMonth(parseDateString(selectedDay));
  const today = toDateString(now);

  const markings: Record<DateString, DayMarking> = {};
  for (const [day, acts] of occurrencesByDay) markings[day] = buildMarking(acts, now, theme);
  markings[today] = { ...markings[today], today: true };
  markings[selectedDay] = { ...markings[selectedDay], selected: true };

  return (
    <Card style={[styles.card, getCardInsets(width, theme)]}>
      <CalendarHeader month={month} now={now} onSelectDay={onSelectDay} />
      <Calendar
        initialDate={toDateString(month)}
        firstDay={MONDAY}
        hideExtraDays
        disableMonthChange
        markedDates={markings}
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        onDayPress={({ dateString }) => onSelectDay(dateString)}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </Card>
  );
}

// The library's own header has English names and unlabelled arrows.
function EmptyHeader(): null {
  return null;
}

function buildMarking(acts: readonly Occurrence[], now: Date, { colors }: Theme): DayMarking {
  const tones = [...new Set(acts.map((act) => getActTone(act, now)))];
  return {
    dots: tones.slice(0, MAX_DOT_COUNT).map((tone) => ({ color: colors[TONES[tone].color] })),
    accessibilityLabel: `${formatCount(acts.length, 'act')}${tones.includes('danger') ? ', overdue' : ''}`,
  };
}

/** On a narrow screen the card extends into the margins, so that each day keeps a full touch target. */
function getCardInsets(windowWidth: number, { sizes, spacing }: Theme): ViewStyle {
  const spareWidth = (windowWidth - daysInWeek * sizes.touchTarget) / 2 - spacing.screen - sizes.border;
  return spareWidth < 0
    ? { marginHorizontal: spareWidth }
    : { paddingHorizontal: Math.min(spareWidth, spacing.sm) };
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  calendar: { paddingLeft: 0, paddingRight: 0 },
}));
