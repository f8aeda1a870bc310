import type { ReactElement } from 'react';

import { IconText } from '@/components/IconText';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { ListRow } from '@/components/list/ListRow';
import type { CareActWithLinks } from '@/models/care/careAct';
import { CARE_KIND_LABELS } from '@/models/labels';
import { formatCareDetails, formatCareTitle } from '@/selectors/careText';
import { formatDate } from '@/utils/dateFormat';
import { formatCount } from '@/utils/text';

import { CARE_KIND_ICONS } from '../shared/recordIcons';

type Props = { readonly act: CareActWithLinks; readonly onPress: () => void };

export function CareActRow({ act, onPress }: Props): ReactElement {
  const details = formatCareDetails(act);
  const prescriptionCount = act.linkedPrescriptionIds.length;
  return (
    <ListRow
      title={formatCareTitle(act)}
      subtitle={`${formatDate(act.date)} · ${CARE_KIND_LABELS[act.kind]}`}
      leading={<IconTile {...CARE_KIND_ICONS[act.kind]} />}
      hasChevron
      onPress={onPress}
    >
      {details ? (
        <Text variant="caption" tone="neutral">
          {details}
        </Text>
      ) : null}
      {prescriptionCount > 0 && (
        <IconText icon="paperclip" tone="primary">
          {formatCount(prescriptionCount, 'prescription')}
        </IconText>
      )}
    </ListRow>
  );
}
