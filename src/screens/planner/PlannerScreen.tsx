import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Column } from '@/components/layout/Column';
import { useNow } from '@/hooks/useNow';
import { useHasPlannedActsQuery } from '@/store/plannedActsApi';
import { toDateString, type DateString } from '@/utils/dates';

import { ListView } from './ListView';
import { MonthView } from './MonthView';
import { ReminderPermissionPrompt } from './ReminderPermissionPrompt';
import { QueryBoundary } from '../shared/QueryBoundary';
import { TabScreen } from '../shared/TabScreen';

const VIEW_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'list', label: 'List' },
] as const;

export function PlannerScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const [view, setView] = useState<'month' | 'list'>('month');
  // Until a day is picked, the selection follows the current date.
  const [pickedDay, setPickedDay] = useState<DateString | null>(null);
  const selectedDay = pickedDay ?? toDateString(now);
  const query = useHasPlannedActsQuery();
  const hasActs = query.data ?? false;
  const addAction = {
    label: 'Plan an act',
    icon: 'plus',
    onPress: () =>
      navigation.navigate('PlannedActForm', hasActs && view === 'month' ? { day: selectedDay } : undefined),
  } as const;

  const header = (
    <Column>
      <SegmentedControl label="Planner view" options={VIEW_OPTIONS} value={view} onChange={setView} />
      <ReminderPermissionPrompt />
    </Column>
  );

  function renderContent(): ReactElement {
    if (!hasActs) {
      return (
        <EmptyState
          illustration="planner"
          title="Nothing planned yet"
          message="Plan vaccinations, the farrier and lessons, and get a reminder in time."
          action={addAction}
        />
      );
    }
    if (view === 'list') return <ListView header={header} now={now} addAction={addAction} />;
    return (
      <MonthView
        header={header}
        now={now}
        selectedDay={selectedDay}
        onSelectDay={setPickedDay}
        onAdd={addAction.onPress}
      />
    );
  }

  return (
    <TabScreen title="Planner" action={hasActs && <IconButton variant="filled" {...addAction} />}>
      <QueryBoundary query={query}>{renderContent}</QueryBoundary>
    </TabScreen>
  );
}
