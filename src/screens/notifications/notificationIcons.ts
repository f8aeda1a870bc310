import type { NotificationType } from '@/models/notification';

import type { RecordIcon } from '../shared/recordIcons';

export const NOTIFICATION_ICONS: Readonly<Record<NotificationType, RecordIcon>> = {
  reminder: { icon: 'bell-outline', tone: 'primary' },
  sync: { icon: 'cloud-alert-outline', tone: 'danger' },
  referral: { icon: 'gift-outline', tone: 'info' },
};
