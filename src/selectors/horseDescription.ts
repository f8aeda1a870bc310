import type { HorseRecordCounts, HorseStatus, HorseWithStatus } from '@/models/horse';
import { HORSE_SEX_LABELS } from '@/models/labels';
import { formatAge } from '@/utils/dateFormat';
import { parseDateString } from '@/utils/dates';
import { formatCount, formatNameList, joinDetails } from '@/utils/text';

function describeAge({ birthDate, isDeceased }: HorseWithStatus, now: Date): string | null {
  if (!birthDate) return null;
  // The age at death is unknown: the last exit of a horse that died while away predates its death.
  return isDeceased ? `Born ${parseDateString(birthDate).getFullYear()}` : formatAge(birthDate, now);
}

/** Returns, for example, "Gelding · 9 years · Selle Français". */
export function describeHorse(horse: HorseWithStatus, now: Date): string {
  return joinDetails([HORSE_SEX_LABELS[horse.sex], describeAge(horse, now), horse.breed]);
}

/** Returns the message of the dialog that confirms a horse's deletion. */
export function describeHorseDeletion(status: HorseStatus, counts: HorseRecordCounts): string {
  const recordTexts = Object.entries({
    movement: counts.movementCount,
    'care record': counts.careActCount,
    prescription: counts.prescriptionCount,
    'planned act': counts.plannedActCount,
  })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  if (recordTexts.length === 0) return 'No other record is removed with this horse. This cannot be undone.';

  const loss = `This also removes ${formatNameList(recordTexts, recordTexts.length)}, and cannot be undone.`;
  const advice = status.currentPlaceId
    ? 'If the horse was sold or has left, use Record exit instead.'
    : 'If the horse was sold or has died, keep it here so that its history stays in the register.';
  return `${loss}\n\nRegisters must be kept for years. ${advice}`;
}
