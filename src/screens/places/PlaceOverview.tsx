import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Banner } from '@/components/feedback/Banner';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { usePlaceActions } from '@/hooks/places/usePlaceActions';
import { PLACE_TYPE_LABELS } from '@/models/labels';
import type { Place } from '@/models/records';
import { useTheme } from '@/theme';
import { joinDetails } from '@/utils/text';

import { PLACE_TYPE_ICONS } from '../shared/recordIcons';

/** The blocks above the tabs of Place detail. */
export function PlaceOverview({ place }: { readonly place: Place }): ReactElement {
  const { sizes } = useTheme();
  const { restorePlace } = usePlaceActions(place);
  return (
    <>
      <DetailHeader
        leading={<IconTile {...PLACE_TYPE_ICONS[place.type]} shape="squircle" size={sizes.tileHero} />}
        title={place.name}
        subtitle={joinDetails([PLACE_TYPE_LABELS[place.type], place.address])}
      >
        {place.placeCode ? (
          <Text selectable variant="caption" tone="neutral">
            {`Place identifier ${place.placeCode}`}
          </Text>
        ) : null}
      </DetailHeader>
      {place.archived && (
        <Banner
          tone="accent"
          icon="archive-outline"
          title="Archived"
          body="This place stays in the register and takes no entries."
          actions={[{ label: 'Restore place', onPress: restorePlace }]}
        />
      )}
    </>
  );
}
