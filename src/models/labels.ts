import type {
  CareKind,
  HorseSex,
  MovementReason,
  MovementType,
  PlaceType,
  PlannedActCategory,
} from './records';

export const PLACE_TYPE_LABELS: Readonly<Record<PlaceType, string>> = {
  stable: 'Stable',
  pasture: 'Pasture',
  other: 'Other',
};

export const HORSE_SEX_LABELS: Readonly<Record<HorseSex, string>> = {
  female: 'Female',
  gelding: 'Gelding',
  male: 'Male',
};

export const MOVEMENT_TYPE_LABELS: Readonly<Record<MovementType, string>> = { entry: 'Entry', exit: 'Exit' };

export const MOVEMENT_REASON_LABELS: Readonly<Record<MovementReason, string>> = {
  purchase: 'Purchase',
  sale: 'Sale',
  loan: 'Loan',
  boarding: 'Boarding',
  birth: 'Birth',
  death: 'Death',
  transfer: 'Transfer',
  other: 'Other',
};

export const CARE_KIND_LABELS: Readonly<Record<CareKind, string>> = {
  vaccination: 'Vaccination',
  deworming: 'Deworming',
  veterinary: 'Other veterinary',
};

export const PLANNED_ACT_CATEGORY_LABELS: Readonly<Record<PlannedActCategory, string>> = {
  health: 'Health',
  farrier: 'Farrier',
  training: 'Training',
  other: 'Other',
};
