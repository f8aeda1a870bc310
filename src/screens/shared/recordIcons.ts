import type { IconName } from '@/components/Icon';
import type { CareKind, MovementType, PlaceType, PlannedActCategory } from '@/models/records';
import type { Tone } from '@/theme';

export interface RecordIcon {
  readonly icon: IconName;
  readonly tone: Tone;
}

export const PLACE_TYPE_ICONS: Readonly<Record<PlaceType, RecordIcon>> = {
  stable: { icon: 'barn', tone: 'accent' },
  pasture: { icon: 'grass', tone: 'primary' },
  other: { icon: 'map-marker', tone: 'info' },
};

export const MOVEMENT_ICONS: Readonly<Record<MovementType | 'move', RecordIcon>> = {
  entry: { icon: 'login', tone: 'primary' },
  exit: { icon: 'logout', tone: 'accent' },
  move: { icon: 'swap-horizontal', tone: 'info' },
};

export const CARE_KIND_ICONS: Readonly<Record<CareKind, RecordIcon>> = {
  vaccination: { icon: 'needle', tone: 'primary' },
  deworming: { icon: 'pill', tone: 'primary' },
  veterinary: { icon: 'stethoscope', tone: 'primary' },
};

export const PLANNED_ACT_CATEGORY_ICONS: Readonly<Record<PlannedActCategory, RecordIcon>> = {
  health: { icon: 'medical-bag', tone: 'primary' },
  farrier: { icon: 'horseshoe', tone: 'accent' },
  training: { icon: 'horse-human', tone: 'info' },
  other: { icon: 'calendar-blank', tone: 'neutral' },
};
