import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useFlaggedHorseIds } from '@/hooks/horses/useFlaggedHorseIds';
import { useRegisterMovements } from '@/hooks/register/useRegisterMovements';
import type { RegisterScope } from '@/models/register/filter';
import { useCountMovementsByPlaceQuery } from '@/store/registerApi';
import { formatCount } from '@/utils/text';

import { PlaceSectionList } from './PlaceSectionList';
import { RegisterMovementRow } from './RegisterMovementRow';
import { QueryBoundary } from '../shared/QueryBoundary';

type Props = {
  readonly scope: RegisterScope;
  readonly isFiltered: boolean;
  readonly onClearFilters: () => void;
};

export function RegisterMovementList({ scope, isFiltered, onClearFilters }: Props): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const query = useRegisterMovements(scope);
  const isLoaded = query.data !== undefined;
  const flaggedHorseIds = useFlaggedHorseIds(isLoaded);
  // Counting visits every movement, so it must delay neither the first rows nor another screen's queries.
  const { data: counts } = useCountMovementsByPlaceQuery(scope, { skip: !isLoaded || !isFocused });

  const emptyState = isFiltered ? (
    <EmptyState
      illustration="search"
      title="No movements found"
      message="Try another place or other dates."
      action={{ label: 'Clear filters', onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      illustration="register"
      title="No movements yet"
      message="Every entry and exit you record is listed here, ready for an inspection."
      action={{ label: 'Go to Horses', onPress: () => navigation.navigate('Tabs', { screen: 'Horses' }) }}
    />
  );

  return (
    <QueryBoundary query={query}>
      {(groups) =>
        groups.length === 0 ? (
          emptyState
        ) : (
          <PlaceSectionList
            groups={groups}
            formatTotal={({ place, rows }) =>
              counts && formatCount(counts[place.id] ?? rows.length, 'movement')
            }
            {...query.pagingProps}
            renderRow={(movement) => (
              <RegisterMovementRow movement={movement} needsReview={flaggedHorseIds.has(movement.horseId)} />
            )}
          />
        )
      }
    </QueryBoundary>
  );
}
