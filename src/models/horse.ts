import type { Timestamp } from '@/utils/dates';

import type { NextAct } from './planner/plannedAct';
import type { Horse } from './records';

/** What a horse's latest movement says about it. Derived on reading and never synced. */
export interface HorseStatus {
  readonly currentPlaceId: string | null;
  /** The place of the latest entry or exit. */
  readonly lastPlaceId: string | null;
  readonly lastMovementAt: Timestamp | null;
  readonly isDeceased: boolean;
}

export type HorseWithStatus = Horse & HorseStatus;

/** What lists and pickers need of a horse. */
export type HorseSummary = Pick<Horse, 'id' | 'name' | 'idNumber' | 'microchip' | 'colour' | 'photoKey'> &
  HorseStatus & {
    /** `foldText(name)`, for sorting and searching. */
    readonly foldedName: string;
    readonly nextAct: NextAct | null;
  };

/** The records that are hidden when a horse is deleted. Those shared with another horse stay. */
export interface HorseRecordCounts {
  readonly movementCount: number;
  readonly careActCount: number;
  readonly prescriptionCount: number;
  readonly plannedActCount: number;
}

/** Removes the separators that people type or paste within a microchip or an ID number. */
export function stripSeparators(identifier: string): string {
  // sanitizeText keeps the zero-width non-joiner and joiner, which Persian and emoji need.
  return identifier.replace(/[\s.\-‐‑–/\u200c\u200d]/g, '');
}

/** Returns the digits in groups of three. */
export function formatMicrochip(microchip: string): string {
  return microchip.replace(/(\d{3})(?=\d)/g, '$1 ');
}
