import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconText } from '@/components/IconText';
import { ListRow } from '@/components/list/ListRow';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import type { HorseSummary } from '@/models/horse';
import { MOVEMENT_TYPE_LABELS } from '@/models/labels';
import type { NextAct } from '@/models/planner/plannedAct';

import { getHorseStatusIcon } from './horseStatusIcon';
import { NextActLine } from '../planner/NextActLine';
import { HorseAvatar } from '../shared/HorseAvatar';
import { NeedsReviewLine } from '../shared/NeedsReviewLine';
import { MOVEMENT_ICONS } from '../shared/recordIcons';

type Props = {
  readonly horse: HorseSummary;
  /** Undefined when the horse is at no place. */
  readonly placeName: string | undefined;
  readonly nextAct: NextAct | undefined;
  readonly now: Date;
  readonly needsReview: boolean;
};

export const HorseListItem = memo(function HorseListItem({
  horse,
  placeName,
  nextAct,
  now,
  needsReview,
}: Props): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const mode = horse.currentPlaceId ? 'exit' : 'entry';
  const movementButton = (
    <Button
      icon={isNarrow ? undefined : MOVEMENT_ICONS[mode].icon}
      tone={MOVEMENT_ICONS[mode].tone}
      label={MOVEMENT_TYPE_LABELS[mode]}
      aria-label={`Record ${mode} for ${horse.name}`}
      variant="tonal"
      size="small"
      onPress={() => navigation.navigate('MovementForm', { horseIds: [horse.id], mode })}
    />
  );

  return (
    <ListRow
      title={horse.name}
      titleVariant="name"
      leading={<HorseAvatar horse={horse} size={isNarrow ? 'medium' : 'large'} />}
      action={horse.isDeceased ? null : movementButton}
      onPress={() => navigation.navigate('HorseDetail', { horseId: horse.id })}
    >
      <IconText {...getHorseStatusIcon(horse)} numberOfLines={1}>
        {horse.isDeceased ? 'Deceased' : (placeName ?? 'Not present')}
      </IconText>
      {!horse.isDeceased && <NextActLine act={nextAct} now={now} />}
      {needsReview && <NeedsReviewLine />}
    </ListRow>
  );
});
