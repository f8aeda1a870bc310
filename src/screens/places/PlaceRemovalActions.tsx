import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { DeleteRow } from '@/components/list/DeleteRow';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { usePlaceActions } from '@/hooks/places/usePlaceActions';
import type { Place } from '@/models/records';
import type { StackNavigation } from '@/navigation/routes';
import { useGetPlaceUsageQuery } from '@/store/placesApi';

type Props = { readonly place: Place; readonly onDeleted: () => void };

/** The rows under the place form that archive, restore or delete the place. */
export function PlaceRemovalActions({ place, onDeleted }: Props): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  const { data: usage } = useGetPlaceUsageQuery(place.id);
  const { archivePlace, restorePlace, confirmDeletion } = usePlaceActions(place);
  const showPlace = (): void => navigation.popTo('PlaceDetail', { placeId: place.id });

  if (!usage) return null;
  return (
    <ListGroup>
      {place.archived ? (
        <ListRow
          title="Restore place"
          titleVariant="body"
          subtitle="It takes entries again."
          leading={<IconTile icon="archive-arrow-up-outline" tone="primary" />}
          onPress={restorePlace}
        />
      ) : (
        <ListRow
          title="Archive place"
          titleVariant="body"
          subtitle={
            usage.hasMovements
              ? 'A place with movements cannot be deleted. Archived, it stays in the register.'
              : 'It takes no entries until you restore it.'
          }
          leading={<IconTile icon="archive-outline" />}
          onPress={() => archivePlace(showPlace)}
        />
      )}
      {!usage.hasMovements && <DeleteRow label="Delete place" onPress={() => confirmDeletion(onDeleted)} />}
    </ListGroup>
  );
}
