import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useHasLargeText } from '@/components/useHasLargeText';
import { MOVEMENT_REASON_LABELS, MOVEMENT_TYPE_LABELS } from '@/models/labels';
import type { RegisterMovement } from '@/models/register/rows';
import { createThemedStyles } from '@/theme';
import { formatDate, formatDayAndMonth, formatYear } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { NeedsReviewLine } from '../shared/NeedsReviewLine';
import { MOVEMENT_ICONS } from '../shared/recordIcons';

const DATE_COLUMN_WIDTH = 58;

type Props = { readonly movement: RegisterMovement; readonly needsReview: boolean };

export const RegisterMovementRow = memo(function RegisterMovementRow({
  movement,
  needsReview,
}: Props): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('MovementEdit', { movementId: movement.id })}
    >
      {!hasLargeText && (
        <View style={[styles.dateColumn, { minWidth: DATE_COLUMN_WIDTH * fontScale }]}>
          <Text variant="bodyStrong">{formatDayAndMonth(movement.at)}</Text>
          <Text variant="caption" tone="neutral">
            {formatYear(movement.at)}
          </Text>
        </View>
      )}
      <View style={styles.details}>
        {hasLargeText && <Text variant="caption">{formatDate(movement.at)}</Text>}
        <View style={!hasLargeText && styles.titleLine}>
          <Text variant="bodyStrong" style={styles.horseName}>
            {movement.horseName}
          </Text>
          <Badge label={MOVEMENT_TYPE_LABELS[movement.type]} {...MOVEMENT_ICONS[movement.type]} />
        </View>
        <Text variant="caption" tone="neutral">
          {joinDetails([MOVEMENT_REASON_LABELS[movement.reason], movement.counterpart])}
        </Text>
        {needsReview && <NeedsReviewLine />}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  dateColumn: { gap: spacing.xxs, paddingTop: spacing.xxs },
  details: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  horseName: { flexShrink: 1, paddingVertical: spacing.xxs },
}));
