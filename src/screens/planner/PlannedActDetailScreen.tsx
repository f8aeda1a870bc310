import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { SectionHeader } from '@/components/SectionHeader';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { DeleteRow } from '@/components/list/DeleteRow';
import { GroupedRow } from '@/components/list/GroupedRow';
import { ListRow } from '@/components/list/ListRow';
import { usePlannedActActions } from '@/hooks/planner/usePlannedActActions';
import type { PlannedActWithHorses } from '@/models/planner/plannedAct';
import type { ScreenProps } from '@/navigation/routes';
import { useGetPlannedActQuery } from '@/store/plannedActsApi';
import { createThemedStyles } from '@/theme';
import { formatCount } from '@/utils/text';

import { MissingActState } from './MissingActState';
import { PlannedActSummary } from './PlannedActSummary';
import { HorseAvatar } from '../shared/HorseAvatar';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';

export function PlannedActDetailScreen({ route }: ScreenProps<'PlannedActDetail'>): ReactElement {
  const { plannedActId } = route.params;
  const query = useGetPlannedActQuery(plannedActId);
  return (
    <ScreenQueryBoundary query={query} missingState={<MissingActState plannedActId={plannedActId} />}>
      {(act) => <PlannedActDetail act={act} />}
    </ScreenQueryBoundary>
  );
}

function PlannedActDetail({ act }: { readonly act: PlannedActWithHorses }): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const scrollProps = useScrollProps();
  const { completeAct, skipAct, reopenAct, deleteAct } = usePlannedActActions();

  const editButton = act.status === 'planned' && (
    <IconButton
      icon="pencil-outline"
      label="Edit act"
      onPress={() => navigation.navigate('PlannedActEdit', { plannedActId: act.id })}
    />
  );
  const footer =
    act.status === 'planned' ? (
      <ActionBar>
        <Button label="Skip" variant="tonal" tone="neutral" onPress={() => skipAct(act)} />
        <Button label="Mark as done" icon="check" onPress={() => completeAct(act)} />
      </ActionBar>
    ) : (
      <ActionBar>
        <Button label="Mark as planned" icon="undo" variant="tonal" onPress={() => reopenAct(act)} />
      </ActionBar>
    );

  return (
    <Screen header={<StackHeader onBack={navigation.goBack} actions={editButton} />} footer={footer}>
      <FlatList
        {...scrollProps}
        data={act.horses}
        ListHeaderComponent={
          <>
            <PlannedActSummary act={act} />
            <SectionHeader title={formatCount(act.horses.length, 'horse')} />
          </>
        }
        ListFooterComponent={
          <Card style={styles.deletion}>
            <DeleteRow label="Delete act" onPress={() => deleteAct(act)} />
          </Card>
        }
        renderItem={({ item: horse, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === act.horses.length - 1}>
            <ListRow
              title={horse.name}
              titleVariant="name"
              leading={<HorseAvatar horse={horse} />}
              hasChevron
              onPress={() => navigation.navigate('HorseDetail', { horseId: horse.id, tab: 'plan' })}
            />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  deletion: { marginTop: spacing.lg },
}));
