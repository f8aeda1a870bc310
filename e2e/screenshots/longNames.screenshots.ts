import { buildCareAct, buildHorse, buildMovement, buildPlace, buildPlannedAct } from '@/test/builders';

import { openTab, signInWithRecords } from '../support/app';
import { pressButton, selectRadio } from './support/actions';
import { captureScreen, captureScrolledScreen } from './support/capture';
import { test } from './support/fixtures';

const place = buildPlace({
  name: 'Écuries du Domaine de la Grande Prairie de Saint-Hubert Nord',
  address: '128 Chaussée de Marche-en-Famenne, 6870 Saint-Hubert, Luxembourg',
  placeCode: 'BE-204 117',
});
const horse = buildHorse({
  name: 'Quintessence de la Grande Prairie du Bois de Saint-Hubert II',
  colour: 'Bay',
  breed: 'Belgian Warmblood',
});
const title = 'Influenza, tetanus and herpes booster before the spring show';
const records = {
  place: [place, buildPlace({ name: 'Top Field', type: 'pasture' })],
  horse: [horse],
  movement: [buildMovement({ horseId: horse.id, placeId: place.id, counterpart: place.address })],
  careAct: [buildCareAct({ horseId: horse.id, product: title })],
  plannedAct: [buildPlannedAct({ horseIds: [horse.id], title, dueAt: '2026-06-01T08:00:00.000Z' })],
};

test('60-character names', async ({ page }) => {
  await signInWithRecords(page, records);
  await captureScreen(page, 'horses', horse.name);
  await pressButton(page, /^Quintessence/);
  await captureScreen(page, 'horse-detail', /^Entered/);
  await captureScrolledScreen(page, 'horse-movements', /^Entered/);
  await openTab(page, 'Care');
  await captureScrolledScreen(page, 'horse-care', 'History');
  await pressButton(page, 'Record entry');
  await selectRadio(page, 'Top Field');
  await captureScreen(page, 'movement-form', 'Move instead');
  await page.reload();

  await openTab(page, 'Planner');
  await openTab(page, 'List');
  await captureScreen(page, 'planner', title);
  await pressButton(page, /^Influenza/);
  await captureScreen(page, 'planner-detail', 'Mark as done');
  await pressButton(page, 'Back');
  await openTab(page, 'Register');
  await captureScreen(page, 'register', horse.name);
  await openTab(page, 'Places');
  await captureScreen(page, 'places', place.name);
  await pressButton(page, /^Écuries/);
  await captureScreen(page, 'place-detail', horse.name);
});
