import type { Place } from '@/models/records';
import { type DateRange, type RegisterFilter, resolveScope } from '@/models/register/filter';
import type { RegisterCareAct, RegisterMovement, RegisterStay } from '@/models/register/rows';
import type { Country } from '@/selectors/countries';
import { sortTiesByHorseName } from '@/selectors/registerOrder';
import type { Transaction } from '@/storage/database';
import { listFlaggedHorseIds } from '@/storage/repositories/flaggedHorses';
import { getProfile } from '@/storage/repositories/profile';
import { listCareLog } from '@/storage/repositories/registerCareLog';
import { listPlaceMovements, listPlacesInScope } from '@/storage/repositories/registerMovements';
import { listOpeningStays } from '@/storage/repositories/registerPresence';
import { groupBy } from '@/utils/collections';

export const DOCUMENT_TITLE = 'Equine holding register and care log';

export interface PlaceRegister {
  readonly place: Place;
  /** The horses that were present when the period started. */
  readonly openingStays: readonly RegisterStay[];
  readonly movements: readonly RegisterMovement[];
}

/** The content of an export, in either format. */
export interface RegisterDocument {
  readonly keeperName: string | null;
  readonly keeperNumber: string | null;
  readonly keeperCountry: string | null;
  readonly exportedAt: Date;
  readonly period: DateRange;
  /** Null when the export covers every place. */
  readonly selectedPlaceName: string | null;
  readonly placeRegisters: readonly PlaceRegister[];
  readonly careActs: readonly RegisterCareAct[];
  readonly flaggedHorseIds: ReadonlySet<string>;
}

function listHorseIds(placeRegisters: readonly PlaceRegister[]): string[] {
  const rows = placeRegisters.flatMap(({ openingStays, movements }) => [...openingStays, ...movements]);
  return [...new Set(rows.map((row) => row.horseId))];
}

export async function loadRegisterDocument(
  transaction: Transaction,
  filter: RegisterFilter,
  countries: readonly Country[],
): Promise<RegisterDocument> {
  const { placeId, ...period } = filter;
  const scope = resolveScope(filter, transaction.now);
  const profile = await getProfile(transaction);
  const places = await listPlacesInScope(transaction, scope);
  const staysByPlaceId = groupBy(await listOpeningStays(transaction, scope), (stay) => stay.placeId);

  const placeRegisters: PlaceRegister[] = [];
  for (const place of places) {
    const movements = await listPlaceMovements(transaction, { ...scope, placeId: place.id });
    placeRegisters.push({
      place,
      openingStays: staysByPlaceId.get(place.id) ?? [],
      movements: sortTiesByHorseName(movements, (movement) => movement.at),
    });
  }

  const horseIds = placeId === null ? null : listHorseIds(placeRegisters);
  return {
    keeperName: profile?.displayName ?? null,
    keeperNumber: profile?.keeperNumber ?? null,
    keeperCountry: countries.find(({ code }) => code === profile?.country)?.name ?? null,
    exportedAt: transaction.now,
    period,
    selectedPlaceName: places.find((place) => place.id === placeId)?.name ?? null,
    placeRegisters,
    careActs: await listCareLog(transaction, { ...period, horseIds }),
    flaggedHorseIds: new Set(await listFlaggedHorseIds(transaction)),
  };
}
