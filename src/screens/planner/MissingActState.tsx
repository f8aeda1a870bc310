import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useListDeceasedHorseNamesQuery } from '@/store/plannedActsApi';
import { formatNameList } from '@/utils/text';

import { DeletedRecordState } from '../shared/DeletedRecordState';
import { QueryBoundary } from '../shared/QueryBoundary';

/** Says why an act is not visible: it was deleted, or it has no living horse. */
export function MissingActState({ plannedActId }: { readonly plannedActId: string }): ReactElement {
  const navigation = useNavigation();
  const query = useListDeceasedHorseNamesQuery(plannedActId);

  return (
    <QueryBoundary query={query}>
      {(names) =>
        names.length === 0 ? (
          <DeletedRecordState recordName="planned act" />
        ) : (
          <EmptyState
            illustration="planner"
            title="This act is no longer planned"
            message={`${formatNameList(names)} ${names.length === 1 ? 'is' : 'are'} recorded as deceased.`}
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )
      }
    </QueryBoundary>
  );
}
