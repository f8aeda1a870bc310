import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatMicrochip } from '@/models/horse';
import type { Horse } from '@/models/records';
import { createThemedStyles } from '@/theme';

export function HorseIdentityCard({ horse }: { readonly horse: Horse }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <LabelledValue label="ID number" value={horse.idNumber} />
        <LabelledValue label="Microchip" value={horse.microchip && formatMicrochip(horse.microchip)} />
      </View>
      {horse.ownerDetails ? <LabelledValue label="Owner" value={horse.ownerDetails} /> : null}
    </Card>
  );
}

type LabelledValueProps = { readonly label: string; readonly value: string | null };

function LabelledValue({ label, value }: LabelledValueProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.cell}>
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
      <Text selectable variant={value ? 'captionStrong' : 'caption'}>
        {value ?? 'Not recorded'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingHorizontal: spacing.card, paddingVertical: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%', gap: spacing.xxs },
}));
