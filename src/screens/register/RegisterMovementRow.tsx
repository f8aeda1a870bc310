import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { ListRow } from '@/components/list/ListRow';
import { useHasLargeText } from '@/components/useHasLargeText';
import { MOVEMENT_REASON_LABELS, MOVEMENT_TYPE_LABELS } from '@/models/labels';
import type { RegisterMovement } from '@/models/register/rows';
import { formatDate, formatDayAndMonth, formatYear } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { NeedsReviewLine } from './NeedsReviewLine';
import { MOVEMENT_ICONS } from '../shared/recordIcons';

const DATE_COLUMN_WIDTH = 58;

type Props = { readonly movement: RegisterMovement; readonly needsReview: boolean };

export const RegisterMovementRow = memo(function RegisterMovementRow({
  movement,
  needsReview,
}: Props): ReactElement {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { fontScale } = useWindowDimensions();

  const badge = <Badge label={MOVEMENT_TYPE_LABELS[movement.type]} {...MOVEMENT_ICONS[movement.type]} />;
  const dateColumn = (
    <View style={{ minWidth: DATE_COLUMN_WIDTH * fontScale }}>
      <Text variant="bodyStrong">{formatDayAndMonth(movement.at)}</Text>
      <Text variant="caption" tone="neutral">
        {formatYear(movement.at)}
      </Text>
    </View>
  );

  return (
    <ListRow
      {...(hasLargeText ? { overline: formatDate(movement.at) } : { leading: dateColumn, trailing: badge })}
      title={movement.horseName}
      subtitle={joinDetails([MOVEMENT_REASON_LABELS[movement.reason], movement.counterpart])}
      onPress={() => navigation.navigate('MovementEdit', { movementId: movement.id })}
    >
      {needsReview && <NeedsReviewLine />}
      {hasLargeText && badge}
    </ListRow>
  );
});
