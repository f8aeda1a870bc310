import type { SyncRecordInput } from '../../src/modules/sync/recordSchemas.js';
import { createRecordFields, getRelativeDate } from './recordFields.js';

export type Place = SyncRecordInput<'place'>;
export type Horse = SyncRecordInput<'horse'>;

export const FOAL_BIRTH_DAY_OFFSET = -236;

const OWNER_DETAILS = 'Les Tilleuls, 12 Rue des Tilleuls, 5590 Ciney';

function buildPlace(name: string, type: Place['type'], address: string, placeCode: string): Place {
  return { ...createRecordFields(), name, type, address, placeCode, archived: false };
}

function buildHorse(
  name: string,
  [sex, colour, breed]: [Horse['sex'], string, string],
  birthDayOffset: number,
  [idNumber, microchip]: [string, string],
): Horse {
  const birthDate = getRelativeDate(birthDayOffset);
  return {
    ...createRecordFields(),
    name,
    sex,
    colour,
    breed,
    birthDate,
    idNumber,
    microchip,
    ownerDetails: OWNER_DETAILS,
  };
}

export const PLACES = {
  mainBarn: buildPlace('Main Barn', 'stable', '12 Rue des Tilleuls, Ciney', 'BE-204 117'),
  riverMeadow: buildPlace('River Meadow', 'pasture', 'Chemin du Moulin, Ciney', 'BE-204 118'),
  topField: buildPlace('Top Field', 'pasture', 'Route de Dinant, Ciney', 'BE-204 119'),
  oldOrchard: {
    ...buildPlace('Old Orchard', 'pasture', 'Rue du Verger, Leignon', 'BE-198 402'),
    archived: true,
  },
};

export const HORSES = {
  apollo: buildHorse('Apollo', ['gelding', 'Bay', 'KWPN'], -4270, ['528003201507731', '528210004417902']),
  bijou: buildHorse('Bijou', ['female', 'Grey', 'Connemara'], -5010, ['372004000018264', '372141405620318']),
  caramel: buildHorse('Caramel', ['gelding', 'Palomino', 'Welsh Cob'], -3890, [
    '826046010093517',
    '985170002284611',
  ]),
  eclair: buildHorse('Éclair', ['gelding', 'Chestnut', 'Selle Français'], -3540, [
    '25000117482930K',
    '250259806114372',
  ]),
  eden: buildHorse('Eden', ['female', 'Black', 'Friesian'], -2790, ['528004201904126', '528210006038457']),
  fleurDeLys: buildHorse('Fleur de Lys', ['female', 'Grey', 'Lusitano'], -3160, [
    '620001004218873',
    '620098100731540',
  ]),
  galopin: buildHorse('Galopin', ['male', 'Bay', 'Ardennais'], -1690, ['056005022004419', '981100004862073']),
  hermes: buildHorse('Hermès', ['gelding', 'Bay', 'Zangersheide'], -2430, [
    '056015Z55831220',
    '981100004120968',
  ]),
  isis: buildHorse('Isis', ['female', 'Black', 'Mérens'], -4630, ['25000114260518D', '250258500097245']),
  jasmine: {
    ...buildHorse('Jasmine', ['female', 'Chestnut', 'Arabian'], -3220, [
      '056007018003352',
      '981100002957184',
    ]),
    ownerDetails: 'Claire Lambert, 4 Rue Haute, 5500 Dinant',
  },
  noisette: buildHorse('Noisette', ['female', 'Palomino', 'Haflinger'], -2080, [
    '040014821006745',
    '040098100111917',
  ]),
  olympe: buildHorse('Olympe', ['female', 'Bay', 'Belgian Warmblood'], -3930, [
    '056002W00318846',
    '981100002641329',
  ]),
  praline: buildHorse('Praline', ['female', 'Chestnut', 'Belgian Warmblood'], FOAL_BIRTH_DAY_OFFSET, [
    '056002W00427105',
    '981100006308751',
  ]),
  sultan: buildHorse('Sultan', ['gelding', 'Grey', 'Camargue'], -10_480, [
    '25000198034771P',
    '250259600048826',
  ]),
  tornade: buildHorse('Tornade', ['female', 'Bay', 'French Trotter'], -1720, [
    '25000122156083R',
    '250259806590134',
  ]),
};
