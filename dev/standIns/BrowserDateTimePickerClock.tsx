import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { formatTime } from '@/utils/dateFormat';
import { getHours, getMinutes, setHours, setMinutes } from 'date-fns';
import { type ReactElement, useState } from 'react';

import { BrowserDateTimePickerGrid } from './BrowserDateTimePickerGrid';

const UNITS = {
  Hour: { count: 24, columnCount: 6, getAmount: getHours, setAmount: setHours },
  Minute: { count: 60, columnCount: 10, getAmount: getMinutes, setAmount: setMinutes },
};
const UNIT_OPTIONS = (['Hour', 'Minute'] as const).map((unit) => ({ value: unit, label: unit }));

type Props = { readonly value: Date; readonly onChange: (value: Date) => void };

export function BrowserDateTimePickerClock({ value, onChange }: Props): ReactElement {
  const [unit, setUnit] = useState<keyof typeof UNITS>('Hour');
  const { count, columnCount, getAmount, setAmount } = UNITS[unit];

  const cells = Array.from({ length: count }, (_, amount) => {
    const text = String(amount).padStart(2, '0');
    return {
      text,
      label: `${unit} ${text}`,
      isSelected: amount === getAmount(value),
      onPress: () => {
        onChange(setAmount(value, amount));
        setUnit('Minute');
      },
    };
  });

  return (
    <>
      <Text variant="display" align="center">
        {formatTime(value)}
      </Text>
      <SegmentedControl label="Part of the time" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      <Card>
        <BrowserDateTimePickerGrid columnCount={columnCount} cells={cells} />
      </Card>
    </>
  );
}
