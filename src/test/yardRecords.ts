import { buildHorse } from './builders';
import { BARN, BIJOU, buildEntry, buildExit, buildHistory, ECLAIR, MEADOW } from './movementBuilders';

const CARAMEL = buildHorse({ name: 'Caramel' });
const ULYSSE = buildHorse({ name: 'Ulysse' });

/** Éclair and Bijou are at Main Barn, Caramel has no movement, and Ulysse is deceased. */
export const YARD_RECORDS = {
  place: [BARN, MEADOW],
  horse: [ECLAIR, BIJOU, CARAMEL, ULYSSE],
  movement: [
    ...buildHistory(ECLAIR, buildEntry(BARN)),
    ...buildHistory(BIJOU, buildEntry(BARN)),
    ...buildHistory(ULYSSE, buildEntry(BARN), buildExit(BARN, { reason: 'death' })),
  ],
};
