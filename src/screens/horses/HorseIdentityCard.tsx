import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Column } from '@/components/layout/Column';
import { formatMicrochip } from '@/models/horse';
import type { Horse } from '@/models/records';
import { createThemedStyles } from '@/theme';
import { formatLongDate } from '@/utils/dateFormat';

export type ExpansionProps = {
  readonly isExpanded: boolean;
  readonly onChangeExpanded: (isExpanded: boolean) => void;
};

type Props = ExpansionProps & { readonly horse: Horse };

/** Shows the two identifiers. The other details are collapsed, to leave room for the horse's records. */
export function HorseIdentityCard({ horse, isExpanded, onChangeExpanded }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Column gap="sm" style={styles.values}>
        <View style={styles.identifiers}>
          <LabelledValue label="ID number" value={horse.idNumber} />
          <LabelledValue label="Microchip" value={horse.microchip && formatMicrochip(horse.microchip)} />
        </View>
        {isExpanded && (
          <>
            <LabelledValue label="Birth date" value={horse.birthDate && formatLongDate(horse.birthDate)} />
            <LabelledValue label="Colour" value={horse.colour} />
            <LabelledValue label="Owner" value={horse.ownerDetails} />
          </>
        )}
      </Column>
      <IconButton
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={isExpanded ? 'Fewer details' : 'More details'}
        color="textMuted"
        onPress={() => onChangeExpanded(!isExpanded)}
        style={styles.toggle}
      />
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
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  values: { flex: 1, paddingLeft: spacing.card, paddingVertical: spacing.md },
  identifiers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%', gap: spacing.xxs },
  toggle: { marginTop: spacing.sm },
}));
