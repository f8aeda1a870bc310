import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { TileButtonRow } from '@/components/TileButtonRow';
import { Banner } from '@/components/feedback/Banner';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { useNow } from '@/hooks/useNow';
import type { HorseWithStatus } from '@/models/horse';
import { describeHorse } from '@/selectors/horseDescription';
import { describePresence } from '@/selectors/horseStatusText';
import { useListPlacesQuery } from '@/store/placesApi';

import { DuplicateMicrochipBanner } from './DuplicateMicrochipBanner';
import { HorseIdentityCard, type ExpansionProps } from './HorseIdentityCard';
import { getHorseStatusIcon } from './horseStatusIcon';
import { HorseAvatar } from '../shared/HorseAvatar';
import { MOVEMENT_ICONS } from '../shared/recordIcons';

const MOVEMENT_ACTIONS = [
  { mode: 'entry', label: 'Record entry' },
  { mode: 'exit', label: 'Record exit' },
  { mode: 'move', label: 'Move' },
] as const;

type Props = ExpansionProps & { readonly horse: HorseWithStatus };

/** The blocks above the tabs of Horse detail. */
export function HorseOverview({ horse, ...expansionProps }: Props): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { data: places } = useListPlacesQuery();

  return (
    <>
      <DetailHeader
        leading={<HorseAvatar horse={horse} size="hero" />}
        title={horse.name}
        subtitle={describeHorse(horse, now)}
      >
        {places && <Badge {...getHorseStatusIcon(horse)} label={describePresence(horse, places, now)} />}
      </DetailHeader>
      <HorseIdentityCard {...expansionProps} horse={horse} />
      <DuplicateMicrochipBanner horse={horse} />
      {horse.isDeceased ? (
        <Banner
          tone="neutral"
          icon="book-open-outline"
          title="Kept in the register"
          body="If the death was recorded by mistake, open it under Movements, then change its reason or delete it."
        />
      ) : (
        <TileButtonRow
          actions={MOVEMENT_ACTIONS.map(({ mode, label }) => ({
            ...MOVEMENT_ICONS[mode],
            label,
            onPress: () => navigation.navigate('MovementForm', { horseIds: [horse.id], mode }),
          }))}
        />
      )}
    </>
  );
}
