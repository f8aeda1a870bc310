import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { ListRow } from '@/components/list/ListRow';
import { useFeedback } from '@/hooks/useFeedback';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { describeRecord } from '@/selectors/recordDescription';
import { describeRejection } from '@/selectors/rejectionReason';
import type { RejectedChange } from '@/storage/repositories/pendingChanges';
import { useRetryRejectedChangeMutation, useUndoRejectedDeletionMutation } from '@/store/syncApi';
import { createThemedStyles } from '@/theme';
import { formatRelativeDateTime } from '@/utils/dateFormat';

export function RejectedChangeCard({ change }: { readonly change: RejectedChange }): ReactElement {
  const styles = useStyles();
  const openRecord = useOpenRecord();
  const { runAction } = useFeedback();
  const [retryChange] = useRetryRejectedChangeMutation();
  const [undoDeletion] = useUndoRejectedDeletionMutation();
  const isDeletion = change.record.deleted;

  async function openChangedRecord(): Promise<void> {
    // A deleted record has no screen on which its invalid field could be corrected.
    if (isDeletion) await undoDeletion(change).unwrap();
    openRecord(change.entity, change.record.id);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={`${isDeletion ? 'Deletion of' : 'Change to'} ${describeRecord(change)}`}
        subtitle={formatRelativeDateTime(change.createdAt)}
        leading={<IconTile icon="cloud-alert-outline" tone="danger" />}
      >
        <Text variant="caption" tone="danger">
          {describeRejection(change.rejectionMessage)}
        </Text>
      </ListRow>
      <View style={styles.buttons}>
        <Button
          label="Send again"
          variant="tonal"
          tone="neutral"
          size="small"
          onPress={() => runAction(() => retryChange(change.id).unwrap())}
          style={styles.button}
        />
        <Button
          label={isDeletion ? 'Restore and fix' : 'Open and fix'}
          variant="tonal"
          size="small"
          onPress={() => runAction(openChangedRecord)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { marginTop: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.card, paddingTop: 0 },
  button: { flexGrow: 1 },
}));
