import type { EntityRecord } from '@/models/records';

/** Names a record within a sentence: "Your change to <description> was replaced". */
export function describeRecord({ entity, record }: EntityRecord): string {
  switch (entity) {
    case 'horse':
    case 'place':
      return record.name;
    case 'movement':
      return `an ${record.type}`;
    case 'careAct':
      return record.product ? `a care record (${record.product})` : 'a care record';
    case 'prescription':
      return 'a prescription';
    case 'plannedAct':
      return `“${record.title}”`;
    case 'profile':
      return 'your account details';
    case 'notificationPrefs':
      return 'your notification settings';
    case 'referral':
      return 'your referral';
  }
}
