import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ButtonAction } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FooterLinkRow } from '@/components/list/FooterLinkRow';
import { useRowLimit } from '@/hooks/useRowLimit';
import { buildOpenSections } from '@/selectors/plannerSections';
import { useListOpenPlannedActsQuery } from '@/store/plannedActsApi';
import { createThemedStyles } from '@/theme';

import { PlannedActList } from './PlannedActList';
import { QueryBoundary } from '../shared/QueryBoundary';

type Props = {
  readonly header: ReactElement;
  readonly now: Date;
  readonly addAction: ButtonAction;
};

export function ListView({ header, now, addAction }: Props): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const { limit, raiseLimit } = useRowLimit();
  const query = useListOpenPlannedActsQuery({ limit });

  return (
    <QueryBoundary query={query} listHeader={header}>
      {(openActs) => (
        <PlannedActList
          sections={buildOpenSections(openActs, now)}
          now={now}
          onEndReached={() => raiseLimit(openActs)}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState
              isCompact
              illustration="planner"
              title="All done"
              message="Nothing else is planned."
              action={addAction}
            />
          }
          ListFooterComponent={
            <View style={styles.footer}>
              <FooterLinkRow
                label="Done and skipped"
                icon="history"
                onPress={() => navigation.navigate('PlannerHistory')}
              />
            </View>
          }
        />
      )}
    </QueryBoundary>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { paddingTop: spacing.md },
}));
