import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useScrollProps } from '@/components/layout/useScrollProps';
import type { ScreenProps } from '@/navigation/routes';
import { useListRejectedChangesQuery } from '@/store/syncApi';

import { RejectedChangeCard } from './RejectedChangeCard';
import { QueryBoundary } from '../shared/QueryBoundary';

export function RejectedChangesScreen({ navigation }: ScreenProps<'RejectedChanges'>): ReactElement {
  const query = useListRejectedChangesQuery();
  const scrollProps = useScrollProps();

  return (
    <Screen header={<StackHeader title="Rejected changes" onBack={navigation.goBack} />}>
      <QueryBoundary query={query}>
        {(changes) =>
          changes.length > 0 ? (
            <FlatList
              {...scrollProps}
              data={changes}
              ListHeaderComponent={
                <Banner
                  title="Saved on this phone only"
                  body="Our server couldn’t accept these changes. Open each record, correct it and save."
                />
              }
              renderItem={({ item }) => <RejectedChangeCard change={item} />}
            />
          ) : (
            <EmptyState
              illustration="register"
              title="Nothing to fix"
              message="No rejected changes are left on this phone."
              action={{ label: 'Done', onPress: navigation.goBack }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
