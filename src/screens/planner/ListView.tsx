import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ButtonAction } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListRow } from '@/components/list/ListRow';
import type { PlannedActWithHorses } from '@/models/planner/plannedAct';
import { buildOpenSections } from '@/selectors/plannerSections';
import { createThemedStyles } from '@/theme';

import { PlannedActList } from './PlannedActList';

type Props = {
  readonly header: ReactElement;
  readonly openActs: readonly PlannedActWithHorses[];
  readonly now: Date;
  readonly addAction: ButtonAction;
};

export function ListView({ header, openActs, now, addAction }: Props): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <PlannedActList
      sections={buildOpenSections(openActs, now)}
      now={now}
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
          <ListRow
            title="Done and skipped"
            titleVariant="body"
            titleTone="neutral"
            leading={<Icon name="history" size="md" tone="neutral" />}
            hasChevron
            onPress={() => navigation.navigate('PlannerHistory')}
          />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { paddingTop: spacing.sm },
}));
