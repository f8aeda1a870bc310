import type { HorseRecordCounts, HorseStatus, HorseWithStatus } from '@/models/horse';
import { HORSE_SEX_LABELS } from '@/models/labels';
import { formatAge } from '@/utils/dateFormat';
import { formatCount, formatNameList, joinDetails } from '@/utils/text';

/** Returns, for example, "Gelding · 9 years · Selle Français". A deceased horse's age stops at its death. */
export function describeHorse(horse: HorseWithStatus, now: Date): string {
  const diedAt = horse.isDeceased ? horse.lastMovementAt : null;
  const age = horse.birthDate && formatAge(horse.birthDate, diedAt ?? now);
  return joinDetails([HORSE_SEX_LABELS[horse.sex], age, horse.breed]);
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
