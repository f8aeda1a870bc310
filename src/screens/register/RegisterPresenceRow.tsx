import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconText } from '@/components/IconText';
import { ListRow } from '@/components/list/ListRow';
import { formatMicrochip } from '@/models/horse';
import type { PresentHorse } from '@/models/register/rows';
import { formatDate, formatDateTime } from '@/utils/dateFormat';

import { HorseAvatar } from '../shared/HorseAvatar';
import { NeedsReviewLine } from '../shared/NeedsReviewLine';
import { MOVEMENT_ICONS } from '../shared/recordIcons';

type Props = { readonly horse: PresentHorse; readonly needsReview: boolean };

export function RegisterPresenceRow({ horse, needsReview }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      hasChevron
      leading={<HorseAvatar horse={horse} />}
      title={horse.horseName}
      titleVariant="name"
      subtitle={horse.microchip ? formatMicrochip(horse.microchip) : horse.idNumber}
      onPress={() => navigation.navigate('HorseDetail', { horseId: horse.horseId })}
    >
      <IconText {...MOVEMENT_ICONS.entry}>Since {formatDate(horse.enteredAt)}</IconText>
      {horse.leftAt && <IconText {...MOVEMENT_ICONS.exit}>Left {formatDateTime(horse.leftAt)}</IconText>}
      {needsReview && <NeedsReviewLine />}
    </ListRow>
  );
}
