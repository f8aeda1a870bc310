import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme';
import { combineDayAndTime, type Timestamp } from '@/utils/dates';

import { type DateBounds, DateTimeButton } from './DateTimeButton';
import { Field, type FormFieldProps } from './Field';
import { useFormField } from './useFormField';

type Props = Omit<FormFieldProps, 'isOptional'> & DateBounds;

/** The value is a `Timestamp`, edited to the minute. The bounds limit the day only. */
export function DateTimeField({ name, label, hint, ...bounds }: Props): ReactElement {
  const styles = useStyles();
  const { value, error, setValue } = useFormField<Timestamp>(name);
  const date = new Date(value);
  return (
    <Field label={label} hint={hint} error={error}>
      <View role="group" aria-label={label} style={styles.row}>
        <DateTimeButton
          {...bounds}
          mode="date"
          label="Date"
          value={date}
          hasError={Boolean(error)}
          onChange={(day) => setValue(combineDayAndTime(day, date))}
          style={styles.date}
        />
        <DateTimeButton
          mode="time"
          label="Time"
          value={date}
          hasError={Boolean(error)}
          onChange={(time) => setValue(combineDayAndTime(date, time))}
          style={styles.time}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  date: { flexGrow: 20, maxWidth: '100%' },
  time: { flexGrow: 1 },
}));
