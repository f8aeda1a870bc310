import type { HorseStatus } from '@/models/horse';

import type { RecordIcon } from '../shared/recordIcons';

export function getHorseStatusIcon(status: HorseStatus): RecordIcon {
  if (status.isDeceased) return { icon: 'flower-outline', tone: 'neutral' };
  if (status.currentPlaceId) return { icon: 'map-marker', tone: 'primary' };
  return { icon: 'map-marker-off-outline', tone: 'neutral' };
}
