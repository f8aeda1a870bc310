import { randomUUID } from 'node:crypto';

import type { SyncRecordInput } from '../../src/modules/sync/recordSchemas.js';
import { createRecordFields, getRelativeInstant } from './recordFields.js';
import { FOAL_BIRTH_DAY_OFFSET, type Horse, HORSES, type Place, PLACES } from './yard.js';

type Movement = SyncRecordInput<'movement'>;

/** `destination` is null when the horse leaves the yard. */
type Step = [
  dayOffset: number,
  time: string,
  destination: Place | null,
  reason: Movement['reason'],
  counterpart?: string,
];

const { mainBarn, riverMeadow, topField, oldOrchard } = PLACES;

const ORCHARD_SEASON: Step[] = [
  [-980, '10:00', oldOrchard, 'transfer'],
  [-815, '16:30', mainBarn, 'transfer'],
];
const TO_TOP_FIELD: Step = [-251, '09:30', topField, 'transfer'];
const TO_RIVER_MEADOW: Step = [-83, '10:15', riverMeadow, 'transfer'];
const BACK_TO_BARN: Step = [-98, '17:00', mainBarn, 'transfer'];

/** Each step closes the horse's current stay, if any, and opens one at its destination, if any. */
function buildHistory(horse: Horse, steps: readonly Step[]): Movement[] {
  const movements: Movement[] = [];
  let currentPlace: Place | null = null;
  for (const [dayOffset, time, destination, reason, counterpart] of steps) {
    const transferId = reason === 'transfer' ? randomUUID() : null;
    const stepFields = {
      horseId: horse.id,
      at: getRelativeInstant(dayOffset, time),
      reason,
      counterpart,
      transferId,
    };
    for (const [type, place] of [
      ['exit', currentPlace],
      ['entry', destination],
    ] as const) {
      if (place) {
        movements.push({
          ...createRecordFields(),
          ...stepFields,
          type,
          placeId: place.id,
          sequenceNumber: movements.length + 1,
        });
      }
    }
    currentPlace = destination;
  }
  return movements;
}

export const MOVEMENTS = [
  buildHistory(HORSES.apollo, [
    [-1710, '14:00', mainBarn, 'purchase', 'Stal De Linde'],
    ...ORCHARD_SEASON,
    TO_TOP_FIELD,
    BACK_TO_BARN,
  ]),
  buildHistory(HORSES.bijou, [
    [-1985, '11:30', mainBarn, 'purchase', 'Lakeview Ponies'],
    ...ORCHARD_SEASON,
    TO_TOP_FIELD,
    TO_RIVER_MEADOW,
  ]),
  buildHistory(HORSES.caramel, [
    [-1120, '15:45', mainBarn, 'purchase', 'Haras du Bocq'],
    [-28, '09:00', null, 'loan', 'Oakfield Stud'],
  ]),
  buildHistory(HORSES.eclair, [
    [-1336, '11:00', mainBarn, 'purchase', 'Élevage des Trois Chênes'],
    [-130, '08:15', null, 'loan', 'Oakfield Stud'],
    [-68, '17:30', mainBarn, 'loan', 'Oakfield Stud'],
    [-1, '09:40', riverMeadow, 'transfer'],
  ]),
  buildHistory(HORSES.eden, [
    [-742, '13:20', mainBarn, 'purchase', 'Stal De Linde'],
    TO_TOP_FIELD,
    BACK_TO_BARN,
  ]),
  buildHistory(HORSES.fleurDeLys, [
    [-655, '16:00', mainBarn, 'purchase', 'Quinta do Vale Verde'],
    [-174, '07:45', null, 'other', 'Condroz Equine Clinic'],
    [-171, '18:10', mainBarn, 'other', 'Condroz Equine Clinic'],
  ]),
  buildHistory(HORSES.galopin, [[-50, '14:30', mainBarn, 'purchase', 'Haras du Bocq']]),
  buildHistory(HORSES.hermes, [
    [-590, '10:45', mainBarn, 'purchase', 'Haras du Bocq'],
    TO_TOP_FIELD,
    TO_RIVER_MEADOW,
  ]),
  buildHistory(HORSES.isis, [
    [-1490, '12:00', mainBarn, 'purchase', 'Ferme du Col Vert'],
    ...ORCHARD_SEASON,
    TO_TOP_FIELD,
    TO_RIVER_MEADOW,
  ]),
  buildHistory(HORSES.jasmine, [[-312, '18:00', mainBarn, 'boarding', 'Claire Lambert, Dinant']]),
  buildHistory(HORSES.noisette, [
    [-405, '11:15', mainBarn, 'purchase', 'Lakeview Ponies'],
    [-38, '09:00', riverMeadow, 'transfer'],
  ]),
  buildHistory(HORSES.olympe, [
    [-1260, '15:00', mainBarn, 'purchase', 'Élevage des Trois Chênes'],
    [-585, '08:30', null, 'boarding', 'Oakfield Stud'],
    [-552, '16:45', mainBarn, 'boarding', 'Oakfield Stud'],
  ]),
  buildHistory(HORSES.praline, [[FOAL_BIRTH_DAY_OFFSET, '04:20', mainBarn, 'birth']]),
  buildHistory(HORSES.sultan, [
    [-2190, '10:00', mainBarn, 'purchase', 'Manège de la Meuse'],
    ...ORCHARD_SEASON,
    [-340, '06:50', null, 'death'],
  ]),
  buildHistory(HORSES.tornade, [
    [-470, '14:10', mainBarn, 'purchase', 'Haras du Bocq'],
    [-61, '08:00', null, 'boarding', 'Manège de la Meuse'],
  ]),
].flat();
