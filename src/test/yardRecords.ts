import { buildHorse, buildMovement, buildPlace } from './builders';

export const barn = buildPlace({ name: 'Main Barn' });
export const meadow = buildPlace({ name: 'River Meadow', type: 'pasture' });
export const eclair = buildHorse({ name: 'Éclair', microchip: '250259806114372' });
export const bijou = buildHorse({ name: 'Bijou' });
const caramel = buildHorse({ name: 'Caramel' });
const ulysse = buildHorse({ name: 'Ulysse' });

/** Éclair and Bijou are at Main Barn, Caramel has no movement, and Ulysse is deceased. */
export const yardRecords = {
  place: [barn, meadow],
  horse: [eclair, bijou, caramel, ulysse],
  movement: [
    ...[eclair, bijou, ulysse].map(({ id }) => buildMovement({ horseId: id, placeId: barn.id })),
    buildMovement({ horseId: ulysse.id, placeId: barn.id, type: 'exit', reason: 'death', sequenceNumber: 2 }),
  ],
};
