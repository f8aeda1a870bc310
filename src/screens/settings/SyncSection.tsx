import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { SectionHeader } from '@/components/SectionHeader';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import type { PendingChangeCounts } from '@/storage/repositories/pendingChanges';
import type { SyncState } from '@/storage/repositories/syncState';
import { formatCount } from '@/utils/text';

import { SyncStatusRow } from './SyncStatusRow';

type Props = PendingChangeCounts & { readonly syncState: SyncState; readonly photoCount: number };

export function SyncSection({ syncState, pendingCount, rejectedCount, photoCount }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Sync" />
      <ListGroup>
        <SyncStatusRow syncState={syncState} pendingCount={pendingCount} />
        {photoCount > 0 && (
          <ListRow
            title={formatCount(photoCount, 'pending photo')}
            subtitle="Safe on this phone until uploaded"
            leading={<IconTile icon="image-sync-outline" tone="accent" />}
          />
        )}
        {rejectedCount > 0 && (
          <ListRow
            hasChevron
            title={formatCount(rejectedCount, 'rejected change')}
            titleTone="danger"
            subtitle="Review and fix"
            leading={<IconTile icon="alert-circle-outline" tone="danger" />}
            onPress={() => navigation.navigate('RejectedChanges')}
          />
        )}
      </ListGroup>
    </>
  );
}
