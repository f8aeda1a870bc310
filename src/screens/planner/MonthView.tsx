import { endOfDay, endOfMonth, startOfMonth } from 'date-fns';
import { useMemo, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/layout/Column';
import { ListRow } from '@/components/list/ListRow';
import { buildDaySections, groupOccurrencesByDay } from '@/selectors/plannerSections';
import { useListCalendarActsQuery } from '@/store/plannedActsApi';
import { parseDateString, type DateString } from '@/utils/dates';

import { MonthCalendar } from './MonthCalendar';
import { PlannedActList } from './PlannedActList';
import { QueryBoundary } from '../shared/QueryBoundary';

type Props = {
  readonly header: ReactElement;
  readonly now: Date;
  readonly selectedDay: DateString;
  readonly onSelectDay: (day: DateString) => void;
  readonly onAdd: () => void;
};

export function MonthView({ header, now, selectedDay, onSelectDay, onAdd }: Props): ReactElement {
  const start = startOfMonth(parseDateString(selectedDay)).toISOString();
  const end = endOfMonth(start).toISOString();
  const query = useListCalendarActsQuery({ start, end, endOfToday: endOfDay(now).toISOString() });
  const occurrencesByDay = useMemo(() => {
    const { openActs = [], finishedActs = [] } = query.data ?? {};
    return groupOccurrencesByDay([...openActs, ...finishedActs], { start, end }, now);
  }, [query.data, start, end, now]);

  return (
    <QueryBoundary query={query} listHeader={header}>
      {({ openActs }) => (
        <PlannedActList
          sections={buildDaySections(openActs, occurrencesByDay, selectedDay, now)}
          now={now}
          ListHeaderComponent={
            <Column>
              {header}
              <MonthCalendar
                selectedDay={selectedDay}
                occurrencesByDay={occurrencesByDay}
                now={now}
                onSelectDay={onSelectDay}
              />
            </Column>
          }
          ListFooterComponent={
            occurrencesByDay.has(selectedDay) ? null : (
              <Card>
                <ListRow
                  title="Nothing planned"
                  subtitle="Plan an act for this day"
                  leading={<IconTile icon="plus" />}
                  hasChevron
                  onPress={onAdd}
                />
              </Card>
            )
          }
        />
      )}
    </QueryBoundary>
  );
}
