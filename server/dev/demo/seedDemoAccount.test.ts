import { expect, it } from 'vitest';

import { startTestServer } from '../../test/testServer.js';
import { pullPage, signInUser } from '../../test/testUser.js';
import { DEMO_PHONE } from '../demoPhone.js';
import { CARE_ACTS, PRESCRIPTIONS } from './care.js';
import { MOVEMENTS } from './movements.js';
import { seedDemoAccount } from './seedDemoAccount.js';
import { HORSES, PLACES } from './yard.js';

const server = await startTestServer();
await seedDemoAccount(server.database, server.mediaStore);
const user = await signInUser(server, DEMO_PHONE);

function getHistory(horseId: string) {
  return MOVEMENTS.filter((movement) => movement.horseId === horseId);
}

it('writes nothing when the account exists', async () => {
  const { cursor } = await pullPage(user);

  await seedDemoAccount(server.database, server.mediaStore);

  expect((await pullPage(user, cursor)).records).toEqual([]);
});

it('stores the image of every prescription page', async () => {
  const pages = PRESCRIPTIONS.flatMap((prescription) => prescription.pages);

  const responses = await Promise.all(pages.map(({ remoteKey }) => user.api.get(`/media/${remoteKey}`)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
});

it('leaves 7 horses in the barn and 5 in the meadow', () => {
  const openEntries = Object.values(HORSES)
    .map(({ id }) => getHistory(id).at(-1))
    .filter((movement) => movement?.type === 'entry');

  const counts = Object.values(PLACES).map(({ id, name }) => [
    name,
    openEntries.filter((entry) => entry?.placeId === id).length,
  ]);

  expect(Object.fromEntries(counts)).toEqual({
    'Main Barn': 7,
    'River Meadow': 5,
    'Top Field': 0,
    'Old Orchard': 0,
  });
});

it.each(Object.values(HORSES))(
  'orders the movements of $name between its birth and now',
  ({ id, birthDate }) => {
    const times = [`${birthDate}T00:00`, ...getHistory(id).map(({ at }) => at), new Date().toISOString()].map(
      Date.parse,
    );

    expect(times).toEqual(times.toSorted((first, second) => first - second));
  },
);

it('dates no care act before the arrival of its horse', () => {
  const earlyActs = CARE_ACTS.filter(({ horseId, date }) => getHistory(horseId).every(({ at }) => date < at));

  expect(earlyActs).toEqual([]);
});
