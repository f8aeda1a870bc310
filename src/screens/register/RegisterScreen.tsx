import type { ReactElement } from 'react';

import { ChipRow } from '@/components/ChipRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column } from '@/components/layout/Column';
import { useRegisterFilter } from '@/hooks/register/useRegisterFilter';
import { createThemedStyles } from '@/theme';

import { DayFilter } from './DayFilter';
import { ExportButton } from './ExportButton';
import { PeriodFilter } from './PeriodFilter';
import { PlaceFilter } from './PlaceFilter';
import { RegisterMovementList } from './RegisterMovementList';
import { RegisterPresenceList } from './RegisterPresenceList';
import { TabScreen } from '../shared/TabScreen';

const VIEW_OPTIONS = [
  { value: 'movements', label: 'Movements' },
  { value: 'presence', label: 'Present on a date' },
] as const;

export function RegisterScreen(): ReactElement {
  const styles = useStyles();
  const { view, period, day, places, place, filter, scope, updateSelection } = useRegisterFilter();
  // A new key returns the list to its top and discards the rows of the previous filter.
  const listKey = JSON.stringify(scope);

  return (
    <TabScreen title="Register" action={<ExportButton filter={filter} place={place} />}>
      <Column gap="sm" style={styles.controls}>
        <SegmentedControl
          label="Register view"
          options={VIEW_OPTIONS}
          value={view}
          onChange={(value) => updateSelection({ view: value })}
        />
        <ChipRow isScrollable>
          <PlaceFilter places={places} place={place} onChange={(placeId) => updateSelection({ placeId })} />
          {view === 'movements' ? (
            <PeriodFilter
              period={period}
              dateRange={filter}
              onChange={(value) => updateSelection({ period: value })}
            />
          ) : (
            <DayFilter day={day} onChange={(value) => updateSelection({ day: value })} />
          )}
        </ChipRow>
      </Column>
      {view === 'movements' ? (
        <RegisterMovementList
          key={listKey}
          scope={scope}
          isFiltered={place !== undefined || period !== 'all'}
          onClearFilters={() => updateSelection({ placeId: null, period: 'all' })}
        />
      ) : (
        <RegisterPresenceList
          key={listKey}
          scope={scope}
          onShowMovements={() => updateSelection({ view: 'movements' })}
        />
      )}
    </TabScreen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
}));
