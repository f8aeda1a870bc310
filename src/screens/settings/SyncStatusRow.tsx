import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { ListRow } from '@/components/list/ListRow';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import { useManualSync } from '@/hooks/account/useManualSync';
import { useNow } from '@/hooks/useNow';
import type { SyncState } from '@/storage/repositories/syncState';
import { formatRelativeDayInSentence, formatTime } from '@/utils/dateFormat';
import { formatCount } from '@/utils/text';

import type { RecordIcon } from '../shared/recordIcons';

type Props = { readonly syncState: SyncState; readonly pendingCount: number };

function getStatusIcon(hasFailed: boolean, pendingCount: number): RecordIcon {
  if (hasFailed) return { icon: 'cloud-alert-outline', tone: 'danger' };
  if (pendingCount > 0) return { icon: 'cloud-sync-outline', tone: 'accent' };
  return { icon: 'cloud-check-outline', tone: 'primary' };
}

export function SyncStatusRow({ syncState, pendingCount }: Props): ReactElement {
  const now = useNow();
  const isNarrow = useIsNarrowWindow();
  const { isSyncing, startSync } = useManualSync();
  const { lastSyncedAt, failureCount } = syncState;
  const hasFailed = failureCount > 0;
  const buttonProps = {
    label: isSyncing ? 'Syncing…' : 'Sync now',
    isDisabled: isSyncing,
    onPress: startSync,
  };

  return (
    <ListRow
      title={formatCount(pendingCount, 'pending change')}
      subtitle={
        lastSyncedAt &&
        `Last synced ${formatRelativeDayInSentence(lastSyncedAt, now)}, ${formatTime(lastSyncedAt)}`
      }
      leading={<IconTile {...getStatusIcon(hasFailed, pendingCount)} />}
      action={
        isNarrow ? (
          <IconButton {...buttonProps} icon="sync" color="primary" />
        ) : (
          <Button {...buttonProps} variant="tonal" size="small" />
        )
      }
    >
      {hasFailed && (
        <Text variant="caption" tone="danger">
          The last sync failed. We’ll keep trying.
        </Text>
      )}
    </ListRow>
  );
}
