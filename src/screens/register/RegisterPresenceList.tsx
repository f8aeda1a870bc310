import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useFlaggedHorseIds } from '@/hooks/horses/useFlaggedHorseIds';
import type { RegisterScope } from '@/models/register/filter';
import { formatPresenceTotal } from '@/models/register/text';
import { groupByPlace } from '@/selectors/registerOrder';
import { useListPlacesQuery } from '@/store/placesApi';
import { combineQueries } from '@/store/queryResult';
import { useListPresentHorsesQuery } from '@/store/registerApi';
import { formatLongDate } from '@/utils/dateFormat';

import { PlaceSectionList } from './PlaceSectionList';
import { RegisterPresenceRow } from './RegisterPresenceRow';
import { QueryBoundary } from '../shared/QueryBoundary';

type Props = {
  /** Covers one day. */
  readonly scope: RegisterScope;
  readonly onShowMovements: () => void;
};

export function RegisterPresenceList({ scope, onShowMovements }: Props): ReactElement {
  const query = combineQueries({ horses: useListPresentHorsesQuery(scope), places: useListPlacesQuery() });
  const flaggedHorseIds = useFlaggedHorseIds(query.data !== undefined);
  const location = scope.placeId ? 'this place' : 'your places';

  return (
    <QueryBoundary query={query}>
      {({ horses, places }) =>
        horses.length === 0 ? (
          <EmptyState
            illustration="search"
            title="No horses present"
            message={`The register shows no horse at ${location} on ${formatLongDate(scope.startAt)}.`}
            action={{ label: 'Show movements', onPress: onShowMovements }}
          />
        ) : (
          <PlaceSectionList
            groups={groupByPlace(horses, places)}
            formatTotal={({ rows }) => formatPresenceTotal(rows)}
            keyExtractor={(horse) => horse.horseId}
            renderRow={(horse) => (
              <RegisterPresenceRow horse={horse} needsReview={flaggedHorseIds.has(horse.horseId)} />
            )}
          />
        )
      }
    </QueryBoundary>
  );
}
