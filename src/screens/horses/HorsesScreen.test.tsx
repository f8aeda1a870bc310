import { screen } from '@testing-library/react-native';

import { buildHorse, buildPlannedAct } from '@/test/builders';
import { BIJOU, buildEntry, buildHistory, MEADOW } from '@/test/movementBuilders';
import { fillField, pressButton, renderApp } from '@/test/renderApp';
import { YARD_RECORDS } from '@/test/yardRecords';

const duplicateRecords = {
  horse: ['Éclair', 'Eden'].map((name) => buildHorse({ name, microchip: '250259806114372' })),
};

function queryRow(horseName: string) {
  return screen.queryByRole('button', { name: new RegExp(`^${horseName}`) });
}

describe('Horses', () => {
  it('offers to add a horse when there is none', async () => {
    await renderApp();

    expect(screen.getByText('No horses yet')).toBeOnTheScreen();
  });

  it('shows a horse’s place and next act', async () => {
    await renderApp({ ...YARD_RECORDS, plannedAct: [buildPlannedAct({ horseIds: [BIJOU.id] })] });

    expect(queryRow('Bijou')).toHaveTextContent(/Main Barn.*Farrier · Tomorrow/);
  });

  it.each([
    ['Record exit for Bijou', 'Save exit'],
    ['Record entry for Caramel', 'Save entry'],
  ])('opens the matching form from "%s"', async (rowButtonName, expectedButtonName) => {
    await renderApp(YARD_RECORDS);

    await pressButton(rowButtonName);

    expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
  });

  it('lists only the horses of the selected place', async () => {
    await renderApp(YARD_RECORDS);

    await pressButton('Main Barn 2', 'radio');

    expect(queryRow('Bijou')).toBeOnTheScreen();
    expect(queryRow('Caramel')).toBeNull();
  });

  it('names a match that the filter hides', async () => {
    await renderApp(YARD_RECORDS);
    await pressButton('Not present 1', 'radio');

    await fillField('Search horses', 'bij');

    expect(screen.getByText('Bijou is among your other horses.')).toBeOnTheScreen();
  });

  it('offers to show a deceased horse that is the only match', async () => {
    await renderApp(YARD_RECORDS);
    await fillField('Search horses', 'uly');

    await pressButton('Show deceased');

    expect(queryRow('Ulysse')).toHaveTextContent(/Deceased/);
  });

  it('flags a horse with two entries in a row', async () => {
    const movement = [...YARD_RECORDS.movement, ...buildHistory(BIJOU, buildEntry(MEADOW))];

    await renderApp({ ...YARD_RECORDS, movement });

    expect(queryRow('Bijou')).toContainElement(screen.getByText('Needs review'));
  });

  it('flags both horses that share a microchip', async () => {
    await renderApp(duplicateRecords);

    expect(screen.getAllByText('Needs review')).toHaveLength(2);
  });
});

describe('Horse detail', () => {
  it('opens the other horse that has the same microchip', async () => {
    await renderApp(duplicateRecords);
    await pressButton(/^Eden/);

    await pressButton('Open the other');

    expect(screen.getByText(/^Eden has the same microchip/)).toBeOnTheScreen();
  });

  it('clears the flag once a duplicate microchip is corrected', async () => {
    await renderApp(duplicateRecords);
    await pressButton(/^Eden/);

    await pressButton('Edit this horse');
    await fillField('Microchip', '040098100111917');
    await pressButton('Save');

    expect(screen.getByText('040 098 100 111 917')).toBeOnTheScreen();
    expect(screen.queryByText('Needs review')).toBeNull();
  });

  it('keeps the details expanded across a tab switch', async () => {
    await renderApp({ horse: [{ ...BIJOU, ownerDetails: 'Marie Dupont' }] });
    await pressButton(/^Bijou/);
    await pressButton('More details');

    await pressButton('Plan', 'tab');

    expect(screen.getByRole('button', { name: 'Plan an act' })).toBeOnTheScreen();
    expect(screen.getByText('Marie Dupont')).toBeOnTheScreen();
  });

  it('offers no movement for a deceased horse', async () => {
    await renderApp(YARD_RECORDS);
    await pressButton('Show deceased', 'radio');

    await pressButton(/^Ulysse/);

    expect(screen.getByText('Deceased · left 2 Jan 2027')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Record entry' })).toBeNull();
  });
});
