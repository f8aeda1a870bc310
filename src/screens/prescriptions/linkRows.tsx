import { IconText } from '@/components/IconText';
import { IconTile } from '@/components/IconTile';
import type { ListRowContentProps } from '@/components/list/ListRow';
import type { LinkedCareAct, PrescriptionWithLinks } from '@/models/prescription';
import { formatCareTitle } from '@/selectors/careText';
import { describePrescription, describeTransfer } from '@/selectors/prescriptionText';
import { formatDate, formatLongDate } from '@/utils/dateFormat';

import { PageThumbnail } from './PageThumbnail';
import { TRANSFER_ICONS } from './transferAppearance';
import { CARE_KIND_ICONS } from '../shared/recordIcons';

const THUMBNAIL_WIDTH = 44;

export function getPrescriptionRowProps(prescription: PrescriptionWithLinks): ListRowContentProps {
  const [firstPage] = prescription.pages;
  const notice = describeTransfer(prescription.pages);
  return {
    title: formatLongDate(prescription.date),
    subtitle: describePrescription(prescription),
    leading: firstPage && <PageThumbnail pageKey={firstPage.remoteKey} width={THUMBNAIL_WIDTH} />,
    children: notice && <IconText {...TRANSFER_ICONS[notice.direction]}>{notice.title}</IconText>,
  };
}

export function getCareActRowProps(act: LinkedCareAct): ListRowContentProps {
  return {
    title: formatCareTitle(act),
    subtitle: `${act.horseName} · ${formatDate(act.date)}`,
    leading: <IconTile {...CARE_KIND_ICONS[act.kind]} />,
  };
}
