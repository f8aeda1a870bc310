import { useState } from 'react';

import type { Place } from '@/models/records';
import {
  type Period,
  type RegisterFilter,
  type RegisterScope,
  resolvePeriod,
  resolveScope,
} from '@/models/register/filter';
import { useListPlacesQuery } from '@/store/placesApi';
import { type DateString, toDateString } from '@/utils/dates';

import { useNow } from '../useNow';

interface Selection {
  readonly view: 'movements' | 'presence';
  readonly placeId: string | null;
  /** Applies to the movements view. */
  readonly period: Period;
  /** Applies to the presence view. Null follows the current day. */
  readonly day: DateString | null;
}

export interface RegisterFilterState extends Pick<Selection, 'view' | 'period'> {
  readonly day: DateString;
  readonly places: readonly Place[];
  /** Undefined when every place is selected. */
  readonly place: Place | undefined;
  /** What the current view shows, and therefore what an export covers. */
  readonly filter: RegisterFilter;
  readonly scope: RegisterScope;
  readonly updateSelection: (changes: Partial<Selection>) => void;
}

const INITIAL_SELECTION: Selection = { view: 'movements', placeId: null, period: 'all', day: null };

export function useRegisterFilter(): RegisterFilterState {
  const now = useNow();
  const { data: places = [] } = useListPlacesQuery();
  const [selection, setSelection] = useState(INITIAL_SELECTION);

  const { view, period } = selection;
  const day = selection.day ?? toDateString(now);
  // Looked up on each render, so that deleting the selected place clears the filter.
  const place = places.find(({ id }) => id === selection.placeId);
  const dateRange = view === 'presence' ? { startDate: day, endDate: day } : resolvePeriod(period, now);
  const filter = { placeId: place?.id ?? null, ...dateRange };

  return {
    view,
    period,
    day,
    places,
    place,
    filter,
    scope: resolveScope(filter, now),
    updateSelection: (changes) => setSelection((current) => ({ ...current, ...changes })),
  };
}
