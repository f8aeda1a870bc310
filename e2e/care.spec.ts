import { buildCareAct, buildHorse, buildMovement, buildPlace, buildPlannedAct } from '@/test/builders';

import { getButton, getText, openTab, signInWithRecords } from './support/app';
import { expect, test } from './support/fixtures';
import { startTapCounter } from './support/taps';

test('acceptance 4: a vaccination without a product shows a field error and saves nothing', async ({
  page,
}) => {
  await signInWithRecords(page, { horse: [buildHorse()] });
  await getButton(page, /^Éclair/).click();
  await openTab(page, 'Care');
  await getButton(page, 'Record care').click();

  await getButton(page, 'Save care').click();

  await expect(page.getByRole('alert')).toHaveText(/Enter the vaccine’s name\./);
  await getButton(page, 'Close').click();
  await expect(getText(page, 'No care recorded yet')).toBeVisible();
});

test('tap budget: vaccinating every horse at a place takes at most 6 taps', async ({ page }) => {
  const place = buildPlace();
  const horses = Array.from({ length: 12 }, (_, index) => buildHorse({ name: `Horse ${index + 1}` }));
  const horseIds = horses.map((horse) => horse.id);
  const { api } = await signInWithRecords(page, {
    place: [place],
    horse: horses,
    movement: horseIds.map((horseId) => buildMovement({ horseId, placeId: place.id })),
    careAct: [buildCareAct({ horseId: horseIds[0], dose: '1 ml', batch: 'L48217' })],
    plannedAct: [
      buildPlannedAct({ horseIds, category: 'health', careKind: 'vaccination', title: 'Booster' }),
    ],
  });
  const { cursor } = await api.pullRecords(null);
  const getTapCount = await startTapCounter(page);

  await openTab(page, 'Places');
  await getButton(page, /^Main Barn/).click();
  await getButton(page, 'Care').click();
  await getButton(page, 'ProteqFlu-Te').click();
  await getButton(page, 'Save for 12 horses').click();

  const expectedAct = { entity: 'careAct', record: { product: 'ProteqFlu-Te', dose: '1 ml', batch: null } };
  await expect
    .poll(async () => (await api.pullRecords(cursor)).records)
    .toMatchObject(horses.map(() => expectedAct));
  expect(await getTapCount()).toBeLessThanOrEqual(6);
});
