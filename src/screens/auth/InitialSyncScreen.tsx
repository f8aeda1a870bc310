import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { selectPulledCount } from '@/store/syncActivitySlice';
import { formatCount } from '@/utils/text';

export function InitialSyncScreen(): ReactElement {
  const pulledCount = useSelector(selectPulledCount);
  return (
    <Screen>
      <EmptyState
        illustration="register"
        title="Fetching your register"
        message={`${formatCount(pulledCount, 'record')} so far`}
      />
    </Screen>
  );
}
