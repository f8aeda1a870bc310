import type { PhotoState } from '@/models/photo';
import type { TransferNotice } from '@/selectors/prescriptionText';

import type { RecordIcon } from '../shared/recordIcons';

const WAITING_BADGE = { label: 'Waiting', icon: 'clock-outline', tone: 'neutral' } as const;

export const PAGE_BADGES: Readonly<Record<PhotoState, RecordIcon & { readonly label: string }>> = {
  pending: WAITING_BADGE,
  uploading: { label: 'Sending', icon: 'arrow-up', tone: 'info' },
  done: { label: 'Saved', icon: 'check', tone: 'primary' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'danger' },
  notDownloaded: WAITING_BADGE,
  notOnServer: WAITING_BADGE,
};

export const TRANSFER_ICONS: Readonly<Record<TransferNotice['direction'], RecordIcon>> = {
  upload: { icon: 'cloud-upload-outline', tone: 'accent' },
  download: { icon: 'cloud-download-outline', tone: 'info' },
};
